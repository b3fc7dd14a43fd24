import { sql } from 'kysely'
import type { Db } from '../database'
import { changeExpired } from '../expiry'
import type { DocumentKind } from './tables'

/** The photo has no user if the account is gone by now. */
export const insert = (db: Db, id: string, userId: string, createdAt: Date): Promise<unknown> => db
  .insertInto('photos')
  .values({ id, createdAt, userId: db.selectFrom('users').select('id').where('id', '=', userId).forKeyShare() })
  .execute()

interface PhotoUse {
  userId: string | null
  attached: boolean
  document: DocumentKind | null
}

export const find = (db: Db, id: string): Promise<PhotoUse | undefined> => db
  .selectFrom('photos')
  .leftJoin('documents', 'documents.id', 'photos.id')
  .select(['photos.userId', 'attached', 'documents.kind as document'])
  .where('photos.id', '=', id)
  .executeTakeFirst()

/** Marks photos as used. False unless they are all different, the user's own and unused so far. */
export const attach = async (db: Db, userId: string, ids: string[]): Promise<boolean> => {
  const { numUpdatedRows } = await db.updateTable('photos')
    .set({ attached: true })
    .where('id', 'in', ids)
    .where('userId', '=', userId)
    .where('attached', '=', false)
    .executeTakeFirstOrThrow()
  return Number(numUpdatedRows) === ids.length
}

export const disownUnused = (db: Db, takenBefore: Date): Promise<void> => changeExpired(db, sql`UPDATE photos SET user_id = NULL`, {
  table: 'photos', column: 'createdAt', before: takenBefore, only: sql`NOT attached AND user_id IS NOT NULL`,
})

export const listOwnerless = (db: Db, limit: number): Promise<{ id: string }[]> =>
  db.selectFrom('photos').select('id').where('userId', 'is', null).limit(limit).execute()

export const remove = (db: Db, id: string): Promise<unknown> => db.deleteFrom('photos').where('id', '=', id).execute()
