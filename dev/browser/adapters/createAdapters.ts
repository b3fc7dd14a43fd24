import type { Adapters } from '@/ports'
import localPurchases from '../../app/localPurchases'
import pollingPush from '../../app/pollingPush'
import useHandset from '../useHandset'
import camera from './camera'
import CardForm from './CardForm'
import DatePicker from './DatePicker'
import MapView from './map/MapView'
import { notifications } from './notifications'
import position from './position'

/** Browser versions of all that the app takes from a phone. */
const createAdapters = (apiUrl: string): Adapters => ({
  apiUrl,
  deviceName: 'Browser',
  MapView: useHandset.getState().hasMap ? MapView : undefined,
  DatePicker,
  CardForm,
  position,
  camera,
  notifications,
  push: pollingPush,
  purchases: localPurchases,
  tokenStore: {
    read: async () => useHandset.getState().token,
    write: async (token) => void useHandset.setState({ token }),
    clear: async () => void useHandset.setState({ token: null }),
  },
  // As if the user allowed everything there and came back.
  openSettings: async () => void useHandset.setState({ locationAllowed: true, cameraAllowed: true }),
  sharePdf: async (download, bytes) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }))
    Object.assign(document.createElement('a'), { href, download }).click()
  },
})

export default createAdapters
