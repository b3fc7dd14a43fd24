import { z } from 'zod'
import { byIdSchema, idSchema, instantSchema, textSchema } from '../common'
import type { Api } from '../endpoint'
import { type Charge, chargeKindSchema, creditNoteSchema } from './billing'
import type { Rental } from './rentals'

export const DISPUTE_ERRORS = {
  dispute_open: 409,
} as const

export const DISPUTE_TEXT_LENGTH = 2000

/** What can be disputed: the trip's charge, and each fine. */
export const chargesOf = ({ payment }: Rental): Charge[] => (payment ? [payment, ...payment.fines] : [])

const newDisputeSchema = z.object({
  text: textSchema(DISPUTE_TEXT_LENGTH).min(1),
  /** One of the rental's fines. Left out, the dispute is about the trip. */
  chargeId: idSchema.nullish(),
})
export type NewDispute = z.infer<typeof newDisputeSchema>

export const disputeSchema = z.object({
  id: idSchema,
  rentalId: idSchema,
  about: chargeKindSchema,
  /** Null for a booking that cost nothing. */
  chargeId: idSchema.nullable(),
  text: z.string(),
  createdAt: instantSchema,
  answer: z.string().nullable(),
  resolvedAt: instantSchema.nullable(),
  creditNote: creditNoteSchema.nullable(),
}).meta({ id: 'Dispute' })
export type Dispute = z.infer<typeof disputeSchema>

export const disputeApi = {
  list: {
    method: 'get',
    path: '/rentals/:id/disputes',
    summary: 'The disputes of a rental with their answers, newest first',
    params: byIdSchema,
    reply: z.array(disputeSchema),
  },
  open: {
    method: 'post',
    path: '/rentals/:id/disputes',
    summary: 'Dispute a closed rental or one of its fines. Sent again, it answers with the same dispute',
    params: byIdSchema,
    body: newDisputeSchema,
    reply: disputeSchema,
  },
} as const satisfies Api
