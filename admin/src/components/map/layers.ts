import { HOUR_MS } from '@hvilina/rules'
import { baseMapApi, type CarClass, fleetApi, type Point, type StoredBaseMap, type Zone } from '@hvilina/types'
import { baseLayer, carPin, destinationIcon, fitPoints, trackLayer, zonesLayer } from '@hvilina/webmap'
import L from 'leaflet'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { useMap } from '@/context/MapContext'
import useApi from '@/hooks/useApi'
import useLayer from '@/hooks/useLayer'

// Children of a CityMap. They draw on it and render nothing themselves.

const STREET_ZOOM = 14.5

const creditOf = ({ attribution, tileUrl, layers }: StoredBaseMap): string =>
  attribution ?? (tileUrl ? '' : [...new Set(layers.flatMap((layer) => layer.attribution ?? []))].join(' · '))

export const Ground = (): null => {
  const { data } = useApi(baseMapApi.read, { staleTime: HOUR_MS })
  useLayer(useMemo(() => data && baseLayer({ ...data, attribution: creditOf(data) }, 'light'), [data]))
  return null
}

/** The zones in force, unless others are given. */
export const ZonesLayer = ({ zones }: { zones?: Pick<Zone, 'kind' | 'polygon'>[] }): null => {
  const inForce = useApi(fleetApi.zones, { enabled: !zones }).data
  const shown = zones ?? inForce
  useLayer(useMemo(() => shown && zonesLayer(shown, 'light'), [shown]))
  return null
}

export const TrackLayer = ({ points }: { points: Point[] }): null => {
  useLayer(useMemo(() => trackLayer(points, 'light'), [points]))
  return null
}

export const CarPin = ({ lat, lng, label, carClass }: Point & { label: string, carClass: CarClass }): null => {
  useLayer(useMemo(() => carPin({ lat, lng }, { label, carClass }), [lat, lng, label, carClass]))
  return null
}

export const PlacePin = ({ lat, lng }: Point): null => {
  useLayer(useMemo(() => L.marker({ lat, lng }, { icon: destinationIcon(), interactive: false, keyboard: false }), [lat, lng]))
  return null
}

/** Brings the points into view once there are some, and then leaves the view to the operator. A new `key` does it again. */
export const FitView = ({ points }: { points: Point[] }): null => {
  const map = useMap()
  const fit = useEffectEvent(() => fitPoints(map, points))
  const ready = points.length > 0
  useEffect(() => fit(), [map, ready])
  return null
}

/** Opens on a point at street level, and follows it when it moves out of sight. */
export const KeepInView = ({ lat, lng }: Point): null => {
  const map = useMap()
  const open = useEffectEvent(() => void map.setView({ lat, lng }, STREET_ZOOM, { animate: false }))
  useEffect(() => open(), [map])
  useEffect(() => void map.panInside({ lat, lng }, { padding: [48, 48] }), [map, lat, lng])
  return null
}
