import {
  type Api, byIdSchema, carClassSchema, cardSchema, carSchema, countSchema, instantSchema, kopecksSchema, passSchema, pointSchema,
  telemetrySchema, userSchema,
} from '@hvilina/types/driver'
import { z } from 'zod'

const carStatusSchema = telemetrySchema.omit({ at: true }).extend({
  odometerKm: z.number(),
  /** `silent` ignores commands; `lost` obeys them and sends no reply. Telemetry goes on in both. */
  reply: z.enum(['ok', 'refuse', 'silent', 'lost']),
  /** How long a command takes to reach the car, in real time. */
  delayMs: countSchema.max(600_000),
  /** Null unless the car is on its way somewhere. */
  arrivesAt: instantSchema.nullable(),
})
export type CarStatus = z.infer<typeof carStatusSchema>

const carChangeSchema = carStatusSchema.omit({ odometerKm: true, arrivesAt: true }).partial().strict()
export type CarChange = z.infer<typeof carChangeSchema>

const networkSchema = z.object({ signal: z.enum(['good', 'slow', 'none']) })
export type Signal = z.infer<typeof networkSchema>['signal']

const addressesSchema = z.object({
  api: z.string(),
  /** The same API, behind the mobile network that `PUT /network` slows and cuts. */
  mobileApi: z.string(),
  app: z.string().optional(),
  office: z.string().optional(),
})
export type Addresses = z.infer<typeof addressesSchema>

const clockSchema = z.object({ now: instantSchema, frozen: z.boolean() })

const car = { params: byIdSchema, reply: carStatusSchema } as const

/** The dev console's routes. Each answers only once its effect shows through the driver API. */
export const consoleApi = {
  sms: {
    method: 'get',
    path: '/sms',
    summary: 'The texts sent to one number, or to anyone at the desk, newest first',
    query: z.object({ phone: z.string().optional() }),
    reply: z.array(z.object({ phone: z.string(), text: z.string() })),
  },
  addDriver: {
    method: 'post',
    path: '/drivers',
    summary: 'A new approved driver, signed in',
    body: z.strictObject({ card: z.enum(['ok', 'declined', 'none']).default('ok'), bonusBalance: kopecksSchema.default(0) }),
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  addCard: {
    method: 'post',
    path: '/drivers/:id/cards',
    summary: 'Link one more card',
    params: byIdSchema,
    body: z.object({ outcome: z.enum(['ok', 'declined', 'lost_reply']) }),
    reply: cardSchema,
  },
  addPass: {
    method: 'post',
    path: '/drivers/:id/passes',
    summary: 'Give an active Pass',
    params: byIdSchema,
    body: z.object({ class: carClassSchema, minutes: z.int().min(1).max(100_000) }),
    reply: passSchema,
  },
  charges: {
    method: 'get',
    path: '/drivers/:id/charges',
    summary: 'The payment provider\'s own book',
    params: byIdSchema,
    reply: z.array(z.object({ amount: kopecksSchema, status: z.enum(['captured', 'declined', 'refunded']) })),
  },
  findCars: {
    method: 'get',
    path: '/cars',
    summary: 'Cars by a part of their plate; with none, the cars that people have rented',
    query: z.object({ plate: z.string().max(20).optional() }),
    reply: z.array(carSchema.pick({ id: true, plate: true, model: true })),
  },
  car: { ...car, method: 'get', path: '/cars/:id', summary: 'The car as it really is' },
  changeCar: { ...car, method: 'patch', path: '/cars/:id', summary: 'The car is now so, and has reported it twice', body: carChangeSchema },
  sendTelemetry: {
    ...car,
    method: 'post',
    path: '/cars/:id/telemetry',
    summary: 'The car sends one report with these values, and stays as it was',
    body: telemetrySchema.partial().strict(),
  },
  drive: { ...car, method: 'post', path: '/cars/:id/drive', summary: 'The car sets off, and switches off on arrival', body: pointSchema },
  clock: { method: 'get', path: '/clock', summary: 'The clock that the backend and the cars share', reply: clockSchema },
  setClock: {
    method: 'post',
    path: '/clock',
    summary: 'Stop, start or wind on the clock: the cars report, then due jobs run',
    body: z.strictObject({ frozen: z.boolean().optional(), advanceSeconds: z.number().min(0).max(100_000_000).optional() }),
    reply: clockSchema,
  },
  network: { method: 'get', path: '/network', summary: 'The signal of the phone in the browser', reply: networkSchema },
  setNetwork: { method: 'put', path: '/network', summary: 'Slow, cut or restore that signal', body: networkSchema, reply: networkSchema },
  logins: {
    method: 'get',
    path: '/logins',
    summary: 'The test logins, with the operators\' current codes',
    reply: z.object({
      drivers: z.array(z.object({ phone: z.string(), note: z.string() })),
      operators: z.object({ emails: z.array(z.string()), password: z.string(), code: z.string() }),
    }),
  },
  addresses: { method: 'get', path: '/addresses', summary: 'Where the other parts listen', reply: addressesSchema },
} as const satisfies Api

/** Answers with the city in the shape that the web map draws. */
export const BASE_MAP_PATH = '/base-map'
