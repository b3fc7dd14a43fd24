import { z } from 'zod'
import { instantSchema, pointSchema } from '../common'
import type { Api } from '../endpoint'
import { carClassSchema } from './fleet'

const radarRequestSchema = pointSchema.extend({ class: carClassSchema })
export type RadarRequest = z.infer<typeof radarRequestSchema>

const radarSchema = radarRequestSchema.extend({ expiresAt: instantSchema }).meta({ id: 'Radar' })
export type Radar = z.infer<typeof radarSchema>

export const radarApi = {
  read: { method: 'get', path: '/radar', summary: 'The running radar, if there is one', reply: z.object({ radar: radarSchema.nullable() }) },
  start: {
    method: 'put',
    path: '/radar',
    summary: 'Ask for one notice when a car of a class is free near a point, in place of any running radar',
    body: radarRequestSchema,
    reply: radarSchema,
  },
  stop: { method: 'delete', path: '/radar', summary: 'Stop the radar' },
} as const satisfies Api
