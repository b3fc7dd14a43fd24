import { z } from 'zod'
import { byIdSchema, idSchema, instantSchema, kopecksSchema, languageSchema, plainDateSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'

export const ACCOUNT_ERRORS = {
  user_blocked: 403,
} as const

export const userStatusSchema = z.enum(['guest', 'pending', 'approved', 'rejected', 'blocked'])
export type UserStatus = z.infer<typeof userStatusSchema>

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
  createdAt: instantSchema,
}).meta({ id: 'User' })
export type User = z.infer<typeof userSchema>

const phoneInputSchema = z.object({ phone: textSchema(40).min(1) })

export const accountApi = {
  requestCode: { method: 'post', path: '/auth/otp/request', summary: 'Text a sign-in code', body: phoneInputSchema },
  verifyCode: {
    method: 'post',
    path: '/auth/otp/verify',
    summary: 'Trade a sign-in code for a session',
    body: phoneInputSchema.extend({ code: textSchema(20).min(1) }),
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: { method: 'post', path: '/auth/sign-out', summary: 'End this session' },
  me: { method: 'get', path: '/me', summary: 'The signed-in user', reply: userSchema },
} as const satisfies Api

export const photoApi = {
  upload: { method: 'post', path: '/photos', summary: 'Store one private photo', uploadBytes: 10 * 1024 * 1024, reply: byIdSchema },
  download: { method: 'get', path: '/photos/:id', summary: 'A photo, to its owner', params: byIdSchema, download: 'image/jpeg' },
} as const satisfies Api
