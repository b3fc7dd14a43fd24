import type { CardFace } from '@hvilina/types'

/** `Visa 4242` */
export const cardName = ({ brand, last4 }: Pick<CardFace, 'brand' | 'last4'>): string => `${brand} ${last4}`

/** `03/30`, as it is printed on a card. */
export const cardExpiry = ({ expMonth, expYear }: CardFace): string => `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`
