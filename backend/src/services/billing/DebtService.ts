import * as userModel from '../../models/accounts/userModel'
import * as attemptModel from '../../models/billing/attemptModel'
import * as chargeModel from '../../models/billing/chargeModel'
import * as standingModel from '../../models/billing/standingModel'
import type { RateLimit } from '../../models/rateLimits'
import AppError, { orNotFound } from '../../utils/AppError'
import { type Context, inTransaction, type Tx } from '../context'
import * as ChargeService from './ChargeService'
import { sweep, SWEEP_SIZE } from './outsideCalls'

/** Banks hold a stream of declines against the merchant. */
const PAY_NOW: RateLimit = { name: 'pay-now', count: 20, perSeconds: 600 }

/** Begins another round of the cards, unless one is under way. */
const startRound = async (tx: Tx, { id, round }: chargeModel.DriverCharge): Promise<void> => {
  if (!await attemptModel.findPending(tx.db, { chargeId: id })) {
    await ChargeService.lineUpNextCard(tx, await chargeModel.update(tx.db, id, { round: round + 1, retryAt: null }))
  }
}

/** Tries the driver's cards for all that they owe, and resolves once the provider has answered or failed to. */
export const collectAll = async (ctx: Context, userId: string): Promise<void> => {
  const charges = await inTransaction(ctx, async (tx) => {
    await userModel.lock(tx.db, userId)
    const unpaid = await chargeModel.listUnpaid(tx.db, userId)
    for (const charge of unpaid) {
      await startRound(tx, charge)
    }
    return unpaid
  })
  await Promise.all(charges.map(({ id }) => ChargeService.collect(ctx, id)))
}

export const payNow = async (ctx: Context, userId: string): Promise<void> => {
  await ctx.limiter.spend(PAY_NOW, userId)
  await collectAll(ctx, userId)
}

const retry = async (ctx: Context, chargeId: string): Promise<boolean> => {
  await inTransaction(ctx, async (tx) => {
    const charge = await chargeModel.lock(tx.db, chargeId)
    if (charge?.status === 'debt' && charge.retryAt && charge.retryAt <= tx.clock.now()) {
      await startRound(tx, charge)
    }
  })
  return ChargeService.collect(ctx, chargeId)
}

export const retryDue = (ctx: Context): Promise<void> =>
  sweep(() => chargeModel.listDueRetries(ctx.db, ctx.clock.now(), SWEEP_SIZE), ({ id }) => retry(ctx, id))

export const refuseWhileInDebt = async (ctx: Context, userId: string): Promise<void> => {
  const { debt } = await standingModel.find(ctx.db, userId)
  if (debt > 0) {
    throw new AppError('debt_open', { amount: debt })
  }
}

/** Forgives all of a driver's debt, and resolves to its amount. */
export const writeOff = async (tx: Tx, userId: string): Promise<number> => {
  orNotFound(await userModel.lock(tx.db, userId))
  const debts = (await chargeModel.listUnpaid(tx.db, userId)).filter(({ status }) => status !== 'pending')
  if (debts.length === 0) {
    throw new AppError('no_debt')
  }
  for (const { id: chargeId, owed } of debts) {
    await ChargeService.refuseWhilePending(tx, { chargeId })
    await chargeModel.post(tx.db, { chargeId, createdAt: tx.clock.now() }, { writtenOff: owed })
  }
  return debts.reduce((sum, { owed }) => sum + owed, 0)
}
