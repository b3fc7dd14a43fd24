import { z } from 'zod'
import { idSchema, instantSchema, pointSchema } from './common'

export type CarChannel = 'commands' | 'replies' | 'telemetry'

export const carTopic = (telematicsId: string, channel: CarChannel): string => `cars/${telematicsId}/${channel}`

export const commandNameSchema = z.enum(['unlock', 'lock', 'end'])
export type CommandName = z.infer<typeof commandNameSchema>

export const carCommandSchema = z.object({
  carId: idSchema,
  command: commandNameSchema,
  /** Null when staff command a car that nobody rents. */
  rentalId: idSchema.nullable(),
  requestId: z.uuid().toLowerCase(),
  expiresAt: instantSchema,
})
export type CarCommand = z.infer<typeof carCommandSchema>

const carConditionSchema = pointSchema.extend({
  fuelPct: z.number().min(0).max(100).overwrite(Math.round),
  doorsClosed: z.boolean(),
  ignitionOff: z.boolean(),
})
export type CarCondition = z.infer<typeof carConditionSchema>

export const carReplySchema = carConditionSchema.extend({ requestId: carCommandSchema.shape.requestId, ok: z.boolean() })
export type CarReply = z.infer<typeof carReplySchema>

export const telemetrySchema = carConditionSchema.extend({
  at: z.iso.datetime({ offset: true }),
  odometerKm: z.number().min(0).max(10_000_000).nullish(),
  locked: z.boolean(),
})
export type Telemetry = z.infer<typeof telemetrySchema>
