import type { Meter } from '@hvilina/types'
import { LIMITS } from './limits'
import { MINUTE_MS } from './time'
import { meterTime, timeOf } from './timeline'

interface Waiting {
  /** What the waiting clock has counted. */
  waitedMs: number
  freeLeftMs: number
  paidMs: number
  /** What is left of the stop that "I'm at the car" gives the clock. */
  pauseLeftMs: number
  freeUntil: number
  cancelAt: number
}

const PAUSE_MS = LIMITS.inspectionPauseMin * MINUTE_MS

/** The waiting clock of a booking. */
export const waitingOf = ({ terms, events }: Pick<Meter, 'terms' | 'events'>, now: number): Waiting => {
  const bookedAt = timeOf(events, 'booked') ?? now
  const arrivedAt = timeOf(events, 'arrived') ?? Infinity
  const freeMs = terms.freeWaitMin * MINUTE_MS
  const longestMs = freeMs + LIMITS.paidWaitMin * MINUTE_MS
  const whenClockShows = (ms: number): number => bookedAt + ms + (arrivedAt <= bookedAt + ms ? PAUSE_MS : 0)

  const stoppedAt = Math.min(meterTime(events, now), timeOf(events, 'unlock_asked') ?? Infinity, timeOf(events, 'driving') ?? Infinity)
  const pausedMs = Math.min(PAUSE_MS, Math.max(0, stoppedAt - arrivedAt))
  const waitedMs = Math.min(longestMs, Math.max(0, stoppedAt - bookedAt - pausedMs))

  return {
    waitedMs,
    freeLeftMs: Math.max(0, freeMs - waitedMs),
    paidMs: Math.max(0, waitedMs - freeMs),
    pauseLeftMs: arrivedAt === Infinity ? 0 : PAUSE_MS - pausedMs,
    freeUntil: whenClockShows(freeMs),
    cancelAt: whenClockShows(longestMs),
  }
}
