import { plateKey } from '@hvilina/format'
import type { Promo } from '@hvilina/types'
import * as userModel from '../../models/accounts/userModel'
import * as promoModel from '../../models/billing/promoModel'
import type { PromoRow } from '../../models/billing/tables'
import type { RateLimit } from '../../models/rateLimits'
import AppError from '../../utils/AppError'
import { type Context, inTransaction } from '../context'
import * as BonusService from './BonusService'

const GUESSES: RateLimit = { name: 'promo', count: 20, perSeconds: 3600 }

export const statusOf = ({ startsAt, endsAt, maxUses, useCount }: PromoRow, now: Date): Promo['status'] => {
  if (endsAt && endsAt <= now) {
    return 'ended'
  }
  if (useCount >= (maxUses ?? Infinity)) {
    return 'used_up'
  }
  return startsAt > now ? 'scheduled' : 'running'
}

/** Credits a promo code, and resolves to its amount. Only an approval ties an account to a person, so it must come first. */
export const redeem = async (ctx: Context, userId: string, typed: string): Promise<number> => {
  await ctx.limiter.spend(GUESSES, userId)
  return inTransaction(ctx, async (tx) => {
    const user = await userModel.lock(tx.db, userId)
    if (user?.status !== 'approved') {
      throw new AppError('promo_needs_approval')
    }
    // A code is mistyped in the same ways as a plate: case, spaces, hyphens and Cyrillic look-alikes.
    const promo = await promoModel.lock(tx.db, plateKey(typed))
    if (!promo) {
      throw new AppError('promo_unknown')
    }
    if (!await promoModel.addUse(tx.db, { personId: user.personId, promoId: promo.id })) {
      throw new AppError('promo_used')
    }
    const status = statusOf(promo, tx.clock.now())
    if (status !== 'running') {
      throw new AppError(status === 'scheduled' ? 'promo_early' : 'promo_over')
    }
    await BonusService.credit(tx, { userId, amount: promo.amount, reason: 'promo', source: `${promo.id}:${promo.useCount + 1}` })
    return promo.amount
  })
}
