import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import { messageOf } from './failure'

export type ToastKind = 'success' | 'info' | 'error'

const show = (type: ToastKind, text: string): void => {
  Toast.show({ type, text1: text })
  AccessibilityInfo.announceForAccessibility(text)
}

export const success = (text: string): void => show('success', text)

export const info = (text: string): void => show('info', text)

export const failure = (error: unknown): void => show('error', messageOf(error))
