import { metresBetween } from '@hvilina/rules'
import type { Car, Point } from '@hvilina/types'

const WALK_M_PER_MIN = 80

/** Farther than this, nobody walks to a car. */
export const LONGEST_WALK_M = 5000

export const walkMinutes = (metres: number): number => Math.max(1, Math.round(metres / WALK_M_PER_MIN))

export const nearestFirst = (cars: Car[], point: Point): Car[] =>
  cars.map((car) => ({ car, metres: metresBetween(point, car) })).sort((a, b) => a.metres - b.metres).map(({ car }) => car)
