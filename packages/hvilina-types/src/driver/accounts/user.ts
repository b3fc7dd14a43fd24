import { z } from 'zod'
import { idSchema, instantSchema, kopecksSchema, languageSchema, plainDateSchema } from '../../common'

export const userStatusSchema = z.enum(['guest', 'pending', 'approved', 'rejected', 'blocked'])
export type UserStatus = z.infer<typeof userStatusSchema>

/** What may interrupt the driver. The inbox holds every notice, whatever is set here. */
export const notificationSettingsSchema = z.object({ reminders: z.boolean(), bonuses: z.boolean(), sms: z.boolean() })
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  phone: z.string(),
  fullName: z.string().nullable(),
  birthDate: plainDateSchema.nullable(),
  licenceNumber: z.string().nullable(),
  licenceIssued: plainDateSchema.nullable(),
  status: userStatusSchema,
  rejectReason: z.string().nullable(),
  bonusBalance: kopecksSchema,
  debt: kopecksSchema,
  hasCard: z.boolean(),
  language: languageSchema,
  notifications: notificationSettingsSchema,
  createdAt: instantSchema,
}).meta({ id: 'User' })
export type User = z.infer<typeof userSchema>
