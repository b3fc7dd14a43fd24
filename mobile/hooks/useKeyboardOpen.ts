import { useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

const subscribe = (onChange: () => void): (() => void) => {
  const subscriptions = [Keyboard.addListener('keyboardDidShow', onChange), Keyboard.addListener('keyboardDidHide', onChange)]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

/** Above a small phone's keyboard, a footer of two rows would leave no room for the field. */
const useKeyboardOpen = (): boolean => useSyncExternalStore(subscribe, () => Keyboard.isVisible())

export default useKeyboardOpen
