import type { Insertable } from 'kysely'
import type { Db, Tables } from '../database'
import { deleteExpired } from '../expiry'
import type { NoticeRow, UserRow } from './tables'

export const insert = (db: Db, notice: Insertable<Tables['notices']>): Promise<unknown> => db.insertInto('notices').values(notice).execute()

/** Notices to push, oldest first: the first ones after `since`, or without it the latest. */
export const listToPush = async (db: Db, userId: string, since: string | undefined, limit: number): Promise<NoticeRow[]> => {
  const notices = db.selectFrom('notices').selectAll().where('userId', '=', userId).where('muted', '=', false).limit(limit)
  return since ? notices.where('id', '>', Number(since)).orderBy('id').execute() : (await notices.orderBy('id', 'desc').execute()).reverse()
}

export const listBefore = (db: Db, userId: string, cursor: string | undefined, limit: number): Promise<NoticeRow[]> => db
  .selectFrom('notices')
  .selectAll()
  .where('userId', '=', userId)
  .$if(cursor !== undefined, (query) => query.where('id', '<', Number(cursor)))
  .orderBy('id', 'desc')
  .limit(limit)
  .execute()

export const markRead = (db: Db, userId: string, upTo: string): Promise<unknown> =>
  db.updateTable('notices').set({ read: true }).where('userId', '=', userId).where('id', '<=', Number(upTo)).where('read', '=', false).execute()

export type DueText = NoticeRow & Pick<UserRow, 'phone' | 'language'>

/** Takes notices that are due as SMS and puts them off until `retryAt`, so that one whose sender fails or dies comes up again. */
export const claimTexts = (db: Db, now: Date, retryAt: Date, limit: number): Promise<DueText[]> => db
  .with((cte) => cte('due').materialized(), (query) =>
    query.selectFrom('notices').select('id').where('smsDueAt', '<=', now).orderBy('smsDueAt').limit(limit).forUpdate().skipLocked())
  .updateTable('notices')
  .from(['due', 'users'])
  .set({ smsDueAt: retryAt })
  .whereRef('due.id', '=', 'notices.id')
  .whereRef('users.id', '=', 'notices.userId')
  .returningAll('notices')
  .returning(['users.phone', 'users.language'])
  .execute()

export const closeText = (db: Db, id: number): Promise<unknown> =>
  db.updateTable('notices').set({ smsDueAt: null }).where('id', '=', id).execute()

export const removeOlder = (db: Db, before: Date): Promise<void> => deleteExpired(db, { table: 'notices', column: 'createdAt', before })
