import { type Api, idSchema } from '@hvilina/types'
import { z } from 'zod'

/** `id` is the store's own, and the same in every receipt for that purchase. */
const storePurchaseSchema = z.object({ id: z.string().min(1), tariffId: idSchema })
type StorePurchase = z.infer<typeof storePurchaseSchema>

/** Our own HTTP contract with whatever asks the app stores. docs/integrations.md spells it out. */
export const verifierApi = {
  verify: {
    method: 'post',
    path: '/verify',
    summary: 'The paid purchase that a store receipt proves',
    body: z.object({ receipt: z.string() }),
    reply: z.object({ purchase: storePurchaseSchema.nullable() }),
  },
} as const satisfies Api

export interface PurchaseVerifier {
  /** Null for a receipt that proves nothing. Rejects if the store could not be asked. */
  verify: (receipt: string) => Promise<StorePurchase | null>
}
