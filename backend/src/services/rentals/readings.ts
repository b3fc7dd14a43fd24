import { isWithin, LIMITS, MINUTE_MS } from '@hvilina/rules'
import type { CarRow } from '../../models/fleet/tables'
import type { Reading, RentalRow } from '../../models/rentals/tables'

type Gauges = Omit<Reading, 'ms'> & Pick<CarRow, 'ranMs'>

/** Odometers may count in whole kilometres, so one tick proves no drive. */
const ODOMETER_TICK_KM = 1

export const readingOf = ({ lat, lng, odometerKm, trackedKm, runCount }: Gauges, at: Date): Reading =>
  ({ lat, lng, odometerKm, trackedKm, runCount, ms: at.getTime() })

/** By the odometer, else by the track. */
export const kmSince = (car: Gauges, reading: Reading): number => {
  const counted = car.odometerKm === null || reading.odometerKm === null ? -1 : car.odometerKm - reading.odometerKm
  return Math.round((counted >= 0 ? counted : car.trackedKm - reading.trackedKm) * 1000) / 1000
}

export const hasRunSince = (car: Gauges, { runCount, ms }: Pick<Reading, 'runCount' | 'ms'>): boolean =>
  car.runCount > runCount && car.ranMs >= ms

/** Near where it stood, and not back from a round trip. */
export const hasStayedWithin = (metres: number, car: Gauges, reading: Reading): boolean =>
  isWithin(metres, car, reading) && kmSince(car, reading) <= ODOMETER_TICK_KM

/** It ran, or moved further than GPS noise explains. */
export const hasClearlyLeft = (car: Gauges, reading: Reading): boolean =>
  hasRunSince(car, reading) || !hasStayedWithin(LIMITS.gpsNoiseM, car, reading)

/** The fair meter: the time of an End that got no answer, for as long as the car has neither moved nor run since. */
export const standingEnd = ({ unansweredEnd: end }: Pick<RentalRow, 'unansweredEnd'>, car: Gauges): Date | null =>
  (end && !hasRunSince(car, end) && hasStayedWithin(LIMITS.fairMeterM, car, end) ? new Date(end.ms) : null)

export const problemEndBy = ({ ms }: { ms: number }): Date => new Date(ms + LIMITS.problemEndMin * MINUTE_MS)

/** A problem reported on a trip counts only if the driver then leaves the car, there and soon. With no `endedAt`, any time will do. */
export const standingProblem = ({ problem, startReading }: RentalRow, car: Gauges, endedAt?: Date): RentalRow['problem'] => {
  const isLate = problem && endedAt && endedAt > problemEndBy(problem)
  const droveOn = problem && startReading && (isLate || !hasStayedWithin(LIMITS.problemM, car, startReading))
  return droveOn ? { ...problem, outcome: 'noted' } : problem
}
