import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes over Android's Back, and returns what gives it up again: the shape of an effect. */
export const onAndroidBack = (close: (() => void) | null): (() => void) | undefined => {
  if (!close || Platform.OS !== 'android') {
    return undefined
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    close()
    return true
  })
  return () => subscription.remove()
}

/** Lets Android's Back close something inside a screen. With null, Back leaves the screen as usual. */
const useAndroidBack = (close: (() => void) | null): void => {
  useFocusEffect(useCallback(() => onAndroidBack(close), [close]))
}

export default useAndroidBack
