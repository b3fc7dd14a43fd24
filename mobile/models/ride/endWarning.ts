import { billOf, HOUR_MS, isAtPin, meterEvent, metresBetween } from '@hvilina/rules'
import { type ActiveRental, pinOf } from './activeRental'
import { allowanceOf } from './allowance'

export type EndWarning = { kind: 'offPin', metres: number, cost: number } | { kind: 'dayLeft', leftMs: number, cost: number }

/** What a driver must be told before this trip ends here and now; null where ending holds no surprise. */
export const endWarningOf = (rental: ActiveRental, now: number): EndWarning | null => {
  const { live, events, problem, unansweredEndAt } = rental
  // An unanswered End was agreed to already, and the trip will be priced as of then.
  if (unansweredEndAt || problem?.outcome === 'free') {
    return null
  }
  const pin = pinOf(rental)
  if (pin && !isAtPin(live, pin)) {
    const { costTotal } = billOf({ ...rental, events: [...events, meterEvent('off_pin', now)] }, now)
    return { kind: 'offPin', metres: metresBetween(live, pin), cost: costTotal }
  }
  const allowance = allowanceOf(rental, now)
  return allowance?.kind === 'daily' && allowance.leftMs > HOUR_MS
    ? { kind: 'dayLeft', leftMs: allowance.leftMs, cost: billOf(rental, now).costTotal }
    : null
}
