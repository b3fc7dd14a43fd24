import type { Db, Tables } from '../database'
import { prepareRow } from '../prepared'

export const insert = (db: Db, session: Tables['operatorSessions']): Promise<unknown> =>
  db.insertInto('operatorSessions').values(session).execute()

export const find = prepareRow((db: Db, tokenHash: string) => db
  .selectFrom('operatorSessions')
  .innerJoin('operators', 'operators.id', 'operatorId')
  .select(['id', 'name', 'email', 'role', 'createdAt', 'activeAt'])
  .where('tokenHash', '=', tokenHash)
  .where('disabled', '=', false))

export const touch = (db: Db, tokenHash: string, activeAt: Date): Promise<unknown> =>
  db.updateTable('operatorSessions').set({ activeAt }).where('tokenHash', '=', tokenHash).execute()

export const remove = (db: Db, by: { tokenHash: string } | { operatorId: string }): Promise<unknown> =>
  db.deleteFrom('operatorSessions').where((where) => where.and(by)).execute()

export const removeIdleSince = (db: Db, time: Date): Promise<unknown> =>
  db.deleteFrom('operatorSessions').where('activeAt', '<', time).execute()
