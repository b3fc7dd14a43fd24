import type { Db } from '../database'
import type { LicenceRow, UserRow } from './tables'

const SHOWN_ACCOUNTS = 10

/** A licence that nothing is remembered of has a blank record. */
export const find = async (db: Db, hash: string): Promise<LicenceRow> =>
  await db.selectFrom('licences').selectAll().where('hash', '=', hash).executeTakeFirst() ?? { hash, personId: null, blocked: false }

/** Decisions on accounts that share a licence take turns on this lock, after the user's. */
export const lock = (db: Db, hash: string): Promise<LicenceRow> => db
  .insertInto('licences')
  .values({ hash })
  .onConflict((conflict) => conflict.column('hash').doUpdateSet({ hash }))
  .returningAll()
  .executeTakeFirstOrThrow()

export const update = (db: Db, hash: string, changes: Partial<LicenceRow>): Promise<unknown> =>
  db.updateTable('licences').set(changes).where('hash', '=', hash).execute()

export const setBlockedForPerson = (db: Db, personId: string, blocked: boolean): Promise<unknown> =>
  db.updateTable('licences').set({ blocked }).where('personId', '=', personId).execute()

/** An account holds every licence that it was ever approved with, whatever its status is now. */
export const isHeldByAnother = async (db: Db, { personId }: LicenceRow, userId: string): Promise<boolean> =>
  Boolean(await db.selectFrom('users').select('id').where('personId', '=', personId).where('id', '<>', userId).executeTakeFirst())

/** The other accounts that name the licence or hold it. */
export const listAccounts = (db: Db, licence: LicenceRow, exceptId: string): Promise<Pick<UserRow, 'id' | 'fullName' | 'status'>[]> => db
  .selectFrom('users')
  .select(['id', 'fullName', 'status'])
  .where((eb) => eb('licenceHash', '=', licence.hash).or('personId', '=', licence.personId))
  .where('id', '<>', exceptId)
  .orderBy('createdAt')
  .limit(SHOWN_ACCOUNTS)
  .execute()
