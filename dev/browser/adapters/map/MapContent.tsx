import {
  type BaseMap, baseLayer, destinationIcon, dottedLayer, positionIcon, trackLayer, zonesLayer,
} from '@hvilina/webmap'
import L from 'leaflet'
import { type ReactElement, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import type { MapMarker, MapViewProps } from '@/ports'
import { BASE_MAP_PATH } from '../../../console/consoleApi'
import { CONSOLE_URL } from '../../config'
import Pin from './Pin'
import useLayer from './useLayer'

/** Keeps what the camera shows off the map's edges. */
const MARGIN_PX = 36
const PICTURE = { interactive: false, keyboard: false }

const cityLoaded: Promise<BaseMap> = fetch(CONSOLE_URL + BASE_MAP_PATH).then((response) => response.json())

const useCamera = (map: L.Map, { camera, padding, onViewportChange }: MapViewProps): void => {
  const report = useEffectEvent(() => {
    const view = map.getBounds()
    onViewportChange?.({ bounds: [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()], zoom: map.getZoom() })
  })
  const aim = useEffectEvent((animate: boolean) => map.fitBounds(L.latLngBounds(camera.points), {
    paddingTopLeft: [MARGIN_PX, MARGIN_PX + (padding?.top ?? 0)],
    paddingBottomRight: [MARGIN_PX, MARGIN_PX + (padding?.bottom ?? 0)],
    maxZoom: camera.zoom,
    // Leaflet drops a move that is asked for while it animates a zoom, so only panning is animated.
    ...{ pan: { animate }, zoom: { animate: false } },
  }))
  const aimed = useRef(false)

  useEffect(() => {
    const listener = (): void => report()
    map.on('moveend', listener)
    return () => void map.off('moveend', listener)
  }, [map])

  useEffect(() => {
    aim(aimed.current)
    aimed.current = true
  }, [camera])
}

/** Everything that is drawn on a map that exists. */
const MapContent = ({ map, ...props }: MapViewProps & { map: L.Map }): ReactElement => {
  const { scheme, markers, zones, position, route, track, destination, onMarkerPress, onPress } = props
  const [city, setCity] = useState<BaseMap>({ layers: [] })
  useEffect(() => void cityLoaded.then(setCity), [])

  useCamera(map, props)
  useLayer(map, useMemo(() => baseLayer(city, scheme), [city, scheme]))
  useLayer(map, useMemo(() => zones && zonesLayer(zones.filter(({ kind }) => kind !== 'travel'), scheme), [zones, scheme]))
  useLayer(map, useMemo(() => track && trackLayer(track, scheme), [track, scheme]))
  useLayer(map, useMemo(() => route && dottedLayer(route, scheme), [route, scheme]))
  useLayer(map, useMemo(() => position && L.marker(position, { ...PICTURE, icon: positionIcon(), zIndexOffset: -1000 }), [position]))
  useLayer(map, useMemo(() => destination && L.marker(destination, { ...PICTURE, icon: destinationIcon() }), [destination]))

  useEffect(() => {
    const listener = ({ latlng: { lat, lng } }: L.LeafletMouseEvent): void => onPress?.({ lat, lng })
    map.on('click', listener)
    return () => void map.off('click', listener)
  }, [map, onPress])

  // One function for good, so that a new handler draws no pin again.
  const handler = useRef(onMarkerPress)
  handler.current = onMarkerPress
  const pressPin = useCallback((marker: MapMarker) => handler.current?.(marker), [])

  return <>{markers?.map((marker) => <Pin key={marker.id} {...marker} map={map} scheme={scheme} onPress={onMarkerPress && pressPin} />)}</>
}

export default MapContent
