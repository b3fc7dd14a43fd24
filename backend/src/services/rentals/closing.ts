import { billOf, isAtPin, isTrip, LIMITS } from '@hvilina/rules'
import type { ClosedBy, Point } from '@hvilina/types'
import type { CarRow } from '../../models/fleet/tables'
import { release } from '../cars/carStates'
import { IN_TOUCH_MS } from '../cars/report'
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

/** Ending elsewhere costs more, so it takes proof. A car that is out of touch, or was last heard running, may well stand at the pin. */
const isKnownOffPin = (car: CarRow, pin: Point, endedAt: Date): boolean =>
  car.ignitionOff && endedAt.getTime() - car.reportedMs <= IN_TOUCH_MS && !isAtPin(car, pin) && !isAtPin(car.jump ?? car, pin)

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
  if (wasTrip && rental.fixPin && isKnownOffPin(car, rental.fixPin, endedAt)) {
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
