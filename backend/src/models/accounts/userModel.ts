import type { Insertable, Updateable } from 'kysely'
import type { Db, Tables } from '../database'
import { prepareRow } from '../prepared'
import type { UserRow } from './tables'

export const find = prepareRow((db: Db, id: string) => db.selectFrom('users').selectAll().where('id', '=', id))

/** Whatever changes a driver's rentals, money or account takes this lock first; then the rental's, then the car's. */
export const lock = prepareRow((db: Db, id: string) => db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate())

/** Locks the user with this phone number, who is made if there is none. */
export const lockOrInsert = (db: Db, user: Insertable<Tables['users']>): Promise<UserRow> => db
  .insertInto('users')
  .values(user)
  .onConflict((conflict) => conflict.column('phone').doUpdateSet((eb) => ({ status: eb.ref('users.status') })))
  .returningAll()
  .executeTakeFirstOrThrow()

/** Locks a user and whoever has this phone number, in the order of their ids, as strongly as a change of number needs. */
export const lockWithHolderOf = (db: Db, id: string, phone: string): Promise<UserRow[]> =>
  db.selectFrom('users').selectAll().where((where) => where.or({ id, phone })).orderBy('id').forUpdate().execute()

export const isApproved = async (db: Db, phone: string): Promise<boolean> =>
  Boolean(await db.selectFrom('users').select('id').where('phone', '=', phone).where('status', '=', 'approved').executeTakeFirst())

export const update = (db: Db, id: string, changes: Updateable<Tables['users']>): Promise<UserRow> =>
  db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow()

export const remove = (db: Db, id: string): Promise<unknown> => db.deleteFrom('users').where('id', '=', id).execute()
