import type { Charge } from '@hvilina/types/driver'

/** What falls to the card, once bonuses and corrections are taken off. */
export const cardShareOf = (charge: Charge | null): number =>
  charge?.creditNotes.reduce((cash, { toCard, offDebt }) => cash - toCard - offDebt, charge.cash) ?? 0
