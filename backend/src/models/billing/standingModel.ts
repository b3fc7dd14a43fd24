import { type Expression, expressionBuilder, type RawBuilder, sql } from 'kysely'
import type { Db, Tables } from '../database'

export interface Standing {
  /** A charge counts from its first decline on. One that is only pending does not. */
  debt: number
  hasCard: boolean
}

/** A driver's debt, for use inside any query. */
export const debtOf = (userId: string | Expression<string>): RawBuilder<number> =>
  sql`(SELECT coalesce(sum(owed), 0) FROM charges WHERE charges.user_id = ${userId} AND charges.status IN ('failed', 'debt'))`

export const find = (db: Db, userId: string): Promise<Standing> => {
  const { exists, selectFrom } = expressionBuilder<Tables>()
  const hasCard = exists(selectFrom('cards').select('id').where('userId', '=', userId).where('isDefault', '=', true)).$castTo<boolean>()
  return db.selectNoFrom([debtOf(userId).as('debt'), hasCard.as('hasCard')]).executeTakeFirstOrThrow()
}
