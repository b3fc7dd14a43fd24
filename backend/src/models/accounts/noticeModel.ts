import { type Insertable, type SelectQueryBuilder, sql } from 'kysely'
import { PAGE_SIZE } from '../../utils/toPage'
import type { Db, Tables } from '../database'
import { deleteExpired } from '../expiry'
import { prepareRows } from '../prepared'
import type { NoticeRow, UserRow } from './tables'

export const insert = (db: Db, notice: Insertable<Tables['notices']>): Promise<unknown> => db.insertInto('notices').values(notice).execute()

const POLL_SIZE = 100

const noticesOf = (db: Db, userId: string, limit: number): SelectQueryBuilder<Tables, 'notices', NoticeRow> =>
  db.selectFrom('notices').selectAll().where('userId', '=', userId).limit(sql.lit(limit))

const listPushedAfter = prepareRows((db: Db, userId: string, id: number) =>
  noticesOf(db, userId, POLL_SIZE).where('muted', 'is', false).where('id', '>', id).orderBy('id'))

const listLastPushed = prepareRows((db: Db, userId: string) => noticesOf(db, userId, POLL_SIZE).where('muted', 'is', false).orderBy('id', 'desc'))

/** Notices to push, oldest first: the first ones after `since`, or without it the latest. */
export const listToPush = async (db: Db, userId: string, since: string | undefined): Promise<NoticeRow[]> =>
  (since ? listPushedAfter(db, userId, Number(since)) : (await listLastPushed(db, userId)).reverse())

export const listBefore = prepareRows((db: Db, userId: string, id: number) =>
  noticesOf(db, userId, PAGE_SIZE + 1).where('id', '<', id).orderBy('id', 'desc'))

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
