import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium'
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold'
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import * as Font from 'expo-font'
import { useEffect, useState } from 'react'
import type { Adapters } from '@/ports'
import { setAddress } from '@/services/apiClient'
import { watchConnectivity } from '@/services/connectivity'
import { restoreQueries } from '@/services/offlineCache'
import { restoreStores } from '@/stores/keptStore'
import { restoreSession } from '@/stores/sessionStore'

/** Nothing here waits for the network, and the app starts even where a step fails. */
const startUp = async ({ apiUrl, tokenStore }: Adapters): Promise<void> => {
  setAddress(apiUrl)
  watchConnectivity()
  await Promise.allSettled([
    Font.loadAsync({ Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...MaterialCommunityIcons.font }),
    restoreStores(),
    restoreSession(tokenStore).then(restoreQueries),
  ])
}

/** Whether the first screen can be drawn. */
const useStartUp = (adapters: Adapters): boolean => {
  const [ready, setReady] = useState(false)
  useEffect(() => {
    void startUp(adapters).then(() => setReady(true))
  }, [adapters])
  return ready
}

export default useStartUp
