import { metresBetween } from '@hvilina/rules'
import type { Point } from '@hvilina/types'

/** Places that are the same on the sketch and on a real map of Minsk. */
export const LANDMARKS = {
  /** Where the test driver stands at first. */
  upperTown: { lat: 53.9036, lng: 27.5572 },
  station: { lat: 53.8915, lng: 27.5510 },
  library: { lat: 53.9330, lng: 27.6440 },
  arena: { lat: 53.9365, lng: 27.4850 },
  botanicalGarden: { lat: 53.9163, lng: 27.6128 },
  airport: { lat: 53.8898, lng: 28.0330 },
  barysaw: { lat: 54.2279, lng: 28.5050 },
  /** Past the border, on the road to Vilnius. */
  lithuania: { lat: 54.5800, lng: 25.5500 },
} as const satisfies Record<string, Point>

export const metresFromTestDriver = (point: Point): number => metresBetween(LANDMARKS.upperTown, point)

/** The cars here are left alone, so that a newcomer finds one close by. */
export const isNearTestDriver = (point: Point): boolean => metresFromTestDriver(point) < 1500
