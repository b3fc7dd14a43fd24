import { polygonsOf } from '@hvilina/rules'
import { type Area, type Position, ZONE_LIMITS, type ZoneDraft } from '@hvilina/types'
import { rewind } from '@turf/rewind'
import { orient2d } from 'robust-predicates'
import AppError from '../../../utils/AppError'
import { findCrossing } from './findCrossing'

type Outlined = Pick<ZoneDraft, 'name' | 'polygon'>

const samePosition = (a: Position | undefined, b: Position | undefined): boolean => a?.[0] === b?.[0] && a?.[1] === b?.[1]

/** Closed, and with no corner twice in a row, as a double click leaves it. */
const tidyRing = (ring: Position[]): Position[] =>
  [...ring, ...ring.slice(0, 1)].filter((corner, index, corners) => !samePosition(corner, corners[index - 1]))

const isFlat = ([first, second, ...rest]: Position[]): boolean =>
  !first || !second || rest.every((corner) => orient2d(...first, ...second, ...corner) === 0)

/** The zone as it is stored: rings closed and wound as RFC 7946 asks. Refuses an outline that has no clear inside. */
export const soundZone = <Zone extends Outlined>(zone: Zone): Zone => {
  const { name, polygon } = zone
  const polygons = polygonsOf(polygon).map((rings) => rings.map(tidyRing))
  const [first, ...others] = polygons
  if (!first || polygons.some((rings) => rings.length === 0 || rings.some(isFlat))) {
    throw new AppError('zone_flat', { name })
  }
  for (const rings of polygons) {
    const crossing = findCrossing(rings)
    if (crossing) {
      const [lng, lat] = crossing.map((degrees) => Number(degrees.toFixed(5)))
      throw new AppError('zone_crosses_itself', { name, lat, lng })
    }
  }
  const area: Area = others.length > 0 ? { type: 'MultiPolygon', coordinates: polygons } : { type: 'Polygon', coordinates: first }
  return { ...zone, polygon: rewind(area) as Area }
}

export const checkCornerCount = (drafts: Outlined[]): void => {
  const corners = drafts.flatMap(({ polygon }) => polygonsOf(polygon).flat(2)).length
  if (corners > ZONE_LIMITS.corners) {
    throw new AppError('zone_too_detailed', { corners, limit: ZONE_LIMITS.corners })
  }
}
