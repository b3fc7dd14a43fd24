import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

/** Tells react-query when the phone is offline or the app is in the background, where polling stops. */
export const watchConnectivity = (): void => {
  // NetInfo's own probe would call a third party, and a wrong "unreachable" must never keep a driver from the car.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  onlineManager.setEventListener((setOnline) => NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)))
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'))
    return () => subscription.remove()
  })
}
