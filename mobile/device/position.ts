import type { Point } from '@hvilina/types/driver'
import * as Location from 'expo-location'
import type { Position } from '@/ports'

const STEP_M = 5

const pointOf = ({ coords }: Location.LocationObject): Point => ({ lat: coords.latitude, lng: coords.longitude })

/** An approximate position is off by kilometres, so its owner would never come within reach of a car. */
const isPrecise = ({ granted, ios, android }: Location.LocationPermissionResponse): boolean =>
  granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse'

const position: Position = {
  requestPermission: async () => isPrecise(await Location.requestForegroundPermissionsAsync()),
  hasPermission: async () => isPrecise(await Location.getForegroundPermissionsAsync()),
  current: async () => pointOf(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  watch: async (listener) => {
    // Android's "turn on location" dialog sends the app to the background, and each return starts a new watch: it would never close.
    const options = { accuracy: Location.Accuracy.High, distanceInterval: STEP_M, mayShowUserSettingsDialog: false }
    const subscription = await Location.watchPositionAsync(options, (location) => listener(pointOf(location)))
    return () => subscription.remove()
  },
}

export default position
