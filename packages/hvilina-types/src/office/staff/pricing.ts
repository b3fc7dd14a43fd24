import { z } from 'zod'
import {
  byIdSchema, countSchema, idSchema, instantSchema, kopecksSchema, languageSchema, pageSchema, pointSchema, textSchema,
} from '../../common'
import { carClassSchema } from '../../driver/fleet'
import type { Api } from '../../endpoint'
import { listQuerySchema } from '../lists'
import { reasonedSchema } from '../roles'

// Low enough that a month on the road still fits the columns that hold a bill.
const rateSchema = kopecksSchema.max(10_000)
const priceSchema = kopecksSchema.min(1).max(10_000_000)

const anyTariffSchema = reasonedSchema.extend({
  /** The tariff that the operator had before them, or null if the class had none of this kind. */
  replaces: idSchema.nullable(),
  class: carClassSchema,
  driveRate: rateSchema.min(1),
  parkRate: rateSchema,
  extInsuranceRate: rateSchema,
  freeWaitMin: countSchema.max(120),
})

const tariffEditSchema = z.discriminatedUnion('kind', [
  anyTariffSchema.extend({ kind: z.enum(['minute', 'fix']) }),
  anyTariffSchema.extend({ kind: z.literal('daily'), dailyPrice: priceSchema }),
  anyTariffSchema.extend({
    kind: z.literal('pass'),
    passPrice: priceSchema,
    passMinutes: z.int().min(1).max(100_000),
    passDays: z.int().min(1).max(366),
  }),
])
export type TariffEdit = z.infer<typeof tariffEditSchema>

const placeEditSchema = reasonedSchema.extend({ ...pointSchema.shape, names: z.record(languageSchema, textSchema(80).min(1)) })
export type PlaceEdit = z.infer<typeof placeEditSchema>

const promoTimeSchema = instantSchema.regex(/^2/)

const promoTermsSchema = z.object({
  code: textSchema(32).toUpperCase().min(3).regex(/^[\p{L}\p{N}]+(-[\p{L}\p{N}]+)*$/u),
  amount: priceSchema,
  startsAt: promoTimeSchema,
  endsAt: promoTimeSchema.nullable(),
  maxUses: z.int().min(1).max(100_000_000).nullable(),
})

const promoEditSchema = promoTermsSchema.extend(reasonedSchema.shape)
export type PromoEdit = z.infer<typeof promoEditSchema>

const promoSchema = promoTermsSchema.extend({
  id: idSchema,
  useCount: countSchema,
  status: z.enum(['scheduled', 'running', 'used_up', 'ended']),
})
export type Promo = z.infer<typeof promoSchema>

export const pricingApi = {
  setTariff: { method: 'post', path: '/office/tariffs', summary: 'Set a tariff for the bookings from now on', body: tariffEditSchema },
  withdrawTariff: {
    method: 'post',
    path: '/office/tariffs/:id/withdrawal',
    summary: 'Stop offering a tariff',
    params: byIdSchema,
    body: reasonedSchema,
  },
  addPlace: { method: 'post', path: '/office/places', summary: 'Add a destination for Fix', body: placeEditSchema },
  editPlace: { method: 'put', path: '/office/places/:id', summary: 'Change a destination', params: byIdSchema, body: placeEditSchema },
  removePlace: {
    method: 'post',
    path: '/office/places/:id/removal',
    summary: 'Delete a destination',
    params: byIdSchema,
    body: reasonedSchema,
  },
  promos: {
    method: 'get',
    path: '/office/promos',
    summary: 'The promo codes',
    query: listQuerySchema(['startsAt', 'code', 'useCount']).extend({ code: textSchema(64).optional() }),
    reply: pageSchema(promoSchema),
  },
  addPromo: { method: 'post', path: '/office/promos', summary: 'Add a promo code', body: promoEditSchema },
  editPromo: { method: 'put', path: '/office/promos/:id', summary: 'Change a promo code', params: byIdSchema, body: promoEditSchema },
  setInsurance: {
    method: 'put',
    path: '/office/insurance',
    summary: 'Say what the insurance covers',
    body: reasonedSchema.extend({ texts: z.record(languageSchema, textSchema(5000)) }),
    bodyBytes: 64 * 1024,
  },
} as const satisfies Api
