import { z } from 'zod'
import { idSchema, languageSchema, plainDateSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'
import { notificationSettingsSchema, userSchema } from './user'

export const phoneInputSchema = z.object({ phone: textSchema(40).min(1) })

const personalDetailsSchema = z.object({
  fullName: textSchema(120),
  birthDate: plainDateSchema,
  licenceNumber: textSchema(40),
  licenceIssued: plainDateSchema,
})
export type PersonalDetails = z.infer<typeof personalDetailsSchema>

export const applicationSchema = personalDetailsSchema.extend({ licencePhotoId: idSchema, selfiePhotoId: idSchema })
export type Application = z.infer<typeof applicationSchema>

const preferencesSchema = z.strictObject({ language: languageSchema, notifications: notificationSettingsSchema.partial() }).partial()
export type Preferences = z.infer<typeof preferencesSchema>

export const accountApi = {
  requestCode: { method: 'post', path: '/auth/otp/request', summary: 'Text a sign-in code', body: phoneInputSchema },
  verifyCode: {
    method: 'post',
    path: '/auth/otp/verify',
    summary: 'Trade a sign-in code for a session',
    body: phoneInputSchema.extend({ code: textSchema(20).min(1), deviceName: textSchema(200).nullish() }),
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: { method: 'post', path: '/auth/sign-out', summary: 'End this session' },
  me: { method: 'get', path: '/me', summary: 'The signed-in user', reply: userSchema },
  setPreferences: {
    method: 'patch',
    path: '/me',
    summary: 'Change the language or the notification settings',
    body: preferencesSchema,
    reply: userSchema,
  },
  apply: {
    method: 'post',
    path: '/me/application',
    summary: 'Send personal details for approval, for the first time or after a change',
    body: applicationSchema,
    reply: userSchema,
  },
  remove: { method: 'delete', path: '/me', summary: 'Delete the account and its personal data' },
} as const satisfies Api
