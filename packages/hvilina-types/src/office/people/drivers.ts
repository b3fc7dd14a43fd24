import { z } from 'zod'
import { byIdSchema, countSchema, idSchema, instantSchema, pageQuerySchema, pageSchema, textSchema } from '../../common'
import { phoneInputSchema, photoApi, userSchema, userStatusSchema } from '../../driver/accounts'
import { bonusesSchema, cardSchema, passSchema } from '../../driver/billing'
import type { Api } from '../../endpoint'
import { listQuerySchema } from '../lists'
import { reasonedSchema } from '../roles'

const driverRowSchema = userSchema
  .pick({ id: true, fullName: true, phone: true, status: true, debt: true, bonusBalance: true, createdAt: true })
export type DriverRow = z.infer<typeof driverRowSchema>

const driverQuerySchema = listQuerySchema(['createdAt', 'fullName']).extend({
  search: textSchema(100).optional(),
  status: userStatusSchema.optional(),
  debt: z.enum(['open']).optional(),
})
export type DriverQuery = z.infer<typeof driverQuerySchema>

/** Where else a driver's licence has been seen. */
const licenceHistorySchema = z.object({
  accounts: z.array(userSchema.pick({ id: true, fullName: true, status: true })),
  deletedAccount: z.boolean(),
  blocked: z.boolean(),
})
export type LicenceHistory = z.infer<typeof licenceHistorySchema>

const reviewedApplicationSchema = z.object({
  revision: countSchema,
  appliedAt: instantSchema.nullable(),
  ageYears: z.int(),
  experienceMonths: z.int(),
  photoIds: z.object({ licence: idSchema, selfie: idSchema }).partial(),
  licenceHistory: licenceHistorySchema,
})
export type ReviewedApplication = z.infer<typeof reviewedApplicationSchema>

const driverFileSchema = userSchema.extend({
  application: reviewedApplicationSchema.nullable(),
  firstApprovedAt: instantSchema.nullable(),
  /** The operator's block that holds now. One that came with a blocked licence has none. */
  block: z.object({ at: instantSchema, operator: z.string(), reason: z.string().nullable() }).nullable(),
  tripCount: countSchema,
  cards: z.array(cardSchema),
  passes: z.array(passSchema),
})
export type DriverFile = z.infer<typeof driverFileSchema>

/** The ceiling catches an amount that was typed in kopecks. */
const goodwillSchema = reasonedSchema.extend({ amount: z.int().min(1).max(20_000), requestId: z.uuid() })
export type Goodwill = z.infer<typeof goodwillSchema>

const phoneChangeSchema = reasonedSchema.extend(phoneInputSchema.shape)
export type PhoneChange = z.infer<typeof phoneChangeSchema>

const action = { method: 'post', params: byIdSchema, body: reasonedSchema } as const

export const driverApi = {
  list: { method: 'get', path: '/office/drivers', summary: 'Every account', query: driverQuerySchema, reply: pageSchema(driverRowSchema) },
  file: { method: 'get', path: '/office/drivers/:id', summary: 'What is known of a driver', params: byIdSchema, reply: driverFileSchema },
  bonuses: {
    method: 'get',
    path: '/office/drivers/:id/bonuses',
    summary: 'A driver\'s bonus history',
    params: byIdSchema,
    query: pageQuerySchema,
    reply: bonusesSchema,
  },
  credit: { ...action, path: '/office/drivers/:id/bonuses', summary: 'Give a goodwill credit', body: goodwillSchema },
  writeOff: { ...action, path: '/office/drivers/:id/write-off', summary: 'Write off all of a driver\'s debt' },
  block: { ...action, path: '/office/drivers/:id/block', summary: 'Block a driver, and cancel their booking free' },
  unblock: { ...action, path: '/office/drivers/:id/unblock', summary: 'Lift a block' },
  changePhone: { ...action, path: '/office/drivers/:id/phone', summary: 'Move an account to another number', body: phoneChangeSchema },
} as const satisfies Api

export const officePhotoApi = {
  download: { ...photoApi.download, path: '/office/photos/:id', summary: 'A photo of a car; a document, with the duty for drivers' },
} as const satisfies Api
