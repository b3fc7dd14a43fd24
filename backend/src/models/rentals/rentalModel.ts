import type { Insertable, Updateable } from 'kysely'
import type { Db, Tables } from '../database'
import { prepareOne, prepareRow } from '../prepared'
import type { OwnedRentalRow, RentalRow } from './tables'

type NewRental = Omit<Insertable<Tables['rentals']>, 'events'> & Pick<RentalRow, 'events'>

const insertRow = prepareOne((db: Db, row: Insertable<Tables['rentals']>) => db.insertInto('rentals').values(row).returningAll())

const update = prepareRow((db: Db, id: string, row: Updateable<Tables['rentals']>) =>
  db.updateTable('rentals').set(row).where('id', '=', id))

export const insert = (db: Db, rental: NewRental): Promise<RentalRow> =>
  insertRow(db, { ...rental, events: JSON.stringify(rental.events) })

export const save = (db: Db, { id, number, userId, carId, tariffId, terms, bookedAt, ...rental }: RentalRow): Promise<unknown> =>
  update(db, id, { ...rental, events: JSON.stringify(rental.events), lines: JSON.stringify(rental.lines) })

export const saveProblem = (db: Db, id: string, problem: RentalRow['problem']): Promise<unknown> => update(db, id, { problem })

const lockDriverOf = prepareRow((db: Db, id: string) =>
  db.selectFrom('users').select('id').where('id', '=', db.selectFrom('rentals').select('userId').where('id', '=', id)).forNoKeyUpdate())

const find = prepareRow((db: Db, id: string) => db.selectFrom('rentals').selectAll().where('id', '=', id))

/** Takes the lock of the rental's driver, which every change of a rental holds, and then reads the rental. */
export const lock = async (db: Db, id: string): Promise<RentalRow | undefined> => {
  await lockDriverOf(db, id)
  return find(db, id)
}

export const findActive = prepareRow((db: Db, by: { userId: string } | { carId: string }) =>
  db.selectFrom('rentals').selectAll().where((where) => where.and(by)).where('endedAt', 'is', null))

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
