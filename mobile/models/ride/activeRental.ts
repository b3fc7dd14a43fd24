import { LIMITS, MINUTE_MS, tripMs } from '@hvilina/rules'
import type { Bill, Point, Rental } from '@hvilina/types/driver'

/**
 * A booking or a trip, less what time alone changes: the phone works the bill out by itself.
 * A poll that brings no news so leaves it the same object, and redraws nothing.
 */
export interface ActiveRental extends Omit<Rental, keyof Bill | 'serverTime' | 'live'> {
  live: NonNullable<Rental['live']>
}

export interface RentalProps {
  rental: ActiveRental
}

export const toActive = (rental: Rental): ActiveRental | null => {
  const { driveMin, parkMin, waitPaidMin, passMinUsed, lines, costTotal, serverTime, live, ...facts } = rental
  return live && { ...facts, live }
}

/** Where a Fix trip was quoted to; null on the other tariffs. */
export const pinOf = ({ fixDestLat: lat, fixDestLng: lng }: ActiveRental): Point | null =>
  (lat === null || lng === null ? null : { lat, lng })

export const needsFuel = ({ live }: ActiveRental): boolean => live.fuelPct < LIMITS.refuelBelowPct

/** Whether a problem reported now should make the rental free. The server has the last word. */
export const isEarly = ({ events, distanceKm }: ActiveRental, now: number): boolean =>
  tripMs(events, now) <= LIMITS.problemMin * MINUTE_MS && distanceKm * 1000 <= LIMITS.problemM
