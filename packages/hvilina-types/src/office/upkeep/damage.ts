import { z } from 'zod'
import { byIdSchema, countSchema, idSchema, instantSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'
import { reasonedSchema } from '../roles'

/** A driver's report waits as `reported` until staff make it `known` or `dismissed`. Drivers see only `known` damage. */
const damageStatusSchema = z.enum(['reported', 'known', 'repaired', 'dismissed'])
export type DamageStatus = z.infer<typeof damageStatusSchema>

const damageSourceSchema = z.enum(['inspection', 'problem', 'staff'])
export type DamageSource = z.infer<typeof damageSourceSchema>

const damageSchema = z.object({
  id: idSchema,
  status: damageStatusSchema,
  source: damageSourceSchema,
  /** Staff's own words, which drivers read. Null until it is accepted. */
  note: z.string().nullable(),
  /** The words of the driver who reported it, which only staff read. */
  driverNote: z.string().nullable(),
  photoId: idSchema.nullable(),
  rental: z.object({ id: idSchema, number: countSchema }).nullable(),
  createdAt: instantSchema,
  changedAt: instantSchema,
}).meta({ id: 'Damage' })
export type Damage = z.infer<typeof damageSchema>

/** The note is also the reason that goes on record. */
export const damageNoteSchema = z.object({ note: textSchema(200).min(3) })

const action = { method: 'post', params: byIdSchema } as const

export const damageApi = {
  list: { method: 'get', path: '/office/cars/:id/damage', summary: 'A car\'s damage', params: byIdSchema, reply: z.array(damageSchema) },
  record: { ...action, path: '/office/cars/:id/damage', summary: 'Record damage that staff found', body: damageNoteSchema },
  accept: { ...action, path: '/office/damage/:id/acceptance', summary: 'Make a driver\'s report known damage', body: damageNoteSchema },
  dismiss: { ...action, path: '/office/damage/:id/dismissal', summary: 'Dismiss a report, or a wrong entry', body: reasonedSchema },
  repair: { ...action, path: '/office/damage/:id/repair', summary: 'Mark known damage as repaired', body: reasonedSchema },
} as const satisfies Api
