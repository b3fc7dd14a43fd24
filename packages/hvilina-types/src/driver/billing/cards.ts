import { z } from 'zod'
import { byIdSchema, idSchema, textSchema } from '../../common'
import type { Api } from '../../endpoint'

/** All that is known of a card outside the payment provider. */
export const cardFaceSchema = z.object({
  brand: textSchema(40).min(1),
  last4: z.string().regex(/^\d{4}$/),
  expMonth: z.int().min(1).max(12),
  expYear: z.int().min(2000).max(2199),
})
export type CardFace = z.infer<typeof cardFaceSchema>

/** What the provider's form hands to the app. */
export const newCardSchema = cardFaceSchema.extend({ providerToken: textSchema(500).min(1) })
export type NewCard = z.infer<typeof newCardSchema>

export const cardSchema = cardFaceSchema.extend({ id: idSchema, userId: idSchema, isDefault: z.boolean() }).meta({ id: 'Card' })
export type Card = z.infer<typeof cardSchema>

const cardsSchema = z.array(cardSchema)

export const cardApi = {
  form: {
    method: 'post',
    path: '/cards/form',
    summary: 'Open the payment provider\'s card form',
    query: z.object({ theme: z.enum(['light', 'dark']).default('light') }),
    reply: z.object({ url: z.url() }),
  },
  list: { method: 'get', path: '/cards', summary: 'The linked cards, oldest first', reply: cardsSchema },
  link: { method: 'post', path: '/cards', summary: 'Link a card, and try any debt again', body: newCardSchema, reply: cardSchema },
  makeDefault: { method: 'put', path: '/cards/:id/default', summary: 'Charge this card first', params: byIdSchema, reply: cardsSchema },
  remove: { method: 'delete', path: '/cards/:id', summary: 'Delete a card', params: byIdSchema, reply: cardsSchema },
} as const satisfies Api
