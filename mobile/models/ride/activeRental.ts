import { LIMITS, MINUTE_MS, tripMs } from '@hvilina/rules'
import type { Point, Rental } from '@hvilina/types'

/** A booking or a trip. It has no `serverTime`, so a poll that brings no news leaves it the same object and redraws nothing. */
export interface ActiveRental extends Omit<Rental, 'serverTime' | 'live'> {
  live: NonNullable<Rental['live']>
}

export interface RentalProps {
  rental: ActiveRental
}

export const toActive = ({ serverTime, live, ...rental }: Rental): ActiveRental | null => live && { ...rental, live }

/** Where a Fix trip was quoted to; null on the other tariffs. */
export const pinOf = ({ fixDestLat: lat, fixDestLng: lng }: ActiveRental): Point | null =>
  (lat === null || lng === null ? null : { lat, lng })

export const needsFuel = ({ live }: ActiveRental): boolean => live.fuelPct < LIMITS.refuelBelowPct

/** Whether a problem reported now should make the rental free. The server has the last word. */
export const isEarly = ({ events, distanceKm }: ActiveRental, now: number): boolean =>
  tripMs(events, now) <= LIMITS.problemMin * MINUTE_MS && distanceKm * 1000 <= LIMITS.problemM
