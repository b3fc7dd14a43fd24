import { type Insertable, type SelectQueryBuilder, sql, type Updateable } from 'kysely'
import type { Db, Tables } from '../database'
import { prepareOne, prepareRow, prepareRows } from '../prepared'
import type { RentalRow } from './tables'

type NewRental = Omit<Insertable<Tables['rentals']>, 'events'> & Pick<RentalRow, 'events'>

const insertRow = prepareOne((db: Db, row: Insertable<Tables['rentals']>) => db.insertInto('rentals').values(row).returningAll())

export const insert = (db: Db, rental: NewRental): Promise<RentalRow> =>
  insertRow(db, { ...rental, events: JSON.stringify(rental.events) })

/** What may change after booking, as it is stored. */
export const progressOf = ({ id, number, userId, carId, tariffId, terms, bookedAt, ...rental }: RentalRow): Updateable<Tables['rentals']> =>
  ({ ...rental, events: JSON.stringify(rental.events), lines: JSON.stringify(rental.lines) })

export const saveProblem = (db: Db, id: string, problem: RentalRow['problem']): Promise<unknown> =>
  db.updateTable('rentals').set({ problem }).where('id', '=', id).execute()

/** Locks the driver first, since the condition needs their row. Locking the rental then gives it as it is after the wait. */
export const locking = (db: Db, id: string): SelectQueryBuilder<Tables, 'rentals', RentalRow> => {
  const rental = db.selectFrom('rentals').where('id', '=', id)
  const lockedDriver = db.selectFrom('users').select('id').where('id', '=', rental.select('userId')).forNoKeyUpdate()
  return rental.selectAll().where('userId', 'is not distinct from', lockedDriver).forNoKeyUpdate()
}

export const lock = prepareRow(locking)

export const findActive = prepareRow((db: Db, by: { userId: string } | { carId: string }) =>
  db.selectFrom('rentals').selectAll().where((where) => where.and(by)).where('endedAt', 'is', null))

const WATCHED = ['id', 'carId', 'state', 'parkedRunCount', 'warnedAbroad', 'unansweredEnd', 'refuelled'] as const

/** As much of a rental as tells whether a report bears on it. */
export type WatchedRental = Pick<RentalRow, typeof WATCHED[number]>

export const listWatched = prepareRows((db: Db, carIds: string[]) =>
  db.selectFrom('rentals').select(WATCHED).where('carId', '=', sql<string>`ANY(${carIds})`).where('endedAt', 'is', null))

/** Locks the driver of one rental whose deadline has come. A rental waits while its car has a command to answer. */
export const claimDue = (db: Db, now: Date, passedOver: string[]): Promise<{ id: string } | undefined> => db
  .selectFrom('rentals')
  .innerJoin('users', 'users.id', 'rentals.userId')
  .innerJoin('cars', 'cars.id', 'rentals.carId')
  .select('rentals.id')
  .where('rentals.endedAt', 'is', null)
  .where('rentals.dueAt', '<=', now)
  .where('cars.commandInFlight', 'is', null)
  .$if(passedOver.length > 0, (query) => query.where('rentals.id', 'not in', passedOver))
  .orderBy('rentals.dueAt')
  .limit(1)
  .forNoKeyUpdate('users')
  .skipLocked()
  .executeTakeFirst()

/** The bookings of a car that a driver let go, newest first. */
export const listLetGo = prepareRows((db: Db, userId: string, carId: string, since: Date) => db
  .selectFrom('rentals')
  .select('endedAt')
  .where('carId', '=', carId)
  .where('endedAt', '>', since)
  .where('userId', '=', userId)
  .where('state', '=', 'cancelled')
  .where('closedBy', 'in', ['driver', 'timeout'])
  .orderBy('endedAt', 'desc'))

export const listProblems = async (db: Db, userId: string, since: Date): Promise<NonNullable<RentalRow['problem']>[]> => {
  const rows = await db.selectFrom('rentals').select('problem').where('userId', '=', userId).where('endedAt', '>', since).execute()
  return rows.flatMap(({ problem }) => problem ?? [])
}
