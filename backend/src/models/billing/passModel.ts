import type { CarClass } from '@hvilina/types'
import { type Insertable, sql } from 'kysely'
import type { Db, Tables } from '../database'
import { prepareRows } from '../prepared'
import type { PassRow } from './tables'

const LISTED_PASSES = 100

export interface PassMinutes {
  passId: string
  minutes: number
}

export const totalOf = (passes: PassMinutes[]): number => passes.reduce((sum, { minutes }) => sum + minutes, 0)

export const list = prepareRows((db: Db, userId: string) =>
  db.selectFrom('passes').selectAll().where('userId', '=', userId).orderBy('validUntil', 'desc').limit(sql.lit(LISTED_PASSES)))

/** Resolves to the Pass of this purchase: the new one, or the one that it gave before, to whomever. */
export const insertOnce = async (db: Db, pass: Insertable<Tables['passes']>): Promise<PassRow> => {
  await db.insertInto('passes').values(pass).onConflict((conflict) => conflict.column('purchaseHash').doNothing()).execute()
  return db.selectFrom('passes').selectAll().where('purchaseHash', '=', pass.purchaseHash).executeTakeFirstOrThrow()
}

/** What each Pass that is valid at a time has left, the first to expire first. */
export const listLeft = prepareRows((db: Db, userId: string, carClass: CarClass, at: Date) => db
  .selectFrom('passes')
  .select(['id as passId', 'minutesLeft as minutes'])
  .where('userId', '=', userId)
  .where('class', '=', carClass)
  .where('createdAt', '<=', at)
  .where('validUntil', '>', at)
  .orderBy('validUntil')
  .orderBy('minutesLeft'))

/** The Pass minutes that a trip which starts at this time may draw on. */
export const minutesLeft = async (db: Db, userId: string, carClass: CarClass, at: Date): Promise<number> =>
  totalOf(await listLeft(db, userId, carClass, at))

/** What a rental has taken from each Pass, the last to expire first. */
export const listUsed = (db: Db, rentalId: string): Promise<PassMinutes[]> => db
  .selectFrom('passUses')
  .innerJoin('passes', 'passes.id', 'passId')
  .select(({ fn }) => ['passId', fn.sum<number>('minutes').as('minutes')])
  .where('rentalId', '=', rentalId)
  .groupBy(['passId', 'validUntil'])
  .orderBy('validUntil', 'desc')
  .execute()

export const addUse = (db: Db, use: Insertable<Tables['passUses']>): Promise<unknown> => db
  .with('added', (query) => query.insertInto('passUses').values(use))
  .updateTable('passes')
  .set((column) => ({ minutesLeft: column('minutesLeft', '-', use.minutes) }))
  .where('id', '=', use.passId)
  .execute()

export const prolong = (db: Db, id: string, validUntil: Date): Promise<unknown> =>
  db.updateTable('passes').set({ validUntil }).where('id', '=', id).where('validUntil', '<', validUntil).execute()

export interface PassOffer {
  class: CarClass
  minutes: number
  days: number
  price: number
}

/** A tariff that was retired still counts: the store may have taken the money before the change. */
export const findOffer = (db: Db, tariffId: string): Promise<PassOffer | undefined> => db
  .selectFrom('tariffs')
  .select(['class', 'passMinutes as minutes', 'passDays as days', 'passPrice as price'])
  .where('id', '=', tariffId)
  .where('kind', '=', 'pass')
  .$castTo<PassOffer>()
  .executeTakeFirst()
