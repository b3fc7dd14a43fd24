import { z } from 'zod'
import { carReplySchema, commandNameSchema } from '../../carProtocol'
import { countSchema, idSchema, instantSchema, pointSchema } from '../../common'
import { meterEventSchema } from '../../driver/bill'
import { chargeSchema, movementKindSchema } from '../../driver/billing'
import { disputeSchema } from '../../driver/disputes'
import { inspectionSchema, problemOutcomeSchema, problemSchema, refusalSchema, rentalSchema } from '../../driver/rentals'
import { AUDIT_ACTIONS, auditDetailsSchema } from '../staff'
import { renterSchema } from './parties'

const momentSchema = z.object({ at: instantSchema })

const storyEntrySchema = z.discriminatedUnion('kind', [
  momentSchema.extend({
    kind: z.literal('step'),
    /** `last_moved` is the newest point of the track. An unlock that was asked for shows as its command. */
    step: z.enum([
      ...meterEventSchema.shape.kind.exclude(['unlock_asked']).options, 'inspected', 'problem', 'fuel_card', 'last_moved', 'disputed',
    ]),
  }),
  momentSchema.extend({
    kind: z.literal('command'),
    command: commandNameSchema,
    byStaff: z.boolean(),
    status: z.enum(['sent', 'confirmed', 'refused', 'unanswered']),
    refusal: refusalSchema.nullable(),
    reply: carReplySchema.nullable(),
    answeredBy: z.enum(['reply', 'telemetry']).nullable(),
    answeredAt: instantSchema.nullable(),
  }),
  momentSchema.extend({
    kind: z.literal('staff'),
    action: z.enum(AUDIT_ACTIONS),
    operator: z.string().nullable(),
    reason: z.string().nullable(),
    details: auditDetailsSchema,
  }),
  momentSchema.extend({
    kind: z.literal('payment'),
    /** The two pending steps are requests that the provider has yet to answer. */
    step: z.enum([...movementKindSchema.options, 'declined', 'charge_pending', 'refund_pending']),
    amount: z.int(),
    card: chargeSchema.shape.card,
  }),
])
export type StoryEntry<Kind = unknown> = Extract<z.infer<typeof storyEntrySchema>, { kind: Kind }>

const storedInspectionSchema = inspectionSchema.extend({ rentalId: idSchema, rentalNumber: countSchema, createdAt: instantSchema })
export type StoredInspection = z.infer<typeof storedInspectionSchema>

/** All that is on record about one rental. */
export const rentalStorySchema = z.object({
  rental: rentalSchema,
  driver: renterSchema,
  timeline: z.array(storyEntrySchema),
  track: z.array(pointSchema),
  inspection: storedInspectionSchema.nullable(),
  /** The car's last inspection before this rental. */
  previousInspection: storedInspectionSchema.nullable(),
  problem: problemSchema.extend({ outcome: problemOutcomeSchema, at: instantSchema }).nullable(),
  disputes: z.array(disputeSchema),
})
export type RentalStory = z.infer<typeof rentalStorySchema>
