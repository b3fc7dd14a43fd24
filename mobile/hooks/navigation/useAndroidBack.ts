import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Lets Android's Back close something inside a screen. With null, Back leaves the screen as usual. */
const useAndroidBack = (close: (() => void) | null): void => {
  useFocusEffect(useCallback(() => {
    if (!close || Platform.OS !== 'android') {
      return undefined
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close()
      return true
    })
    return () => subscription.remove()
  }, [close]))
}

export default useAndroidBack
