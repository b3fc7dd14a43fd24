import { plateKey } from '@hvilina/format'
import type { ChargeStatus, Country, Page, RentalQuery, Renter } from '@hvilina/types'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Db } from '../database'
import { fillPage, listPage, withinPeriod } from '../lists'
import type { RentalRow } from '../rentals/tables'
import { namesDriver } from '../staff/driverSearch'
import { renterIn } from './renters'

/** The tests for null lead the planner to the partial indexes of the stages that few rentals are in. */
const STAGES: Record<NonNullable<RentalQuery['stage']>, Expression<SqlBool>> = {
  booking: sql`ended_at IS NULL AND started_at IS NULL`,
  driving: sql`ended_at IS NULL AND rentals.state = 'driving'`,
  parked: sql`ended_at IS NULL AND rentals.state = 'parked'`,
  finished: sql`rentals.state = 'finished'`,
  cancelled: sql`rentals.state = 'cancelled'`,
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
  const matching = db.selectFrom('rentals')
    .select('number as key')
    .where((where) => where.and({ userId, carId }))
    .where(stage ? STAGES[stage] : sql.lit(true))
    .where(plate ? sql<SqlBool>`car_id = ANY(${await carsWithPlate(db, plate)})` : sql.lit(true))
    .where(withinPeriod('bookedAt', query, timeZone))
    .where(await namesDriver(db, 'userId', driver, region))
  const rows = db.selectFrom('rentals')
    .innerJoin('cars', 'cars.id', 'rentals.carId')
    .leftJoin('charges', (join) => join.onRef('charges.rentalId', '=', 'rentals.id').on('charges.kind', '=', 'trip'))
    .selectAll('rentals')
    .select(['plate', 'model', 'credited', 'charges.status as chargeStatus', renterIn('rentals.userId')])
  const page = await listPage(matching, query, { bookedAt: ['bookedAt', 'number'], costTotal: ['costTotal', 'number'] })
  return fillPage(page, rows, 'number')
}
