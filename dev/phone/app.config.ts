import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import createExpoConfig from '../../mobile/config/expo.config'

// The entry puts the address of the machine that serves the bundle in place of localhost.
export default (): ExpoConfig => createExpoConfig({ apiUrl: `http://localhost:${process.env.PORT ?? 4000}`, assets: '../../mobile/assets' })
