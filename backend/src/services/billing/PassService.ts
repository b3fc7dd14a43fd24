import { DAY_MS, LIMITS } from '@hvilina/rules'
import type { Pass, Purchase } from '@hvilina/types'
import * as userModel from '../../models/accounts/userModel'
import * as passModel from '../../models/billing/passModel'
import type { PassRow } from '../../models/billing/tables'
import type { RentalRow } from '../../models/rentals/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import { type Context, inTransaction, type Tx } from '../context'
import { orUnavailable } from './outsideCalls'

const toPass = ({ purchaseHash, createdAt, validUntil, ...pass }: PassRow, userId: string, now: Date): Pass => {
  const unused = validUntil > now ? 'active' : 'expired'
  return { ...pass, userId, validUntil: validUntil.toISOString(), status: pass.minutesLeft === 0 ? 'used' : unused }
}

export const list = async (ctx: Context, userId: string): Promise<Pass[]> =>
  (await passModel.list(ctx.db, userId)).map((row) => toPass(row, userId, ctx.clock.now()))

/** One purchase gives one Pass, however often it is brought. */
export const grant = (ctx: Context, userId: string, purchaseId: string, { minutes, days, ...offer }: passModel.PassOffer): Promise<Pass> =>
  inTransaction(ctx, async (tx) => {
    orNotFound(await userModel.lock(tx.db, userId))
    const now = tx.clock.now()
    const pass = await passModel.insertOnce(tx.db, {
      ...offer,
      id: newId(),
      userId,
      purchaseHash: tx.vault.fingerprint(purchaseId),
      minutesTotal: minutes,
      minutesLeft: minutes,
      createdAt: now,
      validUntil: new Date(now.getTime() + days * DAY_MS),
    })
    if (pass.userId !== userId) {
      throw new AppError('purchase_used')
    }
    return toPass(pass, userId, now)
  })

export const redeem = async (ctx: Context, userId: string, { tariffId, receipt }: Purchase): Promise<Pass> => {
  if (!ctx.purchases) {
    throw new AppError('passes_not_on_sale')
  }
  const purchase = await orUnavailable(ctx, 'store_down', ctx.purchases.verify(receipt))
  const offer = await passModel.findOffer(ctx.db, tariffId)
  if (!offer || purchase?.tariffId !== tariffId) {
    throw new AppError('purchase_unconfirmed')
  }
  return grant(ctx, userId, purchase.id, offer)
}

/** Takes `minutes` from the Passes in their order, each as far as it goes. */
const takeInTurn = (passes: passModel.PassMinutes[], minutes: number): passModel.PassMinutes[] => passes
  .map((pass, index) => ({ ...pass, minutes: Math.min(pass.minutes, minutes - passModel.totalOf(passes.slice(0, index))) }))
  .filter((share) => share.minutes > 0)

/** Takes a closed rental's Pass minutes from the Passes that were valid when it started. */
export const drain = async (tx: Tx, userId: string, { id, terms, startedAt, passMinUsed }: RentalRow): Promise<void> => {
  const passes = startedAt && passMinUsed > 0 ? await passModel.listLeft(tx.db, userId, terms.class, startedAt) : []
  for (const share of takeInTurn(passes, passMinUsed)) {
    await passModel.addUse(tx.db, { ...share, rentalId: id })
  }
}

/** Puts back the last minutes that a rental took, with time to use them. */
export const giveBack = async (tx: Tx, rentalId: string, minutes: number): Promise<void> => {
  for (const share of takeInTurn(await passModel.listUsed(tx.db, rentalId), minutes)) {
    await passModel.addUse(tx.db, { passId: share.passId, rentalId, minutes: -share.minutes })
    await passModel.prolong(tx.db, share.passId, new Date(tx.clock.now().getTime() + LIMITS.returnedPassDays * DAY_MS))
  }
}
