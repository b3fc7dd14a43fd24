import type { Rating } from '@hvilina/types'
import { type SelectQueryBuilder, sql } from 'kysely'
import { PAGE_SIZE } from '../../utils/toPage'
import type { Db, Tables } from '../database'
import { prepareRow } from '../prepared'
import type { CarRow } from '../fleet/tables'
import type { RentalRow } from './tables'

const CAR_COLUMNS = [
  'plate', 'model', 'class', 'body', 'lat', 'lng', 'fuelPct', 'fullRangeKm', 'odometerKm', 'trackedKm',
  'locked', 'doorsClosed', 'ignitionOff', 'runCount', 'ranMs', 'updatedAt',
] as const

/** A rental with what a driver is shown of its car. */
export type RentalViewRow = RentalRow & Pick<CarRow, typeof CAR_COLUMNS[number]> & { rating: Rating | null }

const views = (db: Db): SelectQueryBuilder<Tables, 'rentals' | 'cars', RentalViewRow> => db
  .selectFrom('rentals')
  .innerJoin('cars', 'cars.id', 'rentals.carId')
  .selectAll('rentals')
  .select(CAR_COLUMNS)
  .select(sql<Rating | null>`(SELECT json_build_object('stars', stars, 'comment', comment) FROM ratings WHERE rental_id = rentals.id)`.as('rating'))

export const find = prepareRow((db: Db, id: string) => views(db).where('rentals.id', '=', id))

export const findActive = prepareRow((db: Db, userId: string) => views(db).where('userId', '=', userId).where('endedAt', 'is', null))

export const listBefore = (db: Db, userId: string, number: number): Promise<RentalViewRow[]> =>
  views(db).where('userId', '=', userId).where('number', '<', number).orderBy('number', 'desc').limit(PAGE_SIZE + 1).execute()
