import { sql, type SqlBool } from 'kysely'
import type { Db } from '../database'
import { prepareOne } from '../prepared'

interface Standing {
  debt: number
  hasCard: boolean
}

/** A charge counts as debt from its first decline on. One that is only pending does not. */
export const IN_DEBT = sql<SqlBool>`charges.status IN ('failed', 'debt')`

export const find: (db: Db, userId: string) => Promise<Standing> = prepareOne((db: Db, userId: string) => db.selectNoFrom([
  sql<number>`(SELECT coalesce(sum(owed), 0) FROM charges WHERE user_id = ${userId} AND ${IN_DEBT})`.as('debt'),
  sql<boolean>`EXISTS (SELECT FROM cards WHERE user_id = ${userId} AND is_default)`.as('hasCard'),
]))
