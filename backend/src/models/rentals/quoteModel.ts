import type { Db, Tables } from '../database'
import { deleteExpired } from '../expiry'

type QuoteRow = Tables['quotes']

export const insert = (db: Db, quote: QuoteRow): Promise<unknown> => db.insertInto('quotes').values(quote).execute()

export const findValid = (db: Db, by: Pick<QuoteRow, 'id' | 'userId' | 'carId' | 'tariffId'>, now: Date): Promise<QuoteRow | undefined> =>
  db.selectFrom('quotes').selectAll().where((where) => where.and(by)).where('expiresAt', '>=', now).executeTakeFirst()

export const removeExpired = (db: Db, now: Date): Promise<void> => deleteExpired(db, { table: 'quotes', column: 'expiresAt', before: now })
