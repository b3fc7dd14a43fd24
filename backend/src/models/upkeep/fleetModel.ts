import { plateKey } from '@hvilina/format'
import type { CarListQuery, CarSpot, FleetStanding, Page } from '@hvilina/types'
import { type Expression, type Insertable, sql, type SqlBool } from 'kysely'
import type { Db, Tables } from '../database'
import type { CarRow } from '../fleet/tables'
import { listPage } from '../lists'

const PAPERS = ['plate', 'plateKey', 'model', 'class', 'body', 'telematicsId', 'fullRangeKm', 'fuelPinSealed'] as const
const KNOWN = ['id', 'state', 'hold', ...PAPERS] as const

export type PapersRow = Insertable<Tables['cars']>
/** As much of a car as an import compares. */
export type KnownCar = Pick<CarRow, typeof KNOWN[number]>

const STANDING = sql<FleetStanding>`CASE WHEN hold = 'retired' THEN hold ELSE state END`

const matches = (typed: string): Expression<SqlBool> =>
  sql`(strpos(plate_key, ${plateKey(typed) || typed}) > 0 OR strpos(lower(model || ' ' || telematics_id), lower(${typed})) > 0)`

export const list = (db: Db, query: CarListQuery): Promise<Page<CarRow>> => listPage(
  db.selectFrom('cars').selectAll().where((where) => where.and([
    query.standing ? where(STANDING, '=', query.standing) : where(STANDING, '<>', 'retired'),
    ...(query.class ? [where('class', '=', query.class)] : []),
    ...(query.search ? [matches(query.search)] : []),
  ])),
  query,
  { plate: ['plateKey'], model: ['model', 'plateKey'], fuelPct: ['fuelPct', 'plateKey'], reportedAt: ['reportedMs', 'plateKey'] },
)

export const listSpots = (db: Db): Promise<CarSpot[]> => db.selectFrom('cars')
  .select(['id', 'plate', 'lat', 'lng', 'state'])
  .where(STANDING, '<>', 'retired')
  .where('reportedMs', '>', 0)
  .orderBy('plateKey')
  .execute()

export const listAll = (db: Db): Promise<KnownCar[]> => db.selectFrom('cars').select(KNOWN).execute()

/** Another car that has this one's plate or its telematics unit. */
export const findRival = (db: Db, car: PapersRow): Promise<CarRow | undefined> => db.selectFrom('cars')
  .selectAll()
  .where('id', '<>', car.id)
  .where((where) => where.or({ plateKey: car.plateKey, telematicsId: car.telematicsId }))
  .executeTakeFirst()

/** Makes changes of cars' papers take turns, so that a plate or a unit that was found unused stays so until the commit. */
export const lockPapers = (db: Db): Promise<unknown> => sql`SELECT pg_advisory_xact_lock(hashtext('car papers'))`.execute(db)

/** In the order of their ids, as telemetry takes them. */
export const lockCars = (db: Db, ids: string[]): Promise<Pick<CarRow, 'id' | 'telematicsId' | 'state'>[]> =>
  db.selectFrom('cars').select(['id', 'telematicsId', 'state']).where('id', '=', sql<string>`ANY(${ids})`).orderBy('id').forUpdate().execute()

/** Adds the cars that are new. Of the others it changes only the papers. */
export const savePapers = (db: Db, cars: PapersRow[]): Promise<unknown> => db.insertInto('cars')
  .columns(['id', ...PAPERS, 'lat', 'lng', 'updatedAt'])
  .expression(sql`SELECT * FROM json_to_recordset(${JSON.stringify(cars)}) AS filed(
    id text, plate text, "plateKey" text, model text, class text, body text, "telematicsId" text, "fullRangeKm" integer, "fuelPinSealed" text,
    lat float8, lng float8, "updatedAt" timestamptz
  )`)
  .onConflict((conflict) => conflict.column('id').doUpdateSet(({ ref }) =>
    Object.fromEntries(PAPERS.map((column) => [column, ref(`excluded.${column}`)]))))
  .execute()
