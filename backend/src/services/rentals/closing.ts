import { billOf, isAtPin, isTrip, LIMITS } from '@hvilina/rules'
import type { ClosedBy } from '@hvilina/types'
import { release } from '../cars/carStates'
import type { Tx } from '../context'
import type { HeldRental } from './held'
import { kmSince, standingEnd, standingProblem } from './readings'
import { record } from './transitions'

interface Closing {
  /** When the meter stops, unless an unanswered End still stands before that. */
  at: Date
  by: ClosedBy
  free?: boolean
}

/** Finishes a trip or cancels a booking: stops the meter, fixes the bill and releases the car. Saving the rows then pays for it. */
export const close = (tx: Tx, held: HeldRental, { at, by, free }: Closing): void => {
  const { rental, car } = held
  const now = tx.clock.now()
  const firstEnd = standingEnd(rental, car)
  const endedAt = firstEnd && firstEnd < at ? firstEnd : at
  const wasTrip = isTrip(rental.state)

  record(rental, 'closed', endedAt)
  if (wasTrip && now.getTime() - endedAt.getTime() > LIMITS.commandTimeoutMs) {
    record(rental, 'backdated', now)
  }
  if (wasTrip && rental.fixPin && !isAtPin(car, rental.fixPin)) {
    record(rental, 'off_pin', endedAt)
  }
  // A driver who needed staff to end the trip is not to blame for the wait.
  rental.problem = standingProblem(rental, car, by === 'staff' ? undefined : endedAt)
  if (free || rental.problem?.outcome === 'free') {
    record(rental, 'made_free', now)
  }

  Object.assign(rental, billOf(rental, now.getTime()), {
    state: wasTrip ? 'finished' : 'cancelled',
    endedAt,
    releasedAt: now,
    closedBy: by,
    distanceKm: rental.startReading ? kmSince(car, rental.startReading) : 0,
    startReading: null,
    unansweredEnd: null,
  } satisfies Partial<HeldRental['rental']>)
  // A car that was last heard running may be anywhere, and open, until it reports again.
  car.locked &&= car.ignitionOff
  release(tx, car)
}
