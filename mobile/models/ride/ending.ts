import { billOf, HOUR_MS, isAtPin, meterEvent, metresBetween } from '@hvilina/rules'
import { type ActiveRental, pinOf } from './activeRental'
import { allowanceOf } from './allowance'

export type EndWarning = { kind: 'offPin', metres: number } | { kind: 'dayLeft', leftMs: number }

/** Null unless this is a Fix trip whose car is too far from its pin. */
const metresOffPin = (rental: ActiveRental): number | null => {
  const pin = pinOf(rental)
  return pin && !isAtPin(rental.live, pin) ? metresBetween(rental.live, pin) : null
}

/** What the trip costs if it ends at that time, where the car now stands. */
export const costOfEnding = (rental: ActiveRental, at: number): number => {
  const events = metresOffPin(rental) === null ? rental.events : [...rental.events, meterEvent('off_pin', at)]
  return rental.problem?.outcome === 'free' ? 0 : billOf({ ...rental, events }, at).costTotal
}

/** What a driver must be told before this trip ends here and now; null where ending holds no surprise. */
export const endWarningOf = (rental: ActiveRental, now: number): EndWarning | null => {
  // An unanswered End was agreed to already, and the trip will be priced as of then.
  if (rental.unansweredEndAt || rental.problem?.outcome === 'free') {
    return null
  }
  const metres = metresOffPin(rental)
  if (metres !== null) {
    return { kind: 'offPin', metres }
  }
  const allowance = allowanceOf(rental, now)
  return allowance?.kind === 'daily' && allowance.leftMs > HOUR_MS ? { kind: 'dayLeft', leftMs: allowance.leftMs } : null
}
