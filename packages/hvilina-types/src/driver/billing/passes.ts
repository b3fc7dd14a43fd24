import { z } from 'zod'
import { countSchema, idSchema, instantSchema, kopecksSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'
import { carClassSchema } from '../fleet'

export const passSchema = z.object({
  id: idSchema,
  userId: idSchema,
  minutesTotal: countSchema,
  minutesLeft: countSchema,
  class: carClassSchema,
  validUntil: instantSchema,
  price: kopecksSchema,
  status: z.enum(['active', 'used', 'expired']),
}).meta({ id: 'Pass' })
export type Pass = z.infer<typeof passSchema>

const purchaseSchema = z.object({ tariffId: idSchema, receipt: textSchema(60_000).min(1) })
export type Purchase = z.infer<typeof purchaseSchema>

export const passApi = {
  list: { method: 'get', path: '/passes', summary: 'The driver\'s Passes, the last to expire first', reply: z.array(passSchema) },
  redeem: {
    method: 'post',
    path: '/passes',
    summary: 'Turn a store receipt into a Pass. Sent again, it answers with the same Pass',
    body: purchaseSchema,
    bodyBytes: 64 * 1024,
    reply: passSchema,
  },
} as const satisfies Api
