import type { Card } from '@hvilina/types'
import * as userModel from '../../models/accounts/userModel'
import * as cardModel from '../../models/billing/cardModel'
import type { RateLimit } from '../../models/rateLimits'
import type { FormRequest } from '../../ports'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import * as AccountService from '../accounts/AccountService'
import { type Context, inTransaction, type Tx } from '../context'
import * as ChargeService from './ChargeService'
import * as DebtService from './DebtService'
import { orUnavailable } from './outsideCalls'

/** More than a driver ever needs, and too few to try out stolen cards with. */
const FORMS: RateLimit = { name: 'card-form', count: 30, perSeconds: 3600 }

export const openForm = async (ctx: Context, request: FormRequest): Promise<string> => {
  await ctx.limiter.spend(FORMS, request.customer)
  return orUnavailable(ctx, 'payments_down', ctx.payments.openForm(request))
}

const lockCards = async (tx: Tx, userId: string): Promise<Card[]> => {
  orNotFound(await userModel.lock(tx.db, userId))
  return cardModel.list(tx.db, userId)
}

/** Stores a card as the provider describes it, if it came from this driver's own form, and tries it on any debt. */
export const link = async (ctx: Context, userId: string, token: string): Promise<Card> => {
  const found = await orUnavailable(ctx, 'payments_down', ctx.payments.findCard(token))
  if (found?.customer !== userId) {
    throw new AppError('card_unconfirmed')
  }
  const { customer, ...face } = found
  const card = await inTransaction(ctx, async (tx) => cardModel.upsert(tx.db, {
    ...face,
    id: newId(),
    userId,
    tokenSealed: tx.vault.seal(token),
    tokenHash: tx.vault.fingerprint(token),
    isDefault: (await lockCards(tx, userId)).length === 0,
  }))
  await DebtService.collectAll(ctx, userId)
  return card
}

export const makeDefault = (ctx: Context, userId: string, id: string): Promise<Card[]> => inTransaction(ctx, async (tx) => {
  const cards = await lockCards(tx, userId)
  await cardModel.makeDefault(tx.db, orNotFound(cards.find((card) => card.id === id)))
  return cardModel.list(tx.db, userId)
})

/** Wipes the tokens of one card, or of all of a driver's. The provider is asked once to do the same: nobody holds them any more. */
export const forgetTokens = async (tx: Tx, which: { userId: string, id?: string }): Promise<void> => {
  for (const sealed of await cardModel.wipeTokens(tx.db, which)) {
    tx.afterCommit('Forgetting a card', ({ payments, vault, log }) => payments.forgetCard(vault.open(sealed))
      .catch((error: unknown) => log.warn('The payment provider was not told of a deleted card', { error })))
  }
}

/** Deleting the default promotes the newest of the other cards. */
export const remove = (ctx: Context, userId: string, id: string): Promise<Card[]> => inTransaction(ctx, async (tx) => {
  const cards = await lockCards(tx, userId)
  const { isDefault } = orNotFound(cards.find((card) => card.id === id))
  await AccountService.refuseDuringRental(tx, userId)
  await DebtService.refuseWhileInDebt(tx, userId)
  await ChargeService.refuseWhilePending(tx, { cardId: id })

  await forgetTokens(tx, { userId, id })
  const heir = cards.findLast((card) => card.id !== id)
  if (isDefault && heir) {
    await cardModel.makeDefault(tx.db, heir)
  }
  return cardModel.list(tx.db, userId)
})
