import { polygonsOf } from '@hvilina/rules'
import type { Area, Point } from '@hvilina/types'

const cornersOf = (zones: { polygon: Area }[]): Point[] =>
  zones.flatMap(({ polygon }) => polygonsOf(polygon).flat(2)).map(([lng, lat]) => ({ lat, lng }))

export default cornersOf
