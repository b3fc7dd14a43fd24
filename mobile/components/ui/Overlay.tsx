import { Portal } from '@gorhom/portal'
import { type ReactElement, type ReactNode, useId } from 'react'
import { StyleSheet, View } from 'react-native'

/** A layer over the whole navigator. Unlike a native Modal, it leaves toasts in view. */
const Overlay = ({ children }: { children: ReactNode }): ReactElement => (
  <Portal>
    {/* The host draws its layers as one list, so each needs a key. */}
    <View key={useId()} collapsable={false} style={StyleSheet.absoluteFill}>{children}</View>
  </Portal>
)

export default Overlay
