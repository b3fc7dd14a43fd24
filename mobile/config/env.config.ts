import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** What `expo.config.ts` takes from the environment into a build. */
export interface BuildSettings {
  apiUrl: string
  hasMapsKey: Partial<Record<typeof Platform.OS, boolean>>
}

const settings = Constants.expoConfig?.extra as BuildSettings

export const API_URL = settings.apiUrl

/** Mounting Google's map without a key crashes the app. */
export const HAS_MAPS_KEY = settings.hasMapsKey[Platform.OS] === true
