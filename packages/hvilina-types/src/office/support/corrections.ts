import { z } from 'zod'
import { byIdSchema, instantSchema, kopecksSchema } from '../../common'
import { creditNoteSchema, creditSchema } from '../../driver/billing'
import type { Api } from '../../endpoint'
import { reasonedSchema } from '../roles'

/** What a charge should have been: the trip's bill had it ended earlier, a sum, or nothing at all, Pass minutes included. */
export const repricingSchema = z.discriminatedUnion('by', [
  z.object({ by: z.literal('time'), endedAt: instantSchema }),
  z.object({ by: z.literal('amount'), newTotal: kopecksSchema }),
  z.object({ by: z.literal('all') }),
])
export type Repricing = z.infer<typeof repricingSchema>

export const correctionOrderSchema = reasonedSchema.extend({
  repricing: repricingSchema,
  /** The charge's total as the operator saw it. If it has changed since, the correction is refused. */
  seenTotal: kopecksSchema,
})
export type CorrectionOrder = z.infer<typeof correctionOrderSchema>

export const correctionApi = {
  preview: {
    method: 'post',
    path: '/office/charges/:id/corrections/preview',
    summary: 'What a correction would give back',
    params: byIdSchema,
    body: repricingSchema,
    reply: creditSchema.extend({ newTotal: kopecksSchema }),
  },
  correct: {
    method: 'post',
    path: '/office/charges/:id/corrections',
    summary: 'Lower the cost of a trip or a fine with a credit note',
    params: byIdSchema,
    body: correctionOrderSchema,
    reply: creditNoteSchema,
  },
} as const satisfies Api
