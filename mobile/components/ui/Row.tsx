import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

interface RowProps extends ViewProps {
  gap?: number
  /** Pushes the first and the last child to the ends. */
  spread?: boolean
  wrap?: boolean
}

const Row = ({ gap = 8, spread, wrap, style, ...props }: RowProps): ReactElement => (
  <View style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
})

export default Row
