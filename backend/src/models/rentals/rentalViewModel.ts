import type { Rating } from '@hvilina/types'
import { type SelectQueryBuilder, sql } from 'kysely'
import { PAGE_SIZE } from '../../utils/toPage'
import type { Db, Tables } from '../database'
import { prepareRows } from '../prepared'
import { rowReader, wholeRow } from '../wholeRow'
import type { CarRow } from '../fleet/tables'
import type { RentalRow } from './tables'

const CAR_COLUMNS = [
  'plate', 'model', 'class', 'body', 'lat', 'lng', 'fuelPct', 'fullRangeKm', 'odometerKm', 'trackedKm',
  'locked', 'doorsClosed', 'ignitionOff', 'runCount', 'ranMs', 'updatedAt',
] as const

/** A rental with what a driver is shown of its car. */
export type RentalViewRow = RentalRow & Pick<CarRow, typeof CAR_COLUMNS[number]> & { rating: Rating | null }

type Views = SelectQueryBuilder<Tables, 'rentals' | 'cars', RentalViewRow>

const views = (db: Db): Views => db
  .selectFrom('rentals')
  .innerJoin('cars', 'cars.id', 'rentals.carId')
  .selectAll('rentals')
  .select(CAR_COLUMNS)
  .select(sql<Rating | null>`(SELECT json_build_object('stars', stars, 'comment', comment) FROM ratings WHERE rental_id = rentals.id)`.as('rating'))

const readView = rowReader<RentalViewRow>()

const prepareViews = <Args extends unknown[]>(narrow: (all: Views, ...args: Args) => Views) => {
  const select = prepareRows((db: Db, ...args: Args) =>
    db.selectFrom(narrow(views(db), ...args).as('shown')).select(wholeRow<RentalViewRow>('shown').as('view')))
  return async (db: Db, ...args: Args): Promise<RentalViewRow[]> => (await select(db, ...args)).map(({ view }) => readView(view))
}

const listById = prepareViews((all, id: string) => all.where('rentals.id', '=', id))
const listActive = prepareViews((all, userId: string) => all.where('userId', '=', userId).where('endedAt', 'is', null))

export const find = async (db: Db, id: string): Promise<RentalViewRow | undefined> => (await listById(db, id))[0]

export const findActive = async (db: Db, userId: string): Promise<RentalViewRow | undefined> => (await listActive(db, userId))[0]

export const listBefore = prepareViews((all, userId: string, number: number) =>
  all.where('userId', '=', userId).where('number', '<', number).orderBy('number', 'desc').limit(sql.lit(PAGE_SIZE + 1)))
