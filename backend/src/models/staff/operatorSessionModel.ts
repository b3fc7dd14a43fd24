import type { Operator } from '@hvilina/types'
import type { Db, Tables } from '../database'

export const insert = (db: Db, session: Tables['operatorSessions']): Promise<unknown> =>
  db.insertInto('operatorSessions').values(session).execute()

export const find = (db: Db, tokenHash: string): Promise<Operator & { createdAt: Date, activeAt: Date } | undefined> => db
  .selectFrom('operatorSessions')
  .innerJoin('operators', 'operators.id', 'operatorId')
  .select(['id', 'name', 'email', 'role', 'createdAt', 'activeAt'])
  .where('tokenHash', '=', tokenHash)
  .where('disabled', '=', false)
  .executeTakeFirst()

export const touch = (db: Db, tokenHash: string, activeAt: Date): Promise<unknown> =>
  db.updateTable('operatorSessions').set({ activeAt }).where('tokenHash', '=', tokenHash).execute()

export const remove = (db: Db, by: { tokenHash: string } | { operatorId: string }): Promise<unknown> =>
  db.deleteFrom('operatorSessions').where((where) => where.and(by)).execute()

export const removeIdleSince = (db: Db, time: Date): Promise<unknown> =>
  db.deleteFrom('operatorSessions').where('activeAt', '<', time).execute()
