import { happened, LIMITS, MINUTE_MS, SECOND_MS, waitingOf } from '@hvilina/rules'
import type { Meter } from '@hvilina/types/driver'

interface WaitingPhase {
  /** `stopped` is the time for the inspection; `unbilled` follows an unlock that the car left unanswered. */
  name: 'free' | 'stopped' | 'paid' | 'unbilled'
  /** In whole seconds, so that a countdown shows 0:00 only at its end. */
  leftMs: number
  /** What is left of the phase, from 0 to 1. */
  share: number
  cancelAt: number
}

/** The part of a booking's waiting that runs now. */
export const waitingPhaseOf = (meter: Meter, now: number): WaitingPhase => {
  const { freeLeftMs, paidMs, pauseLeftMs, cancelAt } = waitingOf(meter, now)
  const phase = (name: WaitingPhase['name'], leftMs: number, lengthMin: number): WaitingPhase => ({
    name,
    leftMs: Math.ceil(leftMs / SECOND_MS) * SECOND_MS,
    share: leftMs > 0 ? Math.min(1, leftMs / (lengthMin * MINUTE_MS)) : 0,
    cancelAt,
  })

  if (happened(meter.events, 'unlock_asked')) {
    return phase('unbilled', cancelAt - now, meter.terms.freeWaitMin + LIMITS.paidWaitMin)
  }
  if (pauseLeftMs > 0) {
    return phase('stopped', pauseLeftMs, LIMITS.inspectionPauseMin)
  }
  return paidMs > 0 ? phase('paid', cancelAt - now, LIMITS.paidWaitMin) : phase('free', freeLeftMs, meter.terms.freeWaitMin)
}
