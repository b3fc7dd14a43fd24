import { z } from 'zod'
import { byIdSchema, instantSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'
import { reasonedSchema, roleSchema } from '../roles'
import { emailSchema, operatorSchema } from './session'

export const INVITATION_HOURS = 48

const staffMemberSchema = operatorSchema.extend({ status: z.enum(['invited', 'active', 'disabled']), signedInAt: instantSchema.nullable() })
export type StaffMember = z.infer<typeof staffMemberSchema>

export const inviteeSchema = z.object({ name: textSchema(100).min(2), email: emailSchema })
export type Invitee = z.infer<typeof inviteeSchema>

/** The path of a link that works once. It is not kept, so it can't be shown again. */
const invitationLinkSchema = z.object({ path: z.string() })

export const operatorApi = {
  list: { method: 'get', path: '/office/operators', summary: 'All the staff', reply: z.array(staffMemberSchema) },
  invite: {
    method: 'post',
    path: '/office/operators',
    summary: 'Invite an operator',
    body: reasonedSchema.extend({ ...inviteeSchema.shape, role: roleSchema }),
    reply: invitationLinkSchema,
  },
  setRole: {
    method: 'put',
    path: '/office/operators/:id/role',
    summary: 'Change an operator\'s role',
    params: byIdSchema,
    body: reasonedSchema.extend({ role: roleSchema }),
  },
  setDisabled: {
    method: 'put',
    path: '/office/operators/:id/disabled',
    summary: 'Shut an operator out, or let them back in',
    params: byIdSchema,
    body: reasonedSchema.extend({ disabled: z.boolean() }),
  },
  reset: {
    method: 'post',
    path: '/office/operators/:id/reset',
    summary: 'Void an operator\'s password, authenticator and sessions, and invite them anew',
    params: byIdSchema,
    body: reasonedSchema,
    reply: invitationLinkSchema,
  },
} as const satisfies Api
