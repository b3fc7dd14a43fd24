import { z } from 'zod'
import { textSchema } from '../common'

export const OFFICE_COOKIE = 'hvilina_office'

export const roleSchema = z.enum(['support', 'fleet', 'admin'])
export type Role = z.infer<typeof roleSchema>

/** Which roles hold each duty. Routes are guarded by duty, and the back office shows what the operator's duties allow. */
export const DUTIES = {
  /** Today, search, and reading cars, zones and tariffs. */
  overview: ['support', 'fleet', 'admin'],
  /** Applicants, drivers, their rentals and disputes, and corrections of a single trip. */
  drivers: ['support', 'admin'],
  /** Changing cars, damage, zones and map layers. */
  fleet: ['fleet', 'admin'],
  /** The books: all charges, refunds and debt, and their export. */
  books: ['admin'],
  /** Changing tariffs, Passes, places and promo codes. */
  pricing: ['admin'],
  /** Operators and the audit log. */
  staff: ['admin'],
} as const satisfies Record<string, readonly Role[]>

export type Duty = keyof typeof DUTIES

export const holdsDuty = (role: Role, duty: Duty): boolean => (DUTIES[duty] as readonly Role[]).includes(role)

/** Every staff action carries the reason that goes on record. */
export const reasonedSchema = z.object({ reason: textSchema(500).min(3) })
