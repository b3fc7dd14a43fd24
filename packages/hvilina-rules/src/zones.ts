import type { Area, Point, Zone, ZoneKind } from '@hvilina/types'
import { bbox } from '@turf/bbox'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import { nearestPointOnLine } from '@turf/nearest-point-on-line'
import { metresBetween } from './geo'
import { LIMITS } from './limits'

type Polygon = Extract<Area, { type: 'Polygon' }>

/** Zones made ready for many lookups: plain polygons by kind, each with its bounding box. */
export type ZoneMap = Record<ZoneKind, Polygon[]>

type ZoneRefusal = 'outside_zone' | 'no_parking'

export const polygonsOf = (area: Area): Polygon['coordinates'][] => (area.type === 'Polygon' ? [area.coordinates] : area.coordinates)

export const toZoneMap = (zones: Pick<Zone, 'kind' | 'polygon'>[]): ZoneMap => {
  const map: ZoneMap = { start_finish: [], travel: [], no_parking: [] }
  for (const zone of zones) {
    for (const coordinates of polygonsOf(zone.polygon)) {
      const polygon: Polygon = { type: 'Polygon', coordinates }
      map[zone.kind].push(Object.assign(polygon, { bbox: bbox(polygon) }))
    }
  }
  return map
}

/** The boundary counts as inside. */
const covers = (polygons: Polygon[], { lat, lng }: Point): boolean => polygons.some((polygon) => booleanPointInPolygon([lng, lat], polygon))

const metresToEdge = (polygons: Polygon[], point: Point): number => {
  if (polygons.length === 0) {
    return Infinity
  }
  const coordinates = polygons.flatMap((polygon) => polygon.coordinates)
  const [lng = 0, lat = 0] = nearestPointOnLine({ type: 'MultiLineString', coordinates }, [point.lng, point.lat]).geometry.coordinates
  return metresBetween(point, { lat, lng })
}

/** Why a trip can't end at a point, or null where it can. */
export const zoneRefusal = (zones: ZoneMap, point: Point): ZoneRefusal | null => {
  if (covers(zones.no_parking, point)) {
    return 'no_parking'
  }
  return covers(zones.start_finish, point) ? null : 'outside_zone'
}

/** The straight line out of the no-parking zone, or into the zone where trips end; 0 where a trip can end already. */
export const metresToFinish = (zones: ZoneMap, point: Point): number => {
  if (!covers(zones.start_finish, point)) {
    return metresToEdge(zones.start_finish, point)
  }
  return Math.max(0, ...zones.no_parking.filter((zone) => covers([zone], point)).map((zone) => metresToEdge([zone], point)))
}

/** With no travel zone drawn, a car may go anywhere. */
export const isInTravelZone = (zones: ZoneMap, point: Point): boolean =>
  zones.travel.length === 0 || covers(zones.start_finish, point) || covers(zones.travel, point)

/** Outside the travel zone by more than GPS noise explains. */
export const isClearlyAbroad = (zones: ZoneMap, point: Point): boolean =>
  !isInTravelZone(zones, point) && metresToEdge(zones.travel, point) > LIMITS.gpsNoiseM
