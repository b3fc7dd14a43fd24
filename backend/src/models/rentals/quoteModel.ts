import type { Db, Tables } from '../database'

type QuoteRow = Tables['quotes']

export const insert = (db: Db, quote: QuoteRow): Promise<unknown> => db.insertInto('quotes').values(quote).execute()

export const findValid = (db: Db, by: Pick<QuoteRow, 'id' | 'userId' | 'carId' | 'tariffId'>, now: Date): Promise<QuoteRow | undefined> =>
  db.selectFrom('quotes').selectAll().where((where) => where.and(by)).where('expiresAt', '>=', now).executeTakeFirst()

export const removeExpired = (db: Db, now: Date): Promise<unknown> => db.deleteFrom('quotes').where('expiresAt', '<', now).execute()
