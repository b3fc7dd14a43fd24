import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import App from '@/App'
import deviceAdapters from '@/device'
import type { Adapters } from '@/ports'
import localPurchases from '../app/localPurchases'
import pollingPush from '../app/pollingPush'

const [devHost = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? []

/** A development build: the phone's own adapters, and stand-ins for what needs a vendor. */
const adapters: Adapters = {
  ...deviceAdapters,
  apiUrl: deviceAdapters.apiUrl.replace('localhost', devHost),
  push: pollingPush,
  purchases: localPurchases,
}

registerRootComponent(() => <App adapters={adapters} />)
