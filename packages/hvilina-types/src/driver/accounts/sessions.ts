import { z } from 'zod'
import { idSchema, instantSchema } from '../../common'
import type { Api } from '../../endpoint'

const sessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  /** It is the one that asks. */
  current: z.boolean(),
  createdAt: instantSchema,
}).meta({ id: 'Session' })
export type Session = z.infer<typeof sessionSchema>

export const sessionApi = {
  list: { method: 'get', path: '/me/sessions', summary: 'The phones that are signed in, newest first', reply: z.array(sessionSchema) },
  endOthers: { method: 'delete', path: '/me/sessions', summary: 'End every session but this one' },
} as const satisfies Api
