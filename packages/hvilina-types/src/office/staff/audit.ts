import { z } from 'zod'
import { countSchema, idSchema, instantSchema, pageSchema } from '../../common'
import { carClassSchema, tariffKindSchema } from '../../driver/fleet'
import type { Api } from '../../endpoint'
import { listQuerySchema } from '../lists'
import { roleSchema } from '../roles'
import { periodSchema } from './shared'

export const AUDIT_ACTIONS = [
  'applicant.approve', 'applicant.reject',
  'driver.block', 'driver.unblock', 'driver.credit', 'driver.write_off', 'driver.change_phone',
  'rental.unlock', 'rental.lock', 'rental.waive_arrival', 'rental.cancel', 'rental.end', 'rental.correct', 'rental.fine',
  'rental.accept_problem', 'rental.decline_problem', 'dispute.resolve',
  'car.add', 'car.edit', 'car.import', 'car.retire', 'car.hold', 'car.release', 'car.unlock', 'car.lock',
  'damage.add', 'damage.repair', 'damage.dismiss', 'alert.close',
  'zone.add', 'zone.edit', 'zone.delete', 'zone.import', 'map.edit',
  'payments.export',
  'tariff.set', 'tariff.withdraw', 'place.add', 'place.edit', 'place.delete', 'promo.add', 'promo.edit', 'insurance.edit',
  'operator.invite', 'operator.change_role', 'operator.disable', 'operator.enable', 'operator.reset',
] as const
export type AuditAction = typeof AUDIT_ACTIONS[number]

/** What an action was done to, where that has a page of its own. */
export const auditSubjectSchema = z.object({ kind: z.enum(['driver', 'rental', 'car', 'operator']), id: idSchema })
export type AuditSubject = z.infer<typeof auditSubjectSchema>

/** These outlive an account, so they hold nothing about a person. */
export const auditDetailsSchema = z.object({
  /** Kopecks. */
  amount: z.int(),
  time: instantSchema,
  count: countSchema,
  /** Of a thing: a zone, a place, a promo code. */
  name: z.string(),
  role: roleSchema,
  carClass: carClassSchema,
  tariffKind: tariffKindSchema,
}).partial()
export type AuditDetails = z.infer<typeof auditDetailsSchema>

const auditEntrySchema = z.object({
  id: z.int(),
  at: instantSchema,
  /** Null for what was done from the server's command line. */
  operatorName: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  /** Its label is a name, a plate or a rental's number. */
  subject: auditSubjectSchema.extend({ label: z.string() }).nullable(),
  /** Null once the driver whom it was about has deleted their account. */
  reason: z.string().nullable(),
  details: auditDetailsSchema,
})
export type AuditEntry = z.infer<typeof auditEntrySchema>

const auditQuerySchema = listQuerySchema(['at']).extend({
  ...periodSchema.shape,
  operatorId: idSchema.optional(),
  subjectId: idSchema.optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
})
export type AuditQuery = z.infer<typeof auditQuerySchema>

export const auditApi = {
  list: { method: 'get', path: '/office/audit', summary: 'Who did what, and why', query: auditQuerySchema, reply: pageSchema(auditEntrySchema) },
} as const satisfies Api
