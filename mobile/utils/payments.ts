import type { CardFace, Charge } from '@hvilina/types'

/** `Visa 4242` */
export const cardName = ({ brand, last4 }: Pick<CardFace, 'brand' | 'last4'>): string => `${brand} ${last4}`

/** `03/30`, as it is printed on a card. */
export const cardExpiry = ({ expMonth, expYear }: CardFace): string => `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`

/** What falls to the card, once bonuses and corrections are taken off. */
export const cardShareOf = (charge: Charge | null): number =>
  charge?.creditNotes.reduce((cash, { toCard, offDebt }) => cash - toCard - offDebt, charge.cash) ?? 0
