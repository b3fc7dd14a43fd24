import { z } from 'zod'
import { idSchema, instantSchema } from '../common'
import type { Api } from '../endpoint'

export const noticeKindSchema = z.enum([
  'approved',
  'rejected',
  'blocked',
  'unblocked',
  'new_sign_in',
  'free_wait_ending',
  'auto_cancel_soon',
  'booking_cancelled',
  'parked_long',
  'zone_warning',
  'car_back',
  'closed_by_staff',
  'debt_open',
  'bonus_credited',
  'corrected',
  'extra_charge',
  'dispute_answered',
  'radar_match',
])
export type NoticeKind = z.infer<typeof noticeKindSchema>

export const noticeSchema = z.object({
  id: idSchema,
  kind: noticeKindSchema,
  title: z.string(),
  body: z.string(),
  /** What a tap on the notice opens. */
  rentalId: idSchema.nullable(),
  carId: idSchema.nullable(),
  createdAt: instantSchema,
}).meta({ id: 'Notice' })
export type Notice = z.infer<typeof noticeSchema>

export const noticeApi = {
  poll: {
    method: 'get',
    path: '/notifications',
    summary: 'The notices after the last one seen, oldest first',
    query: z.object({ since: z.string().regex(/^\d{1,15}$/).optional() }),
    reply: z.array(noticeSchema),
  },
} as const satisfies Api
