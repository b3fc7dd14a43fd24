import { z } from 'zod'
import { idSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'
import { roleSchema } from '../roles'

/** Where the back office's pages live, apart from every path of the API. */
export const OFFICE_BASE = '/admin/'

/** Every request that changes something carries it. A page of another origin can't add a header to a request with our cookie. */
export const CSRF_HEADER = 'X-Hvilina-Office'

/** Marks a poll that runs while nobody is at the desk, so that it does not keep the session alive. */
export const UNATTENDED_HEADER = 'X-Unattended'

export const operatorSchema = z.object({ id: idSchema, name: z.string(), email: z.string(), role: roleSchema }).meta({ id: 'Operator' })
export type Operator = z.infer<typeof operatorSchema>

export const emailSchema = z.string().trim().toLowerCase().max(200).check(z.email())

export const PASSWORD_MIN_LENGTH = 12
const passwordSchema = z.string().min(1).max(200)

// Authenticator apps show a code as "123 456".
const codeSchema = textSchema(20).overwrite((code) => code.replace(/\D/g, '')).length(6)

const invitationSchema = z.object({ token: textSchema(100) })

export const officeSessionApi = {
  signIn: {
    method: 'post',
    path: '/office/auth/sign-in',
    summary: 'Trade a password and an authenticator\'s code for a session cookie',
    body: z.object({ email: emailSchema, password: passwordSchema, code: codeSchema }),
    reply: operatorSchema,
  },
  invitation: {
    method: 'post',
    path: '/office/auth/invitation',
    summary: 'Whom an invitation is for, and what their authenticator app must be given',
    body: invitationSchema,
    reply: z.object({ operator: operatorSchema, totpUri: z.string(), totpSecret: z.string() }),
  },
  join: {
    method: 'post',
    path: '/office/auth/join',
    summary: 'Accept an invitation: choose a password, prove the authenticator, and get a session cookie',
    body: invitationSchema.extend({ password: passwordSchema.min(PASSWORD_MIN_LENGTH), code: codeSchema }),
    reply: operatorSchema,
  },
  me: { method: 'get', path: '/office/me', summary: 'The signed-in operator', reply: operatorSchema },
  signOut: { method: 'post', path: '/office/sign-out', summary: 'End the operator\'s session' },
} as const satisfies Api
