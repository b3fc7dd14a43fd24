// Expo compiles only this file. tsx lets it import other TypeScript.
import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import createExpoConfig from './config/expo.config'

export default (): ExpoConfig => {
  const apiUrl = process.env.API_URL
  if (!apiUrl) {
    throw new Error('Set API_URL to the backend\'s address: copy mobile/.env.example to mobile/.env.')
  }
  return createExpoConfig({ apiUrl, assets: './assets' })
}
