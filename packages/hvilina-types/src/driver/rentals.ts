import { z } from 'zod'
import { carCommandSchema, carReplySchema } from '../carProtocol'
import {
  byIdSchema, countSchema, idSchema, instantSchema, kopecksSchema, pageQuerySchema, pageSchema, pointSchema, textSchema,
} from '../common'
import type { Api } from '../endpoint'
import { billSchema, fixPriceSchema, meterEventSchema, termsSchema } from './bill'
import { chargeStatusSchema, paymentSchema } from './billing'
import { carSchema } from './fleet'

export const RENTAL_ERRORS = {
  not_approved: 409,
  rental_active: 409,
  car_taken: 409,
  car_cooldown: 409,
  wrong_tariff: 400,
  no_pass: 409,
  quote_needed: 400,
  quote_expired: 409,
  bad_destination: 400,
  wrong_state: 409,
  too_far: 409,
  bad_photos: 400,
  not_inspected: 409,
  request_reused: 409,
  wrong_car: 400,
  car_busy: 409,
  car_no_reply: 504,
  bad_end_time: 400,
  no_fuel_card: 409,
  enough_fuel: 409,
} as const

export const NOTE_MAX_LENGTH = 1000
const noteSchema = textSchema(NOTE_MAX_LENGTH).nullish()

export const rentalStateSchema = z.enum(['booked', 'waiting_paid', 'inspecting', 'driving', 'parked', 'finished', 'cancelled'])
export type RentalState = z.infer<typeof rentalStateSchema>

export const closedBySchema = z.enum(['driver', 'timeout', 'problem', 'staff'])
export type ClosedBy = z.infer<typeof closedBySchema>

export const problemKindSchema = z.enum(['dirty', 'damaged', 'wont_start', 'not_there'])
export type ProblemKind = z.infer<typeof problemKindSchema>

/** `free`: the rental costs nothing. `review`: an operator decides. `noted`: past the limits, so it is billed as usual. */
export const problemOutcomeSchema = z.enum(['free', 'review', 'noted'])
export type ProblemOutcome = z.infer<typeof problemOutcomeSchema>

export const ratingSchema = z.object({ stars: z.int().min(1).max(5), comment: noteSchema })
export type Rating = z.infer<typeof ratingSchema>

export const rentalSchema = billSchema.extend({
  id: idSchema,
  /** What a driver reads out to support. */
  number: countSchema,
  userId: idSchema.nullable(),
  carId: idSchema,
  tariffId: idSchema,
  state: rentalStateSchema,
  bookedAt: instantSchema,
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  closedBy: closedBySchema.nullable(),
  /** When the car confirmed that the End had locked it. */
  lockedAt: instantSchema.nullable(),
  distanceKm: z.number(),
  extInsurance: z.boolean(),
  fixQuote: kopecksSchema.nullable(),
  fixDestLat: z.number().nullable(),
  fixDestLng: z.number().nullable(),
  bonusUsed: kopecksSchema,
  chargeStatus: chargeStatusSchema,
  payment: paymentSchema.nullable(),
  terms: termsSchema,
  events: z.array(meterEventSchema),
  passMinutes: countSchema,
  inspected: z.boolean(),
  /** An End that got no answer, and that the trip will be backdated to if the car stays as it is. */
  unansweredEndAt: instantSchema.nullable(),
  /** The outcome holds if the trip is ended, where it began, by `endBy`. */
  problem: z.object({ kind: problemKindSchema, outcome: problemOutcomeSchema, endBy: instantSchema.nullable() }).nullable(),
  refuelled: z.boolean(),
  rating: ratingSchema.nullable(),
  car: carSchema.pick({ id: true, plate: true, model: true, class: true, body: true }),
  /** The car as it is now; null once the rental is closed. */
  live: carSchema.pick({ lat: true, lng: true, fuelPct: true, rangeKm: true, updatedAt: true }).extend({
    locked: z.boolean(),
    doorsClosed: z.boolean(),
    ignitionOff: z.boolean(),
  }).nullable(),
  /** The time that the figures stand at. */
  serverTime: instantSchema,
}).meta({ id: 'Rental' })
export type Rental = z.infer<typeof rentalSchema>

export const refusalSchema = z.enum(['car_refused', 'doors_open', 'ignition_on', 'outside_zone', 'no_parking'])
export type Refusal = z.infer<typeof refusalSchema>

export const verdictSchema = carReplySchema.extend({ reason: refusalSchema.optional(), message: z.string().optional() })
export type Verdict = z.infer<typeof verdictSchema>

const commandResultSchema = verdictSchema.extend({ rental: rentalSchema })

export const quoteSchema = fixPriceSchema.extend({ id: idSchema, expiresAt: instantSchema })
export type Quote = z.infer<typeof quoteSchema>

const bookingSchema = z.object({
  carId: idSchema,
  tariffId: idSchema,
  extInsurance: z.boolean().default(false),
  quoteId: idSchema.nullish(),
})
export type BookingRequest = z.infer<typeof bookingSchema>

export const CAR_SIDES = ['front', 'rear', 'left', 'right'] as const
export type CarSide = typeof CAR_SIDES[number]

export const inspectionSchema = z.object({
  photoIds: z.array(idSchema).length(CAR_SIDES.length),
  noNewDamage: z.boolean(),
  damageNote: noteSchema,
  damagePhotoId: idSchema.nullish(),
})
export type Inspection = z.infer<typeof inspectionSchema>

export const problemSchema = z.object({ kind: problemKindSchema, note: noteSchema, photoId: idSchema.nullish() })
export type Problem = z.infer<typeof problemSchema>

const commandRequestSchema = carCommandSchema.omit({ expiresAt: true }).extend({ rentalId: idSchema })
export type CommandRequest = z.infer<typeof commandRequestSchema>

const action = { method: 'post', params: byIdSchema, reply: rentalSchema } as const

export const rentalApi = {
  quote: {
    method: 'post',
    path: '/quotes',
    summary: 'Quote a Fix price from a car to a point',
    body: pointSchema.extend({ carId: idSchema }),
    reply: quoteSchema,
  },
  book: { method: 'post', path: '/rentals', summary: 'Book a car', body: bookingSchema, reply: rentalSchema },
  current: {
    method: 'get',
    path: '/rentals/current',
    summary: 'The active rental, if there is one',
    reply: z.object({ rental: rentalSchema.nullable(), serverTime: instantSchema }),
  },
  history: { method: 'get', path: '/rentals', summary: 'Rentals, newest first', query: pageQuerySchema, reply: pageSchema(rentalSchema) },
  read: { method: 'get', path: '/rentals/:id', summary: 'A rental with its figures as of now', params: byIdSchema, reply: rentalSchema },
  track: { method: 'get', path: '/rentals/:id/track', summary: 'The way that a trip took', params: byIdSchema, reply: z.array(pointSchema) },
  cancel: { ...action, path: '/rentals/:id/cancel', summary: 'Cancel a booking' },
  insure: { ...action, path: '/rentals/:id/insurance', summary: 'Switch extended insurance on' },
  arrive: { ...action, path: '/rentals/:id/arrival', summary: 'Say that the driver is at the car', body: pointSchema },
  inspect: { ...action, path: '/rentals/:id/inspection', summary: 'Store the inspection', body: inspectionSchema },
  command: {
    ...action,
    path: '/rentals/:id/commands',
    summary: 'Unlock or lock the car, or end the trip',
    body: commandRequestSchema,
    reply: commandResultSchema,
  },
  reportProblem: { ...action, path: '/rentals/:id/problem', summary: 'Report a problem with the car', body: problemSchema },
  fuelCard: {
    ...action,
    path: '/rentals/:id/fuel-card',
    summary: 'Show the PIN of the fuel card, on record',
    reply: z.object({ pin: z.string() }),
  },
  rate: { ...action, path: '/rentals/:id/rating', summary: 'Rate a finished trip', body: ratingSchema },
} as const satisfies Api
