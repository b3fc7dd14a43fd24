import assert from 'node:assert'
import type { ChargeKind, MovementKind, Page, Period } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'
import { listPage, withinPeriod } from '../lists'

/** Few enough rows that turning them into text delays no other request by more than a few milliseconds. */
const BATCH_SIZE = 400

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

type Paper = Omit<LedgerLine, 'at' | 'operation' | 'amount'>

/** Credit notes by their numbers, and receipts by their charges' ids. Several movements stand on each, so it is read once for them all. */
const papersOf = async (db: Db, chargeIds: string[]): Promise<Map<string | number, Paper>> => {
  const papers = await db.selectFrom('charges')
    .innerJoin('receipts', 'receipts.chargeId', 'charges.id')
    .innerJoin('rentals', 'rentals.id', 'charges.rentalId')
    .select(['chargeId', 'receipts.kind', 'charges.kind as item'])
    .select(['receipts.number as paper', 'vatPct', 'currency', 'rentals.number as rentalNumber'])
    // As four more joins, these would take longer to plan than to read.
    .select([
      sql<string>`(SELECT plate FROM cars WHERE id = car_id)`.as('plate'),
      sql<string | null>`(SELECT full_name FROM users WHERE id = charges.user_id)`.as('fullName'),
      sql<string | null>`(SELECT name FROM operators WHERE operator_id IS NOT NULL AND id = operator_id)`.as('operator'),
      sql<string | null>`(SELECT reason FROM receipt_reasons WHERE operator_id IS NOT NULL AND number = receipts.number)`.as('reason'),
    ])
    .where('charges.id', '=', sql<string>`ANY(${chargeIds})`)
    .execute()
  return new Map(papers.map((row) => [row.kind === 'credit' ? row.paper : row.chargeId, row]))
}

export const readMovements: LedgerReader = async (db, period, timeZone, cursor) => {
  const movements = db.selectFrom('movements')
    .select(['createdAt', 'kind', 'amount', 'chargeId', 'creditNote'])
    .where(withinPeriod('createdAt', period, timeZone))
  const { items, next } = await listPage(movements, { sort: 'at', order: 'asc', cursor, limit: BATCH_SIZE }, { at: ['createdAt', 'id'] })
  const papers = await papersOf(db, [...new Set(items.map(({ chargeId }) => chargeId))])
  const lines = items.map(({ createdAt, kind, amount, chargeId, creditNote }): LedgerLine => (
    { at: createdAt, operation: kind, amount, ...papers.get(creditNote ?? chargeId) ?? assert.fail(`The charge ${chargeId} has no receipt`) }
  ))
  return { items: lines, next }
}

export const readPassSales: LedgerReader = (db, period, timeZone, cursor) => {
  const sales = db.selectFrom('passes')
    .leftJoin('users', 'users.id', 'passes.userId')
    .select(['passes.createdAt as at', 'price as amount', 'fullName'])
    .select([sql.lit('store_sale' as const).as('operation'), sql.lit('pass' as const).as('item')])
    .where(withinPeriod('passes.createdAt', period, timeZone))
  return listPage(sales, { sort: 'at', order: 'asc', cursor, limit: BATCH_SIZE }, { at: ['passes.createdAt', 'passes.id'] })
}
