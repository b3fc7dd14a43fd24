import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Row from '@/components/ui/Row'
import { TOUCH } from '@/config/theme'

const MARGIN = 12

/** How far down the bar reaches. */
export const useMapBarHeight = (): number => useSafeAreaInsets().top + MARGIN + TOUCH

/** The row of controls at the top of a map. */
const MapBar = ({ start, end }: { start?: ReactNode, end?: ReactNode }): ReactElement => (
  <Row spread style={[styles.bar, { marginTop: useSafeAreaInsets().top + MARGIN }]}>
    <View style={styles.start}>{start}</View>
    {end}
  </Row>
)

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH, paddingHorizontal: 16, pointerEvents: 'box-none' },
  start: { flexShrink: 1 },
})

export default MapBar
