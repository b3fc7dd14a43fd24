import type { Car } from '@hvilina/types'
import { sql } from 'kysely'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import type { Db } from '../database'
import { prepareRow } from '../prepared'
import type { RadarRow } from './tables'

interface Sighting extends RadarRow {
  car: Pick<Car, 'id' | 'model' | 'lat' | 'lng'> | null
}

export const find = prepareRow((db: Db, userId: string) => db.selectFrom('radars').selectAll().where('userId', '=', userId))

export const save = (db: Db, radar: RadarRow): Promise<unknown> =>
  db.insertInto('radars').values(radar).onConflict((conflict) => conflict.column('userId').doUpdateSet(radar)).execute()

/** Removes the radar that has all of these values, and says whether there was one. */
export const remove = async (db: Db, values: Pick<RadarRow, 'userId'> & Partial<RadarRow>): Promise<boolean> => {
  const { numDeletedRows } = await db.deleteFrom('radars').where((eb) => eb.and(values)).executeTakeFirstOrThrow()
  return numDeletedRows > 0
}

export const removeExpired = (db: Db, now: Date): Promise<unknown> => db.deleteFrom('radars').where('expiresAt', '<=', now).execute()

/** Every radar with the nearest free car of its class. Within a city, a flat map puts the cars in the right order. */
export const listSightings = (db: Db): Promise<Sighting[]> => db.selectFrom('radars').selectAll()
  .select((eb) => jsonObjectFrom(
    eb.selectFrom('cars').select(['cars.id', 'cars.model', 'cars.lat', 'cars.lng'])
      .where('cars.state', '=', 'free')
      .whereRef('cars.class', '=', 'radars.class')
      .orderBy(sql`(cars.lat - radars.lat) ^ 2 + ((cars.lng - radars.lng) * cosd(radars.lat)) ^ 2`)
      .limit(1),
  ).as('car'))
  .execute()
