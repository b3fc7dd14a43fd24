import * as Font from 'expo-font'
import { useEffect, useState } from 'react'
import Manrope_500Medium from '@/assets/fonts/Manrope_500Medium.ttf'
import Manrope_700Bold from '@/assets/fonts/Manrope_700Bold.ttf'
import Manrope_800ExtraBold from '@/assets/fonts/Manrope_800ExtraBold.ttf'
import { Glyph } from '@/components/ui/Icon'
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
    Font.loadAsync({ Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...Glyph.font }),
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
