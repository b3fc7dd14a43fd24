import { z } from 'zod'
import { byIdSchema, idSchema, instantSchema, languageSchema } from '../common'
import type { Api } from '../endpoint'

export const knownDamageSchema = z.object({ id: idSchema, note: z.string(), createdAt: instantSchema }).meta({ id: 'KnownDamage' })
export type KnownDamage = z.infer<typeof knownDamageSchema>

/** The operator's own words, by language; empty until they have written them. */
export const helpSchema = z.object({ insurance: z.record(languageSchema, z.string()) })
export type Help = z.infer<typeof helpSchema>

export const helpApi = {
  texts: { method: 'get', path: '/help', summary: 'What the insurance covers', reply: helpSchema },
  knownDamage: {
    method: 'get',
    path: '/rentals/:id/known-damage',
    summary: 'The damage on record for the car of a rental',
    params: byIdSchema,
    reply: z.array(knownDamageSchema),
  },
} as const satisfies Api
