import type { Insertable } from 'kysely'
import type { Db, Tables } from '../database'
import { prepareRows } from '../prepared'
import type { ReceiptRow } from './tables'

/** Takes the next number, and with it a lock that every other receipt waits for: do this late in a transaction. */
export const insert = (db: Db, receipt: Insertable<Tables['receipts']>): Promise<ReceiptRow> =>
  db.insertInto('receipts').values(receipt).returningAll().executeTakeFirstOrThrow()

export const insertReason = (db: Db, reason: Tables['receiptReasons']): Promise<unknown> =>
  db.insertInto('receiptReasons').values(reason).execute()

export const findCar = (db: Db, carId: string): Promise<{ model: string, plate: string }> =>
  db.selectFrom('cars').select(['model', 'plate']).where('id', '=', carId).executeTakeFirstOrThrow()

export type ReasonedReceipt = ReceiptRow & { reason: string | null }

const listBy = prepareRows((db: Db, by: { rentalId: string, 'charges.userId'?: string }) => db
  .selectFrom('charges')
  .innerJoin('receipts', 'receipts.chargeId', 'charges.id')
  .leftJoin('receiptReasons', 'receiptReasons.number', 'receipts.number')
  .selectAll('receipts')
  .select('reason')
  .where((where) => where.and(by))
  .orderBy('receipts.number'))

/** Oldest first, so the trip's own receipt leads. With `userId`, only if the rental is that driver's. */
export const listOfRental = (db: Db, rentalId: string, userId?: string): Promise<ReasonedReceipt[]> =>
  listBy(db, userId === undefined ? { rentalId } : { rentalId, 'charges.userId': userId })
