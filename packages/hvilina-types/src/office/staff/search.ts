import { z } from 'zod'
import { idSchema, instantSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'

export const searchTextSchema = textSchema(100).min(2)

const searchHitSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('driver'), id: idSchema, fullName: z.string().nullable(), phone: z.string() }),
  z.object({ kind: z.literal('car'), id: idSchema, plate: z.string(), model: z.string() }),
  z.object({ kind: z.literal('rental'), id: idSchema, number: z.int(), receiptNumber: z.string().nullable(), bookedAt: instantSchema }),
])
export type SearchHit = z.infer<typeof searchHitSchema>

export const searchApi = {
  find: {
    method: 'get',
    path: '/office/search',
    summary: 'Find a phone, a name, a plate, or the number of a receipt or a rental',
    query: z.object({ text: searchTextSchema }),
    reply: z.array(searchHitSchema),
  },
} as const satisfies Api
