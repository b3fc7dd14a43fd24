import type { Db } from '../database'
import type { DocumentKind } from './tables'

type DocumentIds = Record<DocumentKind, string>

export const findIds = async (db: Db, userId: string): Promise<Partial<DocumentIds>> => {
  const documents = await db.selectFrom('documents').select(['kind', 'id']).where('userId', '=', userId).execute()
  return Object.fromEntries(documents.map(({ kind, id }) => [kind, id]))
}

export const insert = (db: Db, userId: string, { licence, selfie }: DocumentIds): Promise<unknown> =>
  db.insertInto('documents').values([{ id: licence, userId, kind: 'licence' }, { id: selfie, userId, kind: 'selfie' }]).execute()

/** Turns the user's documents back into unused photos. */
export const release = (db: Db, userId: string): Promise<unknown> => db
  .with('released', (query) => query.deleteFrom('documents').where('userId', '=', userId).returning('id'))
  .updateTable('photos')
  .set({ attached: false })
  .where('id', 'in', (eb) => eb.selectFrom('released').select('id'))
  .execute()
