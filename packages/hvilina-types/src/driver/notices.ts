import { z } from 'zod'
import { idSchema, instantSchema, pageQuerySchema, pageSchema } from '../common'
import type { Api } from '../endpoint'

const noticeKindSchema = z.enum([
  'approved',
  'rejected',
  'blocked',
  'unblocked',
  'new_sign_in',
  'phone_changed',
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

/** A later notice has a greater number. */
const noticeIdSchema = z.string().regex(/^\d{1,15}$/)

export const noticeSchema = z.object({
  id: noticeIdSchema,
  kind: noticeKindSchema,
  title: z.string(),
  body: z.string(),
  /** What a tap on the notice opens. */
  rentalId: idSchema.nullable(),
  carId: idSchema.nullable(),
  read: z.boolean(),
  createdAt: instantSchema,
}).meta({ id: 'Notice' })
export type Notice = z.infer<typeof noticeSchema>

export const noticeApi = {
  poll: {
    method: 'get',
    path: '/notifications',
    summary: 'The notices after the last one seen, oldest first',
    query: z.object({ since: noticeIdSchema.optional() }),
    reply: z.array(noticeSchema),
  },
  inbox: {
    method: 'get',
    path: '/notifications/inbox',
    summary: 'Every notice, newest first',
    query: pageQuerySchema,
    reply: pageSchema(noticeSchema),
  },
  markRead: {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark a notice and all before it as read',
    body: z.object({ upTo: noticeIdSchema }),
  },
} as const satisfies Api
