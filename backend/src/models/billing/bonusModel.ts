import { DAY_MS, LIMITS } from '@hvilina/rules'
import type { Insertable } from 'kysely'
import { PAGE_SIZE } from '../../utils/toPage'
import type { Db, Tables } from '../database'
import type { BonusEntryRow } from './tables'

/** Adds an entry and moves the balance with it. False, with nothing changed, if its source has had its entry. */
export const add = async (db: Db, entry: Insertable<Tables['bonusEntries']>): Promise<boolean> => {
  const { numUpdatedRows } = await db
    .with('added', (query) => query
      .insertInto('bonusEntries')
      .values(entry)
      .onConflict((conflict) => conflict.constraint('one_entry_per_source').doNothing())
      .returning(['userId', 'amount']))
    .updateTable('users')
    .from('added')
    .set((column) => ({ bonusBalance: column('bonusBalance', '+', column.ref('added.amount')) }))
    .whereRef('users.id', '=', 'added.userId')
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

export const balanceOf = async (db: Db, userId: string): Promise<number> =>
  (await db.selectFrom('users').select('bonusBalance').where('id', '=', userId).executeTakeFirst())?.bonusBalance ?? 0

export const listPage = (db: Db, userId: string, beforeId: number = Number.MAX_SAFE_INTEGER): Promise<BonusEntryRow[]> => db
  .selectFrom('bonusEntries')
  .selectAll()
  .where('userId', '=', userId)
  .where('id', '<', beforeId)
  .orderBy('id', 'desc')
  .limit(PAGE_SIZE + 1)
  .execute()

/** The finished trips of the loyalty window that ends at `at`, counted no further than the credit needs. */
export const countLoyaltyTrips = async (db: Db, userId: string, at: Date): Promise<number> => {
  const latest = db.selectFrom('rentals')
    .select('endedAt')
    .where('userId', '=', userId)
    .where('state', '=', 'finished')
    .orderBy('number', 'desc')
    .limit(LIMITS.loyaltyTrips)
  const { count } = await db.selectFrom(latest.as('latest'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('endedAt', '>', new Date(at.getTime() - LIMITS.loyaltyDays * DAY_MS))
    .executeTakeFirstOrThrow()
  return count
}
