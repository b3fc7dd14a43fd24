import { z } from 'zod'
import { byIdSchema, kopecksSchema, pageSchema, textSchema } from '../../common'
import { DISPUTE_TEXT_LENGTH, disputeSchema } from '../../driver/disputes'
import type { Api } from '../../endpoint'
import { listQuerySchema } from '../lists'
import { periodSchema, queueSizeSchema } from '../staff'
import { correctionOrderSchema, repricingSchema } from './corrections'
import { ofRentalSchema, renterFilterSchema } from './parties'

const disputeRowSchema = ofRentalSchema.extend({
  ...disputeSchema.pick({ id: true, about: true, text: true, createdAt: true, resolvedAt: true }).shape,
  billed: kopecksSchema,
  /** What the dispute's credit note gave back. */
  credited: kopecksSchema,
})
export type DisputeRow = z.infer<typeof disputeRowSchema>

const disputeQuerySchema = listQuerySchema(['createdAt'], 'asc').extend({
  ...periodSchema.shape,
  ...renterFilterSchema.shape,
  status: z.enum(['open', 'resolved']).default('open'),
})
export type DisputeQuery = z.infer<typeof disputeQuerySchema>

const resolutionSchema = correctionOrderSchema.pick({ seenTotal: true }).extend({
  answer: textSchema(DISPUTE_TEXT_LENGTH).min(3),
  repricing: z.discriminatedUnion('by', [z.object({ by: z.literal('none') }), ...repricingSchema.options]),
})
export type Resolution = z.infer<typeof resolutionSchema>

export const officeDisputeApi = {
  list: {
    method: 'get',
    path: '/office/disputes',
    summary: 'Open or resolved disputes',
    query: disputeQuerySchema,
    reply: pageSchema(disputeRowSchema),
  },
  count: { method: 'get', path: '/office/disputes/count', summary: 'How many disputes are open', reply: queueSizeSchema },
  resolve: {
    method: 'post',
    path: '/office/disputes/:id/resolution',
    summary: 'Answer a dispute, with or without a correction',
    params: byIdSchema,
    body: resolutionSchema,
  },
} as const satisfies Api
