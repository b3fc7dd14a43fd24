import { billOf } from '@hvilina/rules'
import { BOOK_INVARIANTS, type Invariant, OWN_INVARIANTS } from '../../models/billing/invariants'
import * as reconcileModel from '../../models/billing/reconcileModel'
import type { Db } from '../../models/database'
import type { Context } from '../context'

export const CONNECTIONS = 3

interface Tally {
  rentals: number
  bookEntries: number
  faults: number
}

/**
 * Prices every closed rental again, checks the invariants of the books, and holds them against the provider's.
 * `report` gets one line for each row that is off. Nothing is changed, and the servers may keep running.
 */
export const reconcile = async ({ db, payments }: Pick<Context, 'db' | 'payments'>, report: (fault: string) => void): Promise<Tally> => {
  const tally = { rentals: 0, bookEntries: 0, faults: 0 }
  const found = (subject: string, fault: string, { id, ...figures }: Record<string, unknown>): void => {
    tally.faults += 1
    report(`${subject} ${id}: ${fault} ${JSON.stringify(figures)}`)
  }

  const reprice = (trx: Db): Promise<void> => reconcileModel.forEachClosedRental(trx, (rental) => {
    tally.rentals += 1
    const repriced = billOf(rental, Infinity).costTotal
    if (repriced !== rental.costTotal) {
      found('Rental', 'its cost differs from the price of its events', { id: rental.id, costTotal: rental.costTotal, repriced })
    }
  })
  const check = (invariants: Invariant[]) => async (trx: Db): Promise<void> => {
    for (const { subject, fault, query } of invariants) {
      await reconcileModel.forEachRow<Record<string, unknown>>(trx, query, (row) => found(subject, fault, row))
    }
  }
  const compareBook = async (trx: Db): Promise<void> => {
    tally.bookEntries = await reconcileModel.loadBook(trx, payments.readBook())
    await check(BOOK_INVARIANTS)(trx)
  }

  // The first is work for this process, the second for PostgreSQL and the third for the provider, so they run side by side.
  await Promise.all([reprice, check(OWN_INVARIANTS), compareBook].map((part) => db.transaction().execute(part)))
  return tally
}
