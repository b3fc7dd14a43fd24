import { billOf } from '@hvilina/rules'
import { BOOK_INVARIANTS, OWN_INVARIANTS } from '../../models/billing/invariants'
import * as reconcileModel from '../../models/billing/reconcileModel'
import type { Context } from '../context'

interface Tally {
  rentals: number
  bookEntries: number
  faults: number
}

/**
 * Prices every closed rental again, checks the invariants of the books, and holds them against the provider's.
 * `report` gets one line for each row that is off. Nothing is changed, and the servers may keep running.
 */
export const reconcile = ({ db, payments }: Pick<Context, 'db' | 'payments'>, report: (fault: string) => void): Promise<Tally> =>
  db.transaction().execute(async (trx) => {
    const tally = { rentals: 0, bookEntries: await reconcileModel.loadBook(trx, payments.readBook()), faults: 0 }
    const found = (subject: string, fault: string, { id, ...figures }: Record<string, unknown>): void => {
      tally.faults += 1
      report(`${subject} ${id}: ${fault} ${JSON.stringify(figures)}`)
    }

    await reconcileModel.forEachClosedRental(trx, ({ id, costTotal, ...meter }) => {
      tally.rentals += 1
      const repriced = billOf(meter, Infinity).costTotal
      if (repriced !== costTotal) {
        found('Rental', 'its cost differs from the price of its events', { id, costTotal, repriced })
      }
    })
    for (const { subject, fault, query } of [...OWN_INVARIANTS, ...BOOK_INVARIANTS]) {
      await reconcileModel.forEachRow<Record<string, unknown>>(trx, query, (row) => found(subject, fault, row))
    }
    return tally
  })
