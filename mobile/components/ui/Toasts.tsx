import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { FLOATING, RADIUS, TOUCH } from '@/config/theme'
import type { ToastKind } from '@/utils/toast'
import Banner from './Banner'

const VISIBLE_MS = 5000

const toastIn = (tone: 'success' | 'brand' | 'danger'): ToastConfig[string] => ({ text1 = '', isVisible }) =>
  isVisible && <View style={styles.toast}><Banner tone={tone} text={text1} /></View>

const config: Record<ToastKind, ToastConfig[string]> = { success: toastIn('success'), info: toastIn('brand'), error: toastIn('danger') }

/** Where toasts appear: under a screen's top row, so that they never cover Back. */
const Toasts = (): ReactElement => <Toast config={config} topOffset={useSafeAreaInsets().top + TOUCH + 16} visibilityTime={VISIBLE_MS} />

const styles = StyleSheet.create({
  toast: { ...FLOATING, width: '90%', borderRadius: RADIUS.control },
})

export default Toasts
