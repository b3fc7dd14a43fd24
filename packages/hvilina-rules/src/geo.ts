import type { Point } from '@hvilina/types'
import { distance } from '@turf/distance'

export const metresBetween = (a: Point, b: Point): number => distance([a.lng, a.lat], [b.lng, b.lat], { units: 'meters' })

/** Judged in the whole metres that a screen shows, the limit included. */
export const isWithin = (metres: number, a: Point, b: Point): boolean => Math.round(metresBetween(a, b)) <= metres
