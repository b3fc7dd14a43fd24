import type { Today } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'

/** Both ends included. */
export interface Span {
  from: Date
  to: Date
}

/** Trips billed and Passes sold, less credit notes. A fine is only passed on, so it does not count. */
export const revenueIn = async (db: Db, { from, to }: Span): Promise<number> => {
  const { rows: [sum] } = await sql<{ revenue: number | null }>`
    SELECT sum(amount) AS revenue FROM (
      SELECT CASE movements.kind WHEN 'billed' THEN amount ELSE -amount END AS amount
      FROM movements
      WHERE created_at BETWEEN ${from} AND ${to} AND kind IN ('billed', 'credited')
        AND NOT EXISTS (SELECT FROM charges WHERE charges.id = charge_id AND charges.kind = 'fine')
      UNION ALL
      SELECT price FROM passes WHERE created_at BETWEEN ${from} AND ${to}
    ) AS takings
  `.execute(db)
  return sum?.revenue ?? 0
}

export const tripsByHour = (db: Db, { from, to }: Span, timeZone: string): Promise<Record<'hour' | 'count' | 'minutes', number>[]> => db
  .selectFrom('rentals')
  .select([
    sql<number>`extract(hour FROM ended_at AT TIME ZONE ${timeZone})`.as('hour'),
    sql<number>`count(*)`.as('count'),
    sql<number>`coalesce(extract(epoch FROM sum(ended_at - started_at)), 0) / 60`.as('minutes'),
  ])
  .where(sql<boolean>`started_at IS NOT NULL AND ended_at BETWEEN ${from} AND ${to}`)
  .groupBy('hour')
  .execute()

export const fleetUse = (db: Db): Promise<Today['fleet']> => db.selectFrom('cars')
  .select(({ fn }) => [
    fn.countAll<number>().filterWhere('state', 'in', ['booked', 'in_trip']).as('inUse'),
    fn.countAll<number>().as('total'),
  ])
  .where('hold', 'is distinct from', 'retired')
  .executeTakeFirstOrThrow()

export const openDebt = (db: Db): Promise<Today['debt']> =>
  db.selectFrom('debtTotal').select(['owed as amount', 'drivers']).executeTakeFirstOrThrow()
