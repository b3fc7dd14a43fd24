import { z } from 'zod'
import { byIdSchema, countSchema, idSchema, instantSchema, plainDateSchema } from '../../common'
import { problemKindSchema, problemOutcomeSchema } from '../../driver/rentals'
import type { Api } from '../../endpoint'
import { reasonedSchema } from '../roles'
import { queueSizeSchema } from '../staff/shared'

/** Days and hours are those of the country's time zone. Money is kopecks. */
const todaySchema = z.object({
  /** Since midnight, and over the same hours of the same weekday a week ago. */
  revenue: z.object({ today: z.int(), weekAgo: z.int() }),
  trips: z.object({ count: countSchema, averageMin: countSchema }),
  fleet: z.object({ inUse: countSchema, total: countSchema }),
  debt: z.object({ amount: countSchema, drivers: countSchema }),
  /** Trips that ended in each hour, from midnight to this one, and in all 24 of a week ago. */
  tripsByHour: z.object({ today: z.array(countSchema), weekAgo: z.array(countSchema) }),
  revenueByDay: z.array(z.object({ date: plainDateSchema, revenue: z.int() })),
}).meta({ id: 'Today' })
export type Today = z.infer<typeof todaySchema>

/** The most urgent first. */
export const ATTENTION_KINDS = [
  'moving_unrented', 'end_unanswered', 'unlocked', 'abroad', 'problem', 'silent', 'low_fuel', 'outside_zone', 'long_trip',
  'charge_unknown', 'damage',
] as const
export type AttentionKind = typeof ATTENTION_KINDS[number]

const attentionItemSchema = z.object({
  kind: z.enum(ATTENTION_KINDS),
  /** Only a stored alert has one, and can be closed. The other items go when their cause does. */
  alertId: idSchema.nullable(),
  carId: idSchema,
  plate: z.string(),
  fuelPct: countSchema,
  rentalId: idSchema.nullable(),
  problem: z.object({ kind: problemKindSchema, outcome: problemOutcomeSchema, note: z.string().nullable() }).nullable(),
  /** Null where it is not known when the cause began. */
  since: instantSchema.nullable(),
})
export type AttentionItem = z.infer<typeof attentionItemSchema>

const attentionSchema = z.object({ items: z.array(attentionItemSchema), total: countSchema, serverTime: instantSchema })
export type Attention = z.infer<typeof attentionSchema>

export const todayApi = {
  figures: { method: 'get', path: '/office/today', summary: 'The figures of the day', reply: todaySchema },
  attention: {
    method: 'get',
    path: '/office/attention',
    summary: 'The hundred most urgent things that need attention, in the fleet or on one car',
    query: z.object({ carId: idSchema.optional() }),
    reply: attentionSchema,
  },
  attentionCount: { method: 'get', path: '/office/attention/count', summary: 'How much needs attention', reply: queueSizeSchema },
  closeAlert: { method: 'post', path: '/office/alerts/:id/closure', summary: 'Close an alert', params: byIdSchema, body: reasonedSchema },
} as const satisfies Api
