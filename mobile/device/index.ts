import * as Device from 'expo-device'
import { Linking } from 'react-native'
import { API_URL, HAS_MAPS_KEY } from '@/config/env.config'
import type { Adapters } from '@/ports'
import camera from './camera'
import CardForm from './CardForm'
import DatePicker from './DatePicker'
import GoogleMap from './map/GoogleMap'
import notifications from './notifications'
import position from './position'
import sharePdf from './sharePdf'
import tokenStore from './tokenStore'

/** The adapters of a real phone. Push and purchases need a vendor, so an entry point adds those. */
const deviceAdapters: Adapters = {
  apiUrl: API_URL,
  deviceName: Device.modelName ?? '',
  MapView: HAS_MAPS_KEY ? GoogleMap : undefined,
  DatePicker,
  CardForm,
  position,
  camera,
  tokenStore,
  notifications,
  openSettings: () => Linking.openSettings(),
  sharePdf,
}

export default deviceAdapters
