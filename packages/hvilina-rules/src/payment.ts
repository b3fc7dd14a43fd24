import { LIMITS } from './limits'
import { DAY_MS } from './time'

/** How much of a cost the bonuses pay. */
export const bonusShare = (cost: number, balance: number): number => Math.min(balance, Math.floor(cost * LIMITS.bonusSharePct / 100))

export const loyaltyCredit = (cost: number): number => Math.floor(cost * LIMITS.loyaltyPct / 100)

/** The VAT that a price includes. */
export const vatIn = (price: number, vatPct: number): number => Math.round(price * vatPct / (100 + vatPct))

/** When a debt is next tried by itself, or null once the last retry has passed. */
export const nextRetryAt = (debtSince: number, now: number): number | null =>
  LIMITS.debtRetryDays.map((days) => debtSince + days * DAY_MS).find((at) => at > now) ?? null

/** What a charge stands at. The rest of `total` was paid by card. */
interface ChargeBalance {
  total: number
  bonus: number
  owed: number
  writtenOff: number
}

/** Where the credited amount goes: the other four add up to it. */
export interface CreditSplit {
  credited: number
  toBonus: number
  offDebt: number
  offWriteOff: number
  toCard: number
}

/** Splits a lower cost anew. Bonus returns as bonus, and only cash that was really paid goes back to the card. */
export const splitCredit = ({ total, bonus, owed, writtenOff }: ChargeBalance, newTotal: number): CreditSplit => {
  const credited = total - newTotal
  const toBonus = bonus - bonusShare(newTotal, bonus)
  const offDebt = Math.min(owed, credited - toBonus)
  const offWriteOff = Math.min(writtenOff, credited - toBonus - offDebt)
  return { credited, toBonus, offDebt, offWriteOff, toCard: credited - toBonus - offDebt - offWriteOff }
}
