import { z } from 'zod'
import { carCommandSchema, commandNameSchema } from '../../carProtocol'
import { byIdSchema, countSchema, idSchema, instantSchema, pageSchema, textSchema } from '../../common'
import { carBodySchema, carClassSchema, carHoldSchema, carSchema, carStateSchema, serviceReasonSchema } from '../../driver/fleet'
import { verdictSchema } from '../../driver/rentals'
import type { Api } from '../../endpoint'
import { listQuerySchema } from '../lists'
import { reasonedSchema } from '../roles'

export const FULL_RANGE_KM = { min: 50, max: 2000 }

export const fuelPinSchema = z.string().trim().regex(/^\d{4}$/)

/** What staff enter of a car, in the form or in a file. */
export const carPapersSchema = z.object({
  /** Four to nine letters and digits, with any spaces and hyphens between them. */
  plate: z.string().trim().regex(/^(?=.*\d)[\p{L}\d](?:[\p{Zs}\p{Pd}]{0,3}[\p{L}\d]){3,8}$/u),
  model: textSchema(60).min(2),
  class: carClassSchema,
  body: carBodySchema,
  /** It is a login at the broker and part of MQTT topics, so it holds no `:`, `/`, `+` or `#`. */
  telematicsId: z.string().trim().regex(/^\w[\w-]{0,63}$/),
  fullRangeKm: z.int().min(FULL_RANGE_KM.min).max(FULL_RANGE_KM.max),
  /** Left out, the stored one stays; null removes it. */
  fuelPin: fuelPinSchema.nullish(),
})
export type CarPapers = z.infer<typeof carPapersSchema>

export const fleetCarSchema = carSchema.extend({
  telematicsId: z.string(),
  fullRangeKm: countSchema,
  hasFuelPin: z.boolean(),
  serviceReason: serviceReasonSchema.nullable(),
  hold: carHoldSchema.nullable(),
  locked: z.boolean(),
  doorsClosed: z.boolean(),
  ignitionOff: z.boolean(),
  odometerKm: z.number().nullable(),
  /** Null until the car first reports. Until then its position, fuel and locks mean nothing. */
  reportedAt: instantSchema.nullable(),
}).meta({ id: 'FleetCar' })
export type FleetCar = z.infer<typeof fleetCarSchema>

const carSpotSchema = carSchema.pick({ id: true, plate: true, lat: true, lng: true, state: true })
export type CarSpot = z.infer<typeof carSpotSchema>

/** A retired car is in `service` too, but staff see it apart. */
export const fleetStandingSchema = z.enum([...carStateSchema.options, 'retired'])
export type FleetStanding = z.infer<typeof fleetStandingSchema>

const carListQuerySchema = listQuerySchema(['plate', 'model', 'fuelPct', 'reportedAt'], 'asc').extend({
  search: textSchema(64).optional(),
  standing: fleetStandingSchema.optional(),
  class: carClassSchema.optional(),
})
export type CarListQuery = z.infer<typeof carListQuerySchema>

/** A driver's time with a car: from the first unlock until it left their hands, which a backdated end does not move. */
const custodySchema = z.object({
  rentalId: idSchema,
  number: countSchema,
  from: instantSchema,
  until: instantSchema.nullable(),
  /** Null once the account is deleted. */
  driver: z.object({ id: idSchema, fullName: z.string().nullable(), phone: z.string() }).nullable(),
})
export type Custody = z.infer<typeof custodySchema>

/** The trips on either side help where the clock of a speed camera is a little off. */
const custodyAroundSchema = z.record(z.enum(['before', 'during', 'after']), custodySchema.nullable())
export type CustodyAround = z.infer<typeof custodyAroundSchema>

const ofCar = { params: byIdSchema, reply: fleetCarSchema } as const
const reasonedPapersSchema = carPapersSchema.extend(reasonedSchema.shape)

export const officeCarApi = {
  list: { method: 'get', path: '/office/cars', summary: 'The fleet', query: carListQuerySchema, reply: pageSchema(fleetCarSchema) },
  spots: { method: 'get', path: '/office/car-spots', summary: 'Where every car that has reported is now', reply: z.array(carSpotSchema) },
  read: { ...ofCar, method: 'get', path: '/office/cars/:id', summary: 'A car' },
  add: { method: 'post', path: '/office/cars', summary: 'Add a car', body: reasonedPapersSchema, reply: fleetCarSchema },
  edit: { ...ofCar, method: 'put', path: '/office/cars/:id', summary: 'Change what is on record of a car', body: reasonedPapersSchema },
  hold: {
    ...ofCar,
    method: 'put',
    path: '/office/cars/:id/hold',
    summary: 'Take a car into service, retire it, or with null hand it back to drivers',
    body: reasonedSchema.extend({ hold: carHoldSchema.exclude(['problem']).nullable() }),
  },
  command: {
    method: 'post',
    path: '/office/cars/:id/commands',
    summary: 'Lock or unlock a car that nobody rents',
    params: byIdSchema,
    body: reasonedSchema.extend({ command: commandNameSchema.exclude(['end']), requestId: carCommandSchema.shape.requestId }),
    reply: verdictSchema,
  },
  custody: {
    method: 'get',
    path: '/office/cars/:id/custody',
    summary: 'Who had a car at a time',
    params: byIdSchema,
    query: z.object({ at: z.iso.datetime({ offset: true }) }),
    reply: custodyAroundSchema,
  },
} as const satisfies Api
