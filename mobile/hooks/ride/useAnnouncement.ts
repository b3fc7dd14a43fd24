import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has VoiceOver read a text whenever it changes. iOS has no live regions: elsewhere `aria-live` does this. */
const useAnnouncement = (text: string | null): void => {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
    }
  }, [text])
}

export default useAnnouncement
