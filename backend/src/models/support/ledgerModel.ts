import type { ChargeKind, MovementKind, Page, Period } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'
import { listPage, withinPeriod } from '../lists'

/** Few enough rows that turning them into text delays no other request by more than a millisecond or two. */
const BATCH_SIZE = 100

export interface LedgerLine {
  at: Date
  operation: MovementKind | 'store_sale'
  item: ChargeKind | 'pass'
  amount: number
  fullName: string | null
  /** The receipt or the credit note that the line stands on. A store issues its own for a Pass. */
  paper?: number
  vatPct?: number
  currency?: string
  rentalNumber?: number
  plate?: string | null
  operator?: string | null
  reason?: string | null
}

/** Reads the batch that follows a cursor. No connection is held between two batches. */
type LedgerReader = (db: Db, period: Period, timeZone: string, cursor?: string) => Promise<Page<LedgerLine>>

export const readMovements: LedgerReader = (db, period, timeZone, cursor) => {
  const movements = db.selectFrom('movements')
    .innerJoin('charges', 'charges.id', 'movements.chargeId')
    .innerJoin('receipts', (join) => join
      .onRef('receipts.chargeId', '=', 'charges.id')
      .on(sql<boolean>`coalesce(receipts.number = credit_note, receipts.kind = charges.kind)`))
    .innerJoin('rentals', 'rentals.id', 'charges.rentalId')
    .select(['movements.createdAt as at', 'movements.kind as operation', 'charges.kind as item', 'movements.amount'])
    .select(['receipts.number as paper', 'vatPct', 'currency', 'rentals.number as rentalNumber'])
    // As four more joins, these would take twice as long to plan as the batch takes to read.
    .select(({ selectFrom }) => [
      selectFrom('cars').select('plate').whereRef('cars.id', '=', 'rentals.carId').as('plate'),
      selectFrom('users').select('fullName').whereRef('users.id', '=', 'charges.userId').as('fullName'),
      selectFrom('operators').select('name').whereRef('operators.id', '=', 'receipts.operatorId').as('operator'),
      selectFrom('receiptReasons').select('reason').whereRef('receiptReasons.number', '=', 'receipts.number').as('reason'),
    ])
    .where(withinPeriod('movements.createdAt', period, timeZone))
  return listPage(movements, { sort: 'at', order: 'asc', cursor }, { at: ['movements.createdAt', 'movements.id'] }, BATCH_SIZE)
}

export const readPassSales: LedgerReader = (db, period, timeZone, cursor) => {
  const sales = db.selectFrom('passes')
    .leftJoin('users', 'users.id', 'passes.userId')
    .select(['passes.createdAt as at', 'price as amount', 'fullName'])
    .select([sql.lit('store_sale' as const).as('operation'), sql.lit('pass' as const).as('item')])
    .where(withinPeriod('passes.createdAt', period, timeZone))
  return listPage(sales, { sort: 'at', order: 'asc', cursor }, { at: ['passes.createdAt', 'passes.id'] }, BATCH_SIZE)
}
