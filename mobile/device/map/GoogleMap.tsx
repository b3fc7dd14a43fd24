import { mapColours, palettes } from '@hvilina/theme'
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import MapView, { type MapPressEvent, Polyline, PROVIDER_GOOGLE } from 'react-native-maps'
import type { MapMarker, MapViewProps } from '@/ports'
import { cornersOf, toLatLng, viewportOf } from './geometry'
import mapStyleOf from './mapStyle'
import { FleetPin, PlacePin } from './Pins'
import ZoneShapes from './ZoneShapes'

/** Keeps a pin at the edge of what the camera shows whole. */
const MARGIN = 40
const EDGE_PADDING = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN }

const GoogleMap = (props: MapViewProps): ReactElement => {
  const { scheme, camera, padding, still, markers, greyed, zones, position, route, track, destination } = props
  const { brand } = palettes[scheme]
  const map = useRef<MapView>(null)
  const aimed = useRef(false)
  const [ready, setReady] = useState(false)
  const [width, setWidth] = useState(0)

  useEffect(() => {
    if (ready && width > 0 && camera.points.length > 0) {
      map.current?.fitToCoordinates(cornersOf(camera, width - 2 * MARGIN), { edgePadding: EDGE_PADDING, animated: aimed.current })
      aimed.current = true
    }
  }, [camera, ready, width])

  // The pins get one handler for good, or a new one would draw them all again.
  const onMarkerPress = useRef(props.onMarkerPress)
  useEffect(() => {
    onMarkerPress.current = props.onMarkerPress
  })
  const pressMarker = useCallback((marker: MapMarker) => onMarkerPress.current?.(marker), [])

  const press = ({ nativeEvent: { action, coordinate } }: MapPressEvent): void => {
    if (action !== 'marker-press') {
      props.onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
    }
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={[StyleSheet.absoluteFill, still && styles.still]}
      customMapStyle={mapStyleOf(scheme)}
      loadingBackgroundColor={mapColours[scheme].land}
      mapPadding={{ top: 0, bottom: 0, ...padding, left: 0, right: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => aimed.current && props.onViewportChange?.(viewportOf(region, width))}
      onPress={press}
    >
      {zones && <ZoneShapes zones={zones} scheme={scheme} />}
      {route && <Polyline coordinates={route.map(toLatLng)} strokeColor={brand} strokeWidth={4} lineCap="round" lineDashPattern={[4, 10]} />}
      {track && <Polyline coordinates={track.map(toLatLng)} strokeColor={brand} strokeWidth={5} lineCap="round" lineJoin="round" />}
      {track?.[0] && <PlacePin kind="start" point={track[0]} />}
      {position && <PlacePin kind="position" point={position} />}
      {destination && <PlacePin kind="destination" point={destination} />}
      {markers?.map((marker) => <FleetPin key={`${scheme}:${marker.id}`} {...marker} greyed={greyed} onPress={pressMarker} />)}
    </MapView>
  )
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
})

export default GoogleMap
