import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Db } from '../database'
import { prepareOne } from '../prepared'

interface Standing {
  /** A charge counts from its first decline on. One that is only pending does not. */
  debt: number
  hasCard: boolean
}

/** A driver's debt, for use inside any query. */
export const debtOf = (userId: string | Expression<string>): RawBuilder<number> =>
  sql`(SELECT coalesce(sum(owed), 0) FROM charges WHERE charges.user_id = ${userId} AND charges.status IN ('failed', 'debt'))`

export const find: (db: Db, userId: string) => Promise<Standing> = prepareOne((db: Db, userId: string) => db.selectNoFrom([
  debtOf(userId).as('debt'),
  sql<boolean>`EXISTS (SELECT FROM cards WHERE user_id = ${userId} AND is_default)`.as('hasCard'),
]))
