import { isBooking, LIMITS, MINUTE_MS, waitingOf } from '@hvilina/rules'
import type { RentalRow } from '../../models/rentals/tables'

interface Deadline {
  kind: 'free_wait_ending' | 'paid_wait' | 'auto_cancel_soon' | 'auto_cancel' | 'parked_long'
  dueMs: number
  /** The time that the deadline is about, which its notice names. */
  aboutMs: number
}

type Timed = Pick<RentalRow, 'state' | 'terms' | 'events'>

const REMINDER_MS = LIMITS.waitReminderMin * MINUTE_MS

/** What time alone will do to a rental as it stands, in order. */
export const deadlinesOf = (rental: Timed, now: Date): Deadline[] => {
  if (isBooking(rental.state)) {
    const { freeUntil, cancelAt } = waitingOf(rental, now.getTime())
    return [
      { kind: 'free_wait_ending', dueMs: freeUntil - REMINDER_MS, aboutMs: freeUntil },
      { kind: 'paid_wait', dueMs: freeUntil + 1, aboutMs: freeUntil },
      { kind: 'auto_cancel_soon', dueMs: cancelAt - REMINDER_MS, aboutMs: cancelAt },
      { kind: 'auto_cancel', dueMs: cancelAt, aboutMs: cancelAt },
    ]
  }
  const parked = rental.state === 'parked' && rental.events.findLast(({ kind }) => kind === 'parked')
  const aboutMs = parked ? Date.parse(parked.at) : null
  return aboutMs === null ? [] : [{ kind: 'parked_long', dueMs: aboutMs + LIMITS.parkedReminderMin * MINUTE_MS, aboutMs }]
}

/** A reminder whose time has passed is dropped; auto-cancel never is. */
export const nextDueAt = (rental: Timed, now: Date): Date | null => {
  const next = deadlinesOf(rental, now).find(({ kind, dueMs }) => dueMs > now.getTime() || kind === 'auto_cancel')
  return next ? new Date(next.dueMs) : null
}
