import type { Insertable, NotNull } from 'kysely'
import type { Db, Tables } from '../database'

export const insert = (db: Db, attempt: Insertable<Tables['attempts']>): Promise<unknown> =>
  db.insertInto('attempts').values(attempt).execute()

export interface PendingAttempt {
  id: string
  chargeId: string
  amount: number
  tokenSealed: string
}

/** A charge has at most one, and its card cannot be deleted meanwhile. */
export const findPending = (db: Db, of: { chargeId: string } | { cardId: string }): Promise<PendingAttempt | undefined> => db
  .selectFrom('attempts')
  .innerJoin('cards', 'cards.id', 'cardId')
  .select(['attempts.id', 'chargeId', 'amount', 'tokenSealed'])
  .where((where) => where.and({ ...of, status: 'pending' }))
  .$narrowType<{ tokenSealed: NotNull }>()
  .executeTakeFirst()

export const findCaptured = (db: Db, chargeId: string): Promise<{ id: string }> =>
  db.selectFrom('attempts').select('id').where('chargeId', '=', chargeId).where('status', '=', 'captured').executeTakeFirstOrThrow()
