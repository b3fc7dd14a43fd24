import type { UserStatus } from '@hvilina/types'
import type { Db, Tables } from '../database'
import { deleteExpired } from '../expiry'
import { prepareRow } from '../prepared'

type SessionRow = Tables['sessions']

/** Whoever holds a session token. */
export interface Driver {
  id: string
  status: UserStatus
  sessionId: string
}

export const insert = (db: Db, session: SessionRow): Promise<unknown> => db.insertInto('sessions').values(session).execute()

export const findDriver = prepareRow((db: Db, tokenHash: string, now: Date) => db
  .selectFrom('sessions')
  .innerJoin('users', 'users.id', 'sessions.userId')
  .select(['users.id', 'users.status', 'sessions.id as sessionId', 'expiresAt'])
  .where('tokenHash', '=', tokenHash)
  .where('expiresAt', '>', now))

export const listLive = (db: Db, userId: string, now: Date): Promise<SessionRow[]> =>
  db.selectFrom('sessions').selectAll().where('userId', '=', userId).where('expiresAt', '>', now).orderBy('createdAt', 'desc').execute()

export const prolong = (db: Db, id: string, expiresAt: Date): Promise<unknown> =>
  db.updateTable('sessions').set({ expiresAt }).where('id', '=', id).execute()

export const remove = (db: Db, id: string): Promise<unknown> => db.deleteFrom('sessions').where('id', '=', id).execute()

export const removeOthers = (db: Db, { id, sessionId }: Driver): Promise<unknown> =>
  db.deleteFrom('sessions').where('userId', '=', id).where('id', '<>', sessionId).execute()

export const removeAllOf = (db: Db, userId: string): Promise<unknown> => db.deleteFrom('sessions').where('userId', '=', userId).execute()

export const removeExpired = (db: Db, now: Date): Promise<void> => deleteExpired(db, { table: 'sessions', column: 'expiresAt', before: now })
