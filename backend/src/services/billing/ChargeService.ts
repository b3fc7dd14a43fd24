import { loyaltyCredit, nextRetryAt } from '@hvilina/rules'
import * as attemptModel from '../../models/billing/attemptModel'
import * as cardModel from '../../models/billing/cardModel'
import * as chargeModel from '../../models/billing/chargeModel'
import * as providerRequestModel from '../../models/billing/providerRequestModel'
import type { ChargeOutcome } from '../../ports'
import AppError from '../../utils/AppError'
import newId from '../../utils/newId'
import * as NoticeService from '../accounts/NoticeService'
import { type Context, inTransaction, type Tx } from '../context'
import * as BonusService from './BonusService'
import { askAgain, orUnknown } from './outsideCalls'

const fallIntoDebt = async (tx: Tx, charge: chargeModel.DriverCharge): Promise<void> => {
  const now = tx.clock.now()
  const debtSince = charge.debtSince ?? now
  const retryAt = nextRetryAt(debtSince.getTime(), now.getTime())
  await chargeModel.update(tx.db, charge.id, { debtSince, retryAt: retryAt === null ? null : new Date(retryAt) })
  if (!charge.debtSince) {
    await NoticeService.notify(tx, { userId: charge.userId, kind: 'debt_open', rentalId: charge.rentalId, blanks: { amount: charge.owed } })
  }
}

/** Stores an attempt on the next card of the round, for `collect` to send. With no card left, the charge is a debt. */
export const lineUpNextCard = async (tx: Tx, charge: chargeModel.DriverCharge): Promise<void> => {
  const card = await cardModel.findUntried(tx.db, charge)
  if (!card) {
    return fallIntoDebt(tx, charge)
  }
  const now = tx.clock.now()
  const { id: chargeId, round, owed: amount } = charge
  await attemptModel.insert(tx.db, { id: newId(), chargeId, cardId: card.id, round, amount, createdAt: now, askedAt: now })
}

const recordOutcome = async (tx: Tx, { id, chargeId, amount }: attemptModel.PendingAttempt, outcome: ChargeOutcome): Promise<void> => {
  const charge = await chargeModel.lock(tx.db, chargeId)
  const now = tx.clock.now()
  if (!charge || !await providerRequestModel.answer(tx.db, 'attempts', id, outcome, now)) {
    return
  }
  if (outcome === 'declined') {
    return lineUpNextCard(tx, await chargeModel.update(tx.db, chargeId, { declined: true }))
  }
  await chargeModel.post(tx.db, { chargeId, createdAt: now }, { captured: amount })
  if (charge.earnsLoyalty) {
    const credit = loyaltyCredit(charge.billed - charge.credited)
    await BonusService.credit(tx, { userId: charge.userId, amount: credit, reason: 'loyalty', source: chargeId })
  }
}

/**
 * Sends the stored attempt of a charge, and after a decline the next, until the round is over. False if an outcome stays unknown.
 * Any number of callers may do this at once: they send the same key, and only the first stores the answer.
 */
export const collect = async (ctx: Context, chargeId: string): Promise<boolean> => {
  const attempt = await attemptModel.findPending(ctx.db, { chargeId })
  if (!attempt) {
    return true
  }
  const { id: key, amount, tokenSealed } = attempt
  const request = { key, amount, token: ctx.vault.open(tokenSealed), currency: ctx.config.country.currency }
  const outcome = await orUnknown(ctx, key, ctx.payments.charge(request))
  if (outcome === 'unknown') {
    return false
  }
  await inTransaction(ctx, (tx) => recordOutcome(tx, attempt, outcome))
  return outcome === 'captured' || collect(ctx, chargeId)
}

export const collectUnanswered = (ctx: Context): Promise<void> => askAgain(ctx, 'attempts', ({ chargeId }) => collect(ctx, chargeId))

type Opening = Omit<chargeModel.NewCharge, 'id' | 'createdAt'> & { billed: number, bonusSpent: number }

/** Bills a driver, whose lock the caller holds. The cards are charged once the transaction has committed. */
export const open = async (tx: Tx, { billed, bonusSpent, ...opening }: Opening): Promise<chargeModel.DriverCharge> => {
  const chargeId = newId()
  const createdAt = tx.clock.now()
  await chargeModel.insert(tx.db, { ...opening, id: chargeId, createdAt })
  await BonusService.debit(tx, { userId: opening.userId, amount: bonusSpent, reason: 'spend', source: chargeId })
  const charge = await chargeModel.post(tx.db, { chargeId, createdAt }, { billed, bonusSpent })
  if (charge.owed > 0) {
    await lineUpNextCard(tx, charge)
    tx.afterCommit('Charging a card', (ctx) => collect(ctx, chargeId))
  }
  return charge
}

/** What is owed must stand still while the provider may be taking it. */
export const refuseWhilePending = async (ctx: Context, of: { chargeId: string } | { cardId: string }): Promise<void> => {
  if (await attemptModel.findPending(ctx.db, of)) {
    throw new AppError('charge_pending')
  }
}

/** Locks a charge for an operator to change. */
export const lockForStaff = async (tx: Tx, { id }: { id: string }): Promise<chargeModel.DriverCharge> => {
  const charge = await chargeModel.lock(tx.db, id)
  if (!charge) {
    throw new AppError('account_deleted')
  }
  return charge
}
