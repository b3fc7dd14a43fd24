import type { Card } from '@hvilina/types'
import type { Insertable, SelectQueryBuilder } from 'kysely'
import type { Db, Tables } from '../database'
import { prepareRows } from '../prepared'

const SHOWN = ['id', 'userId', 'brand', 'last4', 'expMonth', 'expYear', 'isDefault'] as const

const linkedCards = (db: Db, userId: string): SelectQueryBuilder<Tables, 'cards', Card> =>
  db.selectFrom('cards').select(SHOWN).where('userId', '=', userId).where('tokenSealed', 'is not', null)

export const list = prepareRows((db: Db, userId: string) => linkedCards(db, userId).orderBy('seq'))

/** The next card for a round of a charge: the default first, then the others as they were linked. */
export const findUntried = (db: Db, { id, userId, round }: { id: string, userId: string, round: number }): Promise<Card | undefined> =>
  linkedCards(db, userId)
    .where(({ not, exists, selectFrom }) => not(exists(
      selectFrom('attempts').select('attempts.id').whereRef('cardId', '=', 'cards.id').where('chargeId', '=', id).where('round', '=', round),
    )))
    .orderBy('isDefault', 'desc')
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst()

/** A token that is linked already stays one card. */
export const upsert = (db: Db, card: Insertable<Tables['cards']>): Promise<Card> => db
  .insertInto('cards')
  .values(card)
  .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet({ expMonth: card.expMonth, expYear: card.expYear }))
  .returning(SHOWN)
  .executeTakeFirstOrThrow()

export const makeDefault = async (db: Db, { id, userId }: Card): Promise<void> => {
  await db.updateTable('cards').set({ isDefault: false }).where('userId', '=', userId).where('isDefault', '=', true).execute()
  await db.updateTable('cards').set({ isDefault: true }).where('id', '=', id).execute()
}

/** Wipes the tokens of one card, or of all of a driver's, and resolves to them as they were sealed. */
export const wipeTokens = async (db: Db, which: { userId: string, id?: string }): Promise<string[]> => {
  const cards = await db.selectFrom('cards').select('tokenSealed').where((where) => where.and(which)).execute()
  await db.updateTable('cards').set({ tokenSealed: null, tokenHash: null, isDefault: false }).where((where) => where.and(which)).execute()
  return cards.flatMap(({ tokenSealed }) => tokenSealed ?? [])
}
