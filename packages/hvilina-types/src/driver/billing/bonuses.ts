import { z } from 'zod'
import { countSchema, idSchema, instantSchema, kopecksSchema, pageQuerySchema, pageSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'

/** `correction` returns what a credit note frees; `forfeit` empties the balance of an account that is deleted. */
const bonusReasonSchema = z.enum(['welcome', 'promo', 'loyalty', 'spend', 'refuel', 'goodwill', 'correction', 'forfeit'])
export type BonusReason = z.infer<typeof bonusReasonSchema>

const bonusEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  amount: z.int(),
  reason: bonusReasonSchema,
  createdAt: instantSchema,
}).meta({ id: 'BonusEntry' })
export type BonusEntry = z.infer<typeof bonusEntrySchema>

export const bonusesSchema = pageSchema(bonusEntrySchema).extend({
  balance: kopecksSchema,
  /** Recent trips that count towards the loyalty credit, up to the number that earns it. */
  loyaltyTrips: countSchema,
})
export type Bonuses = z.infer<typeof bonusesSchema>

export const PROMO_MAX_LENGTH = 64

export const bonusApi = {
  list: { method: 'get', path: '/bonuses', summary: 'The balance and its history', query: pageQuerySchema, reply: bonusesSchema },
  redeem: {
    method: 'post',
    path: '/bonuses/promo',
    summary: 'Redeem a promo code',
    body: z.object({ code: textSchema(PROMO_MAX_LENGTH).min(1) }),
    reply: bonusesSchema.extend({ credited: kopecksSchema }),
  },
} as const satisfies Api
