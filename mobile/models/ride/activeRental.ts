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
