import { type Api, cardFaceSchema, idSchema, kopecksSchema, languageSchema, pageSchema } from '@hvilina/types'
import { z } from 'zod'

const formRequestSchema = z.object({ customer: idSchema, language: languageSchema, theme: z.enum(['light', 'dark']) })
export type FormRequest = z.infer<typeof formRequestSchema>

const tokenSchema = z.object({ token: z.string() })

/** `customer` is the one whose form the card was typed into. */
const providerCardSchema = cardFaceSchema.extend({ customer: z.string() })
export type ProviderCard = z.infer<typeof providerCardSchema>

const keyedSchema = z.object({ key: idSchema, amount: kopecksSchema.min(1) })

const chargeRequestSchema = keyedSchema.extend({ ...tokenSchema.shape, currency: z.string().length(3) })
export type ChargeRequest = z.infer<typeof chargeRequestSchema>

const chargeOutcomeSchema = z.enum(['captured', 'declined'])
export type ChargeOutcome = z.infer<typeof chargeOutcomeSchema>

const refundRequestSchema = keyedSchema.extend({ chargeKey: idSchema })
export type RefundRequest = z.infer<typeof refundRequestSchema>

const bookEntrySchema = z.object({ key: z.string(), amount: kopecksSchema, status: z.enum([...chargeOutcomeSchema.options, 'refunded']) })
export type BookEntry = z.infer<typeof bookEntrySchema>

/** Our own HTTP contract with whatever bridges to an acquirer. docs/integrations.md spells it out. */
export const providerApi = {
  openForm: {
    method: 'post',
    path: '/forms',
    summary: 'Open a card form for one customer',
    body: formRequestSchema,
    reply: z.object({ url: z.url({ protocol: /^https?$/ }) }),
  },
  findCard: {
    method: 'post',
    path: '/cards/find',
    summary: 'The card behind a token',
    body: tokenSchema,
    reply: z.object({ card: providerCardSchema.nullable() }),
  },
  forgetCard: { method: 'post', path: '/cards/forget', summary: 'Make a token useless', body: tokenSchema },
  charge: {
    method: 'post',
    path: '/charges',
    summary: 'Take money, once for each key',
    body: chargeRequestSchema,
    reply: z.object({ status: chargeOutcomeSchema }),
  },
  refund: {
    method: 'post',
    path: '/refunds',
    summary: 'Give back money of a captured charge, once for each key',
    body: refundRequestSchema,
    reply: z.object({ status: z.literal('refunded') }),
  },
  book: {
    method: 'get',
    path: '/book',
    summary: 'Every charge and refund that has its outcome',
    query: z.object({ cursor: z.string().optional() }),
    reply: pageSchema(bookEntrySchema),
  },
} as const satisfies Api

/** A call that rejects has an unknown outcome. A charge or a refund is then asked for again, under the same key. */
export interface PaymentProvider {
  /** Resolves to the form's address. */
  openForm: (request: FormRequest) => Promise<string>
  findCard: (token: string) => Promise<ProviderCard | null>
  forgetCard: (token: string) => Promise<unknown>
  charge: (request: ChargeRequest) => Promise<ChargeOutcome>
  refund: (request: RefundRequest) => Promise<unknown>
  /** The provider's own book, a page at a time. */
  readBook: () => AsyncIterable<BookEntry[]>
}
