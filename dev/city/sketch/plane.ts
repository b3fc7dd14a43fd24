import { BELARUS, type Point } from '@hvilina/types'

/** Metres east and north of the city's centre. */
export type Vec = readonly [x: number, y: number]

export const plus = (a: Vec, b: Vec): Vec => [a[0] + b[0], a[1] + b[1]]
export const minus = (a: Vec, b: Vec): Vec => [a[0] - b[0], a[1] - b[1]]
export const times = (a: Vec, factor: number): Vec => [a[0] * factor, a[1] * factor]
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1]
export const across = ([x, y]: Vec): Vec => [-y, x]
export const gap = (a: Vec, b: Vec): number => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2)
export const heading = (from: Vec, to: Vec): Vec => times(minus(to, from), 1 / gap(from, to))
export const mix = (a: Vec, b: Vec, share: number): Vec => plus(a, times(minus(b, a), share))
export const middleOf = (points: Vec[]): Vec => times(points.reduce(plus), 1 / points.length)

/** The bearing is in degrees clockwise from north. */
export const polar = (bearing: number, metres: number): Vec =>
  [Math.sin(bearing * Math.PI / 180) * metres, Math.cos(bearing * Math.PI / 180) * metres]

export const pairsOf = <Item>(items: Item[]): [Item, Item][] => items.slice(1).map((item, index) => [items[index] as Item, item])

export const closed = <Item>(ring: Item[]): Item[] => [...ring, ...ring.slice(0, 1)]

/** The same line with no step longer than `metres`. */
export const stepped = (line: Vec[], metres: number): Vec[] => [
  ...pairsOf(line).flatMap(([from, to]) => {
    const length = Math.ceil(gap(from, to) / metres)
    return Array.from({ length }, (_, step) => mix(from, to, step / length))
  }),
  ...line.slice(-1),
]

/** Cuts every corner off a line. */
export const rounded = (line: Vec[]): Vec[] => pairsOf(line).flatMap(([from, to]) => [mix(from, to, 0.25), mix(from, to, 0.75)])

const { centre } = BELARUS
const METRES_PER_LAT = 111_200
const METRES_PER_LNG = METRES_PER_LAT * Math.cos(centre.lat * Math.PI / 180)

export const toVec = ({ lat, lng }: Point): Vec => [(lng - centre.lng) * METRES_PER_LNG, (lat - centre.lat) * METRES_PER_LAT]

const toFiveDecimals = (degrees: number): number => Math.round(degrees * 1e5) / 1e5

/** Bends the plane gently on its way to the globe, so that no street is as straight as the ruler that drew it. */
export const toPosition = ([x, y]: Vec): [number, number] => {
  const east = x + 120 * Math.sin(y / 1150) + 34 * Math.sin((x + 1.7 * y) / 640)
  const north = y + 110 * Math.sin(x / 1300) + 34 * Math.sin((y - 1.6 * x) / 590)
  return [toFiveDecimals(centre.lng + east / METRES_PER_LNG), toFiveDecimals(centre.lat + north / METRES_PER_LAT)]
}
