import type { Db, Tables } from '../database'
import type { PromoRow } from './tables'

/** The lock keeps a rush of drivers within the code's cap. */
export const lock = (db: Db, codeKey: string): Promise<PromoRow | undefined> =>
  db.selectFrom('promoCodes').selectAll().where('codeKey', '=', codeKey).forNoKeyUpdate().executeTakeFirst()

/** False, with nothing changed, if the person has used the code before. */
export const addUse = async (db: Db, use: Tables['promoUses']): Promise<boolean> => {
  const { numUpdatedRows } = await db
    .with('added', (query) => query.insertInto('promoUses').values(use).onConflict((conflict) => conflict.doNothing()).returning('promoId'))
    .updateTable('promoCodes')
    .from('added')
    .set((column) => ({ useCount: column('useCount', '+', 1) }))
    .whereRef('id', '=', 'promoId')
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}
