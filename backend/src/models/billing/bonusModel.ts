import { DAY_MS, LIMITS } from '@hvilina/rules'
import { type Insertable, sql } from 'kysely'
import { PAGE_SIZE } from '../../utils/toPage'
import type { Db, Tables } from '../database'
import { prepareOne, prepareRow, prepareRows } from '../prepared'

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

const findBalance = prepareRow((db: Db, userId: string) => db.selectFrom('users').select('bonusBalance').where('id', '=', userId))

export const balanceOf = async (db: Db, userId: string): Promise<number> => (await findBalance(db, userId))?.bonusBalance ?? 0

export const listBefore = prepareRows((db: Db, userId: string, id: number) => db
  .selectFrom('bonusEntries')
  .selectAll()
  .where('userId', '=', userId)
  .where('id', '<', id)
  .orderBy('id', 'desc')
  .limit(sql.lit(PAGE_SIZE + 1)))

const countLatestTrips = prepareOne((db: Db, userId: string, since: Date) => {
  const latest = db.selectFrom('rentals')
    .select('endedAt')
    .where('userId', '=', userId)
    .where('state', '=', sql.lit('finished'))
    .orderBy('number', 'desc')
    .limit(sql.lit(LIMITS.loyaltyTrips))
  return db.selectFrom(latest.as('latest')).select(({ fn }) => fn.countAll<number>().as('count')).where('endedAt', '>', since)
})

/** The finished trips of the loyalty window that ends at `at`, counted no further than the credit needs. */
export const countLoyaltyTrips = async (db: Db, userId: string, at: Date): Promise<number> =>
  (await countLatestTrips(db, userId, new Date(at.getTime() - LIMITS.loyaltyDays * DAY_MS))).count
