import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FLOATING, RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'

/** A sheet that stays at the bottom of the map, clear of the home bar. */
const Panel = ({ style, ...props }: ViewProps): ReactElement => (
  <View style={[styles.panel, { backgroundColor: useColours().surface, paddingBottom: useSafeAreaInsets().bottom }, style]} {...props} />
)

const styles = StyleSheet.create({
  panel: { ...FLOATING, flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
})

export default Panel
