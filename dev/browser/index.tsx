import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import App from '@/App'
import { createApiClient } from '../apiClient'
import { consoleApi } from '../console/consoleApi'
import createAdapters from './adapters/createAdapters'
import { CONSOLE_URL } from './config'
import Desk from './Desk'

createApiClient(CONSOLE_URL)(consoleApi.addresses).then((addresses) => {
  const adapters = createAdapters(addresses.mobileApi)
  registerRootComponent(() => <Desk addresses={addresses}><App adapters={adapters} /></Desk>)
})
