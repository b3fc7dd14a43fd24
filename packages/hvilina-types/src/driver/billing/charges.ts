import { z } from 'zod'
import { countSchema, idSchema, instantSchema, kopecksSchema } from '../../common'
import type { Api } from '../../endpoint'
import { userSchema } from '../accounts'
import { cardFaceSchema } from './cards'

export const chargeStatusSchema = z.enum(['pending', 'paid', 'failed', 'debt'])
export type ChargeStatus = z.infer<typeof chargeStatusSchema>

export const chargeKindSchema = z.enum(['trip', 'fine'])
export type ChargeKind = z.infer<typeof chargeKindSchema>

export const movementKindSchema = z.enum(['billed', 'credited', 'bonus_spent', 'bonus_returned', 'captured', 'refunded', 'written_off'])
export type MovementKind = z.infer<typeof movementKindSchema>

/** What a correction gives back: `amount = toBonus + toCard + offDebt`. */
export const creditSchema = z.object({
  amount: kopecksSchema,
  toBonus: kopecksSchema,
  toCard: kopecksSchema,
  /** Cash that was never paid, and is no longer due. */
  offDebt: kopecksSchema,
  passMinutes: countSchema,
})
export type Credit = z.infer<typeof creditSchema>

export const creditNoteSchema = creditSchema.extend({
  number: z.string(),
  /** Null once the driver has deleted their account. */
  reason: z.string().nullable(),
  issuedAt: instantSchema,
}).meta({ id: 'CreditNote' })
export type CreditNote = z.infer<typeof creditNoteSchema>

/** A trip's cost or a fine. `amount`, `bonusUsed` and `cash` stay as they were billed; the credit notes say what came off since. */
export const chargeSchema = z.object({
  chargeId: idSchema,
  chargeStatus: chargeStatusSchema,
  amount: kopecksSchema,
  bonusUsed: kopecksSchema,
  /** What the card pays: the amount less the bonuses. */
  cash: kopecksSchema,
  /** The amount less the credit notes. */
  total: kopecksSchema,
  owed: kopecksSchema,
  /** A debt that was forgiven counts as paid. */
  writtenOff: kopecksSchema,
  /** The card that paid. */
  card: cardFaceSchema.pick({ brand: true, last4: true }).nullable(),
  receiptNumber: z.string(),
  /** What a fine is for. */
  reason: z.string().nullable(),
  issuedAt: instantSchema,
  creditNotes: z.array(creditNoteSchema),
}).meta({ id: 'Charge' })
export type Charge = z.infer<typeof chargeSchema>

/** How a closed rental was paid for. */
export const paymentSchema = chargeSchema.extend({
  /** The loyalty credit that the trip has earned. */
  loyaltyBonus: kopecksSchema,
  fines: z.array(chargeSchema),
}).meta({ id: 'Payment' })
export type Payment = z.infer<typeof paymentSchema>

export const debtApi = {
  pay: { method: 'post', path: '/debt/payment', summary: 'Try every card again; what stays unpaid shows as `debt`', reply: userSchema },
} as const satisfies Api
