import { z } from 'zod'
import { idSchema } from '../../common'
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

export const officeSessionApi = {
  me: { method: 'get', path: '/office/me', summary: 'The signed-in operator', reply: operatorSchema },
  signOut: { method: 'post', path: '/office/sign-out', summary: 'End the operator\'s session' },
} as const satisfies Api
