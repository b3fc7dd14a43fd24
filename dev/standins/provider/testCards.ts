/** How a card answers every charge. `lost_reply` captures, and then cuts the connection in place of its first answer. */
export const CARD_OUTCOMES = ['ok', 'declined', 'lost_reply'] as const
export type CardOutcome = typeof CARD_OUTCOMES[number]

/** The only numbers that the local provider takes, so that nobody leaves a real one in it. */
export const TEST_CARDS: Record<CardOutcome, { brand: string, number: string }> = {
  ok: { brand: 'Visa', number: '4242 4242 4242 4242' },
  declined: { brand: 'Visa', number: '4000 0000 0000 0002' },
  lost_reply: { brand: 'Mastercard', number: '5555 5555 5555 4444' },
}
