import type { Point } from '@hvilina/types/driver'
import type { LatLng, Region } from 'react-native-maps'
import type { MapCamera, Viewport } from '@/ports'

const DEGREES_PER_PX_AT_ZOOM_0 = 360 / 256

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng })

export const viewportOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, widthPx: number): Viewport => ({
  bounds: [longitude - longitudeDelta / 2, latitude - latitudeDelta / 2, longitude + longitudeDelta / 2, latitude + latitudeDelta / 2],
  zoom: Math.log2(DEGREES_PER_PX_AT_ZOOM_0 * widthPx / longitudeDelta),
})

/** Google's fit has no closest zoom, so two more points, a map's width apart at that zoom, hold it back. */
export const cornersOf = ({ points, zoom }: MapCamera, widthPx: number): LatLng[] => {
  const lngs = points.map(({ lng }) => lng)
  const middle = (Math.min(...lngs) + Math.max(...lngs)) / 2
  const reach = DEGREES_PER_PX_AT_ZOOM_0 * widthPx / 2 ** zoom / 2
  const stops = points.slice(0, 1).flatMap(({ lat }) => [{ lat, lng: middle - reach }, { lat, lng: middle + reach }])
  return [...points, ...stops].map(toLatLng)
}
