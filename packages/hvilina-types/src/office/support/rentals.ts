import { z } from 'zod'
import { byIdSchema, countSchema, idSchema, instantSchema, kopecksSchema, pageSchema, textSchema } from '../../common'
import { billSchema } from '../../driver/bill'
import { chargeSchema, chargeStatusSchema } from '../../driver/billing'
import { tariffKindSchema } from '../../driver/fleet'
import { problemOutcomeSchema, rentalSchema, verdictSchema } from '../../driver/rentals'
import type { Api } from '../../endpoint'
import { listQuerySchema } from '../lists'
import { reasonedSchema } from '../roles'
import { periodSchema } from '../staff'
import { officeCarApi } from '../upkeep'
import { renterFilterSchema, renterSchema } from './parties'
import { rentalStorySchema } from './story'

const rentalListRowSchema = rentalSchema.pick({ id: true, number: true, state: true, bookedAt: true, carId: true }).extend({
  driver: renterSchema,
  plate: z.string(),
  model: z.string(),
  tariffKind: tariffKindSchema,
  tripMin: countSchema,
  /** As it was billed, or as it stands now. */
  costTotal: kopecksSchema,
  credited: kopecksSchema,
  chargeStatus: chargeStatusSchema.nullable(),
})
export type RentalListRow = z.infer<typeof rentalListRowSchema>

const rentalQuerySchema = listQuerySchema(['bookedAt', 'costTotal']).extend({
  ...periodSchema.shape,
  ...renterFilterSchema.shape,
  /** `review` are the rentals whose problem report waits for an operator. */
  stage: z.enum(['booking', 'driving', 'parked', 'finished', 'cancelled', 'review']).optional(),
  plate: textSchema(20).optional(),
  userId: idSchema.optional(),
  carId: idSchema.optional(),
})
export type RentalQuery = z.infer<typeof rentalQuerySchema>

/** With no time, the trip ends now. */
const endingSchema = z.object({ at: instantSchema.nullish(), free: z.boolean().default(false) })
export type Ending = z.infer<typeof endingSchema>

const fineOrderSchema = reasonedSchema.extend({
  amount: kopecksSchema.min(1),
  /** How many fines the operator saw on the rental. If there are more by now, this one may be a repeat, and is refused. */
  seenFines: countSchema,
})
export type FineOrder = z.infer<typeof fineOrderSchema>

const problemDecisionSchema = reasonedSchema.extend({ outcome: problemOutcomeSchema.exclude(['review']) })
export type ProblemDecision = z.infer<typeof problemDecisionSchema>

const reading = { method: 'get', params: byIdSchema } as const
const action = { method: 'post', params: byIdSchema, body: reasonedSchema } as const

export const officeRentalApi = {
  list: { method: 'get', path: '/office/rentals', summary: 'Rentals', query: rentalQuerySchema, reply: pageSchema(rentalListRowSchema) },
  story: { ...reading, path: '/office/rentals/:id', summary: 'All that is on record about a rental', reply: rentalStorySchema },
  receipt: { ...reading, path: '/office/rentals/:id/receipt', summary: 'The receipt and the credit notes', download: 'application/pdf' },
  command: {
    ...action,
    path: '/office/rentals/:id/commands',
    summary: 'Lock or unlock a rented car',
    body: officeCarApi.command.body,
    reply: verdictSchema,
  },
  waiveArrival: { ...action, path: '/office/rentals/:id/arrival', summary: 'Let the driver go on without the check of their position' },
  cancel: { ...action, path: '/office/rentals/:id/cancel', summary: 'Cancel a booking for free' },
  previewEnd: {
    ...action,
    path: '/office/rentals/:id/end/preview',
    summary: 'The bill that ending the trip would give',
    body: endingSchema,
    reply: billSchema.pick({ lines: true, costTotal: true }),
  },
  end: {
    ...action,
    path: '/office/rentals/:id/end',
    summary: 'End a trip without the phone or the car',
    body: reasonedSchema.extend(endingSchema.shape),
  },
  decideProblem: {
    ...action,
    path: '/office/rentals/:id/problem',
    summary: 'Decide a problem report that is under review',
    body: problemDecisionSchema,
  },
  fine: {
    ...action,
    path: '/office/rentals/:id/fines',
    summary: 'Charge the driver for a fine',
    body: fineOrderSchema,
    reply: chargeSchema.pick({ chargeId: true, receiptNumber: true }),
  },
} as const satisfies Api
