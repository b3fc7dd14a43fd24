import type { UserStatus } from '@hvilina/types'
import type { Insertable } from 'kysely'
import type { Db, Tables } from '../database'

/** Whoever holds a session token. */
export interface Driver {
  id: string
  status: UserStatus
  sessionId: string
}

export const insert = (db: Db, session: Insertable<Tables['sessions']>): Promise<unknown> =>
  db.insertInto('sessions').values(session).execute()

export const findDriver = (db: Db, tokenHash: string): Promise<Driver | undefined> => db
  .selectFrom('sessions')
  .innerJoin('users', 'users.id', 'sessions.userId')
  .select(['users.id', 'users.status', 'sessions.id as sessionId'])
  .where('tokenHash', '=', tokenHash)
  .executeTakeFirst()
