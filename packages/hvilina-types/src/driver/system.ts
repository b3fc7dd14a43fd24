import { z } from 'zod'
import { pointSchema } from '../common'
import type { Api } from '../endpoint'

export const countrySchema = z.object({
  /** ISO 3166 code: the region of phone numbers and the mark on plates. */
  region: z.string(),
  /** ISO 4217 code. */
  currency: z.string(),
  currencySign: z.string(),
  timeZone: z.string(),
  /** The centre of the capital. */
  centre: pointSchema,
  supportPhone: z.string(),
}).meta({ id: 'Country' })
export type Country = z.infer<typeof countrySchema>

/** The default country. Its support number is made up: an operator sets their own. */
export const BELARUS: Country = {
  region: 'BY',
  currency: 'BYN',
  currencySign: 'Br',
  timeZone: 'Europe/Minsk',
  centre: { lat: 53.9023, lng: 27.5619 },
  supportPhone: '+375170000000',
}

export const settingsSchema = z.object({ country: countrySchema, passesOnSale: z.boolean() })
export type Settings = z.infer<typeof settingsSchema>

const okSchema = z.object({ ok: z.boolean() })

export const systemApi = {
  health: { method: 'get', path: '/health', summary: 'Readiness: 200 while the server can serve', reply: okSchema },
  alive: { method: 'get', path: '/health/live', summary: 'Liveness: 200 while the process answers', reply: okSchema },
  openApi: { method: 'get', path: '/openapi.json', summary: 'This document', reply: z.looseObject({ openapi: z.string() }) },
  settings: { method: 'get', path: '/settings', summary: 'The country and what is on sale', reply: settingsSchema },
} as const satisfies Api
