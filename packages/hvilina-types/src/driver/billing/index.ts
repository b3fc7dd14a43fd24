import { z } from 'zod'
import { countSchema, idSchema, instantSchema, kopecksSchema } from '../../common'
import type { Api } from '../../endpoint'
import { carClassSchema } from '../fleet'

export const BILLING_ERRORS = {
  debt_open: 409,
  no_card: 409,
} as const

export const chargeStatusSchema = z.enum(['pending', 'paid', 'failed', 'debt'])
export type ChargeStatus = z.infer<typeof chargeStatusSchema>

/** How a closed rental was paid for. */
export const paymentSchema = z.object({
  chargeStatus: chargeStatusSchema,
  bonusUsed: kopecksSchema,
  /** What the card pays: the cost less the bonuses. */
  cash: kopecksSchema,
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
  receiptNumber: z.string().nullable(),
}).meta({ id: 'Payment' })
export type Payment = z.infer<typeof paymentSchema>

export const passSchema = z.object({
  id: idSchema,
  userId: idSchema,
  minutesTotal: countSchema,
  minutesLeft: countSchema,
  class: carClassSchema,
  validUntil: instantSchema,
  price: kopecksSchema,
  status: z.enum(['active', 'used', 'expired']),
}).meta({ id: 'Pass' })
export type Pass = z.infer<typeof passSchema>

export const passApi = {
  list: { method: 'get', path: '/passes', summary: 'The driver\'s Passes', reply: z.array(passSchema) },
} as const satisfies Api
