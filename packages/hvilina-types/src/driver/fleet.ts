import { z } from 'zod'
import { countSchema, idSchema, instantSchema, kopecksSchema, languageSchema, pointSchema } from '../common'
import type { Api } from '../endpoint'

export const CAR_CLASSES = ['economy', 'comfort', 'premium'] as const
export const carClassSchema = z.enum(CAR_CLASSES)
export type CarClass = z.infer<typeof carClassSchema>

export const carBodySchema = z.enum(['hatchback', 'saloon', 'suv'])
export type CarBody = z.infer<typeof carBodySchema>

export const carStateSchema = z.enum(['free', 'booked', 'in_trip', 'service'])
export type CarState = z.infer<typeof carStateSchema>

/** Reasons for `service` that only staff lift. */
export const carHoldSchema = z.enum(['retired', 'staff', 'problem'])
export type CarHold = z.infer<typeof carHoldSchema>

/** The reasons besides the holds end by themselves. */
export const serviceReasonSchema = z.enum([...carHoldSchema.options, 'silent', 'unlocked', 'low_fuel', 'outside_zone'])
export type ServiceReason = z.infer<typeof serviceReasonSchema>

export const carSchema = z.object({
  id: idSchema,
  plate: z.string(),
  model: z.string(),
  class: carClassSchema,
  body: carBodySchema,
  ...pointSchema.shape,
  fuelPct: countSchema,
  rangeKm: countSchema,
  state: carStateSchema,
  updatedAt: instantSchema,
}).meta({ id: 'Car' })
export type Car = z.infer<typeof carSchema>

export const zoneKindSchema = z.enum(['start_finish', 'travel', 'no_parking'])
export type ZoneKind = z.infer<typeof zoneKindSchema>

/** Positions are `[lng, lat]`. */
const ringsSchema = z.array(z.array(z.tuple([z.number(), z.number()])))

export const areaSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
]).meta({ id: 'Area' })
export type Area = z.infer<typeof areaSchema>

export const zoneSchema = z.object({ id: idSchema, kind: zoneKindSchema, name: z.string(), polygon: areaSchema }).meta({ id: 'Zone' })
export type Zone = z.infer<typeof zoneSchema>

export const TARIFF_KINDS = ['minute', 'daily', 'fix', 'pass'] as const
export const tariffKindSchema = z.enum(TARIFF_KINDS)
export type TariffKind = z.infer<typeof tariffKindSchema>

/** Rates are kopecks a minute. */
export const ratesSchema = z.object({
  kind: tariffKindSchema,
  class: carClassSchema,
  driveRate: kopecksSchema,
  parkRate: kopecksSchema,
  dailyPrice: kopecksSchema.nullable(),
  freeWaitMin: countSchema,
  extInsuranceRate: kopecksSchema,
})

export const tariffSchema = ratesSchema.extend({
  id: idSchema,
  passPrice: kopecksSchema.nullable(),
  passMinutes: countSchema.nullable(),
  passDays: countSchema.nullable(),
}).meta({ id: 'Tariff' })
export type Tariff = z.infer<typeof tariffSchema>

export const placeSchema = pointSchema.extend({ id: idSchema, names: z.record(languageSchema, z.string()) }).meta({ id: 'Place' })
export type Place = z.infer<typeof placeSchema>

export const fleetApi = {
  cars: { method: 'get', path: '/cars', summary: 'The free cars, at most a second old', reply: z.array(carSchema) },
  zones: { method: 'get', path: '/zones', summary: 'Where trips may go and end', reply: z.array(zoneSchema) },
  tariffs: { method: 'get', path: '/tariffs', summary: 'The tariffs of every class', reply: z.array(tariffSchema) },
  places: { method: 'get', path: '/places', summary: 'Stored destinations for the Fix tariff', reply: z.array(placeSchema) },
} as const satisfies Api
