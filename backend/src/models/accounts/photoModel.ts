import type { Db } from '../database'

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
