import type { Car, Point } from '@hvilina/types/driver'

const WALK_M_PER_MIN = 80

/** Farther than this, nobody walks to a car. */
export const LONGEST_WALK_M = 5000

export const walkMinutes = (metres: number): number => Math.max(1, Math.round(metres / WALK_M_PER_MIN))

/** A measure that orders a city's points by their distance from an origin, with no trigonometry for each of thousands of cars. */
const remotenessFrom = (origin: Point): (point: Point) => number => {
  const squeeze = Math.cos(origin.lat * Math.PI / 180)
  return ({ lat, lng }) => (lat - origin.lat) ** 2 + ((lng - origin.lng) * squeeze) ** 2
}

export const nearestFirst = (cars: Car[], origin: Point): Car[] => {
  const remotenessOf = remotenessFrom(origin)
  return cars.map((car) => ({ car, far: remotenessOf(car) })).sort((a, b) => a.far - b.far).map(({ car }) => car)
}

export const nearestCar = (cars: Car[], origin: Point, exceptId?: string): Car | undefined => {
  const remotenessOf = remotenessFrom(origin)
  let nearest: Car | undefined
  let least = Infinity
  for (const car of cars) {
    const far = remotenessOf(car)
    if (far < least && car.id !== exceptId) {
      [nearest, least] = [car, far]
    }
  }
  return nearest
}
