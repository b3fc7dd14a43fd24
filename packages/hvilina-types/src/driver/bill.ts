import { z } from 'zod'
import { countSchema, instantSchema, kopecksSchema } from '../common'
import { ratesSchema } from './fleet'

export const fixPriceSchema = z.object({ price: kopecksSchema, quotedMin: countSchema })
export type FixPrice = z.infer<typeof fixPriceSchema>

/** The prices that were copied onto a rental at booking. */
export const termsSchema = ratesSchema.extend({ fix: fixPriceSchema.nullable() }).meta({ id: 'Terms' })
export type Terms = z.infer<typeof termsSchema>

export const meterEventSchema = z.object({
  kind: z.enum([
    'booked',
    /** The first "I'm at the car". */
    'arrived',
    /** An unlock that the car confirmed or left unanswered was asked for: waiting is not billed past it. */
    'unlock_asked',
    'driving',
    'parked',
    'insured',
    /** The meter stops here, even where other events carry a later time. */
    'closed',
    /** A Fix trip ended away from its pin. */
    'off_pin',
    /** When a rental whose meter stopped earlier was really closed: the time between is waived. */
    'backdated',
    /** The whole rental costs nothing. */
    'made_free',
  ]),
  at: instantSchema,
}).meta({ id: 'MeterEvent' })
export type MeterEvent = z.infer<typeof meterEventSchema>

/** All that a price is worked out from. */
export interface Meter {
  terms: Terms
  events: MeterEvent[]
  /** Pass minutes that this rental may draw on. */
  passMinutes: number
}

/** `amount = quantity × rate`. The quantity is minutes, except for `day` (days) and `fix` (one trip). */
export const billLineSchema = z.object({
  kind: z.enum(['day', 'fix', 'fix_overrun', 'pass', 'drive', 'park', 'insurance', 'wait_free', 'wait_paid', 'waived']),
  quantity: countSchema,
  rate: kopecksSchema,
  amount: kopecksSchema,
}).meta({ id: 'BillLine' })
export type BillLine = z.infer<typeof billLineSchema>

export const billSchema = z.object({
  driveMin: countSchema,
  parkMin: countSchema,
  waitPaidMin: countSchema,
  passMinUsed: countSchema,
  lines: z.array(billLineSchema),
  /** Before bonuses. */
  costTotal: kopecksSchema,
})
export type Bill = z.infer<typeof billSchema>
