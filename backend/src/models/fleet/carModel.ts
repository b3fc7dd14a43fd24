import type { Car } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'
import { prepareRow } from '../prepared'
import type { CarRow } from './tables'

type FreeCar = Omit<Car, 'state' | 'rangeKm'> & Pick<CarRow, 'fullRangeKm'>

/** As one JSON value, which Node parses many times faster than thousands of rows. Cars of one model side by side compress better. */
export const listFree = async (db: Db): Promise<FreeCar[]> => (await sql<{ cars: FreeCar[] | null }>`
  SELECT json_agg(free ORDER BY model, plate) AS cars FROM (
    SELECT id, plate, model, class, body, lat, lng, fuel_pct AS "fuelPct", full_range_km AS "fullRangeKm",
      to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"
    FROM cars WHERE state = 'free'
  ) AS free
`.execute(db)).rows[0]?.cars ?? []

export const countByState = (db: Db): Promise<{ state: CarRow['state'], count: number }[]> =>
  db.selectFrom('cars').select(['state', db.fn.countAll<number>().as('count')]).groupBy('state').execute()

export const find = (db: Db, id: string): Promise<CarRow | undefined> =>
  db.selectFrom('cars').selectAll().where('id', '=', id).executeTakeFirst()

export const lock = prepareRow((db: Db, id: string) => db.selectFrom('cars').selectAll().where('id', '=', id).forNoKeyUpdate())

export const lockNewlySilent = (db: Db, lastHeardMs: number): Promise<CarRow[]> =>
  db.selectFrom('cars').selectAll().where('silent', '=', false).where('reportedMs', '<=', lastHeardMs).forNoKeyUpdate().skipLocked().execute()
