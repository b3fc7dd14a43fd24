import type { Insertable } from 'kysely'
import type { Db, Tables } from '../database'
import type { OwnedRentalRow, RentalRow } from './tables'

type NewRental = Omit<Insertable<Tables['rentals']>, 'events'> & Pick<RentalRow, 'events'>

export const insert = (db: Db, rental: NewRental): Promise<RentalRow> =>
  db.insertInto('rentals').values({ ...rental, events: JSON.stringify(rental.events) }).returningAll().executeTakeFirstOrThrow()

export const save = (db: Db, { id, number, userId, carId, tariffId, terms, bookedAt, ...rental }: RentalRow): Promise<unknown> => db
  .updateTable('rentals')
  .set({ ...rental, events: JSON.stringify(rental.events), lines: JSON.stringify(rental.lines) })
  .where('id', '=', id)
  .execute()

export const saveProblem = (db: Db, id: string, problem: RentalRow['problem']): Promise<unknown> =>
  db.updateTable('rentals').set({ problem }).where('id', '=', id).execute()

/** Takes the lock of the rental's driver, which every change of a rental holds, and then reads the rental. */
export const lock = async (db: Db, id: string): Promise<RentalRow | undefined> => {
  const rental = db.selectFrom('rentals').where('id', '=', id)
  await db.selectFrom('users').select('id').where('id', '=', rental.select('userId')).forNoKeyUpdate().execute()
  return rental.selectAll().executeTakeFirst()
}

export const findActive = (db: Db, by: { userId: string } | { carId: string }): Promise<RentalRow | undefined> =>
  db.selectFrom('rentals').selectAll().where((where) => where.and(by)).where('endedAt', 'is', null).executeTakeFirst()

export const findActiveId = async (db: Db, userId: string): Promise<string | undefined> => (await findActive(db, { userId }))?.id

export const listActiveOn = (db: Db, carIds: string[]): Promise<OwnedRentalRow[]> =>
  db.selectFrom('rentals').selectAll().where('carId', 'in', carIds).where('endedAt', 'is', null).$castTo<OwnedRentalRow>().execute()

/** Locks the driver of one rental whose deadline has come. A rental waits while its car has a command to answer. */
export const claimDue = (db: Db, now: Date, passedOver: string[]): Promise<{ id: string } | undefined> => db
  .selectFrom('rentals')
  .innerJoin('users', 'users.id', 'rentals.userId')
  .innerJoin('cars', 'cars.id', 'rentals.carId')
  .select('rentals.id')
  .where('rentals.dueAt', '<=', now)
  .where('cars.commandInFlight', 'is', null)
  .$if(passedOver.length > 0, (query) => query.where('rentals.id', 'not in', passedOver))
  .orderBy('rentals.dueAt')
  .limit(1)
  .forNoKeyUpdate('users')
  .skipLocked()
  .executeTakeFirst()

/** When a driver let bookings of a car go, newest first. */
export const listLetGoTimes = async (db: Db, userId: string, carId: string, since: Date): Promise<Date[]> => {
  const rows = await db.selectFrom('rentals')
    .select('endedAt')
    .where('carId', '=', carId)
    .where('endedAt', '>', since)
    .where('userId', '=', userId)
    .where('state', '=', 'cancelled')
    .where('closedBy', 'in', ['driver', 'timeout'])
    .orderBy('endedAt', 'desc')
    .$narrowType<{ endedAt: Date }>()
    .execute()
  return rows.map(({ endedAt }) => endedAt)
}

export const listProblems = async (db: Db, userId: string, since: Date): Promise<NonNullable<RentalRow['problem']>[]> => {
  const rows = await db.selectFrom('rentals').select('problem').where('userId', '=', userId).where('endedAt', '>', since).execute()
  return rows.flatMap(({ problem }) => problem ?? [])
}
