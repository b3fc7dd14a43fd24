import type { Car } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'
import { prepareRow, prepareRows } from '../prepared'
import type { CarRow, CarStatus } from './tables'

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

/** Whoever locks several cars takes them in the order of their ids. */
export const lockByTelematicsIds = (db: Db, telematicsIds: string[]): Promise<CarRow[]> =>
  db.selectFrom('cars').selectAll().where('telematicsId', '=', sql<string>`ANY(${telematicsIds})`).orderBy('id').forNoKeyUpdate().execute()

export const lockNewlySilent = (db: Db, lastHeardMs: number): Promise<CarRow[]> =>
  db.selectFrom('cars').selectAll().where('silent', '=', false).where('reportedMs', '<=', lastHeardMs).forNoKeyUpdate().skipLocked().execute()

const STATUS_TYPES: Record<keyof CarStatus | 'lat' | 'lng' | 'updatedAt', string> = {
  state: 'text',
  serviceReason: 'text',
  hold: 'text',
  silent: 'boolean',
  rentalCount: 'integer',
  updatedAt: 'timestamptz',
  lat: 'float8',
  lng: 'float8',
  fuelPct: 'integer',
  lowestFuelPct: 'integer',
  odometerKm: 'float8',
  trackedKm: 'float8',
  locked: 'boolean',
  doorsClosed: 'boolean',
  ignitionOff: 'boolean',
  reportedMs: 'bigint',
  placedMs: 'bigint',
  jump: 'jsonb',
  runCount: 'integer',
  ranMs: 'bigint',
  abroad: 'boolean',
  crossingCount: 'integer',
  commandInFlight: 'bigint',
  openUnlock: 'bigint',
  unlockSeen: 'boolean',
  unlockLapsedMs: 'bigint',
}
const STATUS_FIELDS = Object.keys(STATUS_TYPES)
const STATUS_RECORD = sql.raw(Object.entries(STATUS_TYPES).map(([field, type]) => `"${field}" ${type}`).join())
const STATUS_ASSIGNMENTS = sql.raw(STATUS_FIELDS.map((field) => `${field.replace(/[A-Z]/g, '_$&')} = saved."${field}"`).join())

const updateStatus = prepareRows((_: Db, carsJson: string, ids: string[]) => sql`
  UPDATE cars SET ${STATUS_ASSIGNMENTS}
  FROM json_to_recordset(${carsJson}) AS saved(id text, ${STATUS_RECORD})
  WHERE cars.id = saved.id AND cars.id = ANY(${ids})
`)

/** Stores the status of any number of cars, which the caller has locked, in one statement. */
export const saveStatus = (db: Db, cars: CarRow[]): Promise<unknown> => updateStatus(db, JSON.stringify(cars), cars.map(({ id }) => id))
