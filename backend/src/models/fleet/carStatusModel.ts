import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../database'
import { prepareOne, prepareRows } from '../prepared'
import type { CarRow, CarStatus, TrackedCar } from './tables'

// The status of any number of cars travels as one JSON value, each way.

const STATUS_TYPES: Record<keyof CarStatus | 'lat' | 'lng', string> = {
  state: 'text',
  serviceReason: 'text',
  hold: 'text',
  silent: 'boolean',
  rentalCount: 'integer',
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

const SAVED_FIELDS = [...Object.keys(STATUS_TYPES), 'updatedAt'] as (keyof CarRow)[]

/** All of a car but what staff enter. */
export const statusOf = (car: CarRow): Partial<CarRow> => Object.fromEntries(SAVED_FIELDS.map((field) => [field, car[field]]))

const listOf = (write: (column: string, field: string, type: string) => string): RawBuilder<unknown> =>
  sql.raw(Object.entries(STATUS_TYPES).map(([field, type]) => write(field.replace(/[A-Z]/g, '_$&'), `"${field}"`, type)).join())

const selectLocked = prepareOne((_: Db, telematicsIds: string[]) => sql<{ cars: TrackedCar[] | null }>`
  SELECT json_agg(tracked) AS cars FROM (
    SELECT id, telematics_id AS "telematicsId", ${listOf((column, field) => `${column} AS ${field}`)}
    FROM cars WHERE telematics_id = ANY(${telematicsIds}) ORDER BY id FOR NO KEY UPDATE
  ) AS tracked
`)

const update = prepareRows((_: Db, carsJson: string, ids: string[]) => sql`
  UPDATE cars SET updated_at = coalesce("updatedAt", updated_at), ${listOf((column, field) => `${column} = saved.${field}`)}
  FROM json_to_recordset(${carsJson}) AS saved(id text, "updatedAt" timestamptz, ${listOf((_column, field, type) => `${field} ${type}`)})
  WHERE cars.id = saved.id AND cars.id = ANY(${ids})
`)

/** Whoever locks several cars takes them in the order of their ids. */
export const lockByTelematicsIds = async (db: Db, ids: string[]): Promise<TrackedCar[]> => (await selectLocked(db, ids)).cars ?? []

/** The caller has locked the cars. */
export const save = (db: Db, cars: TrackedCar[]): Promise<unknown> => update(db, JSON.stringify(cars), cars.map(({ id }) => id))
