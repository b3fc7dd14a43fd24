import { plateKey } from '@hvilina/format'
import type { ChargeStatus, Country, Page, RentalQuery, Renter } from '@hvilina/types'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Db } from '../database'
import { fillPage, listPage, pastEarlierLeast, withinPeriod } from '../lists'
import type { RentalRow } from '../rentals/tables'
import { driverFilter } from '../staff/driverSearch'
import { renterIn } from './renters'

/** The tests for null lead the planner to the partial indexes. */
const STAGES: Record<NonNullable<RentalQuery['stage']>, Expression<SqlBool>> = {
  booking: sql`ended_at IS NULL AND started_at IS NULL`,
  driving: sql`ended_at IS NULL AND rentals.state = 'driving'`,
  parked: sql`ended_at IS NULL AND rentals.state = 'parked'`,
  finished: sql`ended_at IS NOT NULL AND started_at IS NOT NULL`,
  cancelled: sql`ended_at IS NOT NULL AND started_at IS NULL`,
  review: sql`problem IS NOT NULL AND problem ->> 'outcome' = 'review'`,
}

export interface ListedRental extends RentalRow {
  driver: Renter
  plate: string
  model: string
  credited: number | null
  chargeStatus: ChargeStatus | null
}

/** Asked apart from the list: in one query, a plate that no car has would be looked for in every rental. */
const carsWithPlate = async (db: Db, typed: string): Promise<string[]> =>
  (await db.selectFrom('cars').select('id').where('plateKey', 'like', `%${plateKey(typed)}%`).execute()).map(({ id }) => id)

export const list = async (db: Db, query: RentalQuery, { region, timeZone }: Country): Promise<Page<ListedRental>> => {
  const { stage, driver, plate, userId, carId } = query
  const drivers = await driverFilter(db, driver, region)
  const matching = db.selectFrom('rentals')
    .select('number as key')
    .where((where) => where.and({ userId, carId }))
    .where(stage ? STAGES[stage] : sql.lit(true))
    .where(plate ? sql<SqlBool>`car_id = ANY(${await carsWithPlate(db, plate)})` : sql.lit(true))
    .where(withinPeriod('bookedAt', query, timeZone))
    .$if(query.sort === 'costTotal', (rentals) => rentals.where(pastEarlierLeast('rentals', 'costTotal', 'bookedAt', query, timeZone)))
    .where(drivers.namedIn('userId'))
  const rows = db.selectFrom('rentals')
    .innerJoin('cars', 'cars.id', 'rentals.carId')
    .leftJoin('charges', (join) => join.onRef('charges.rentalId', '=', 'rentals.id').on('charges.kind', '=', 'trip'))
    .selectAll('rentals')
    .select(['plate', 'model', 'credited', 'charges.status as chargeStatus', renterIn('rentals.userId')])
  const page = await listPage(matching, { ...query, gather: drivers.areFew }, {
    bookedAt: ['bookedAt', 'number'],
    costTotal: ['costTotal', 'bookedAt', 'number'],
  })
  return fillPage(page, rows, 'number')
}
