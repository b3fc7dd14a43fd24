import type { Palette } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Text from '@/components/ui/Text'

/** Where the label would get less room than this, the value moves under it. */
const LABEL_WIDTH = 110

interface FigureProps {
  label: string
  value: string
  tone?: keyof Palette
}

/** One line of a bill or of a price list. A screen reader takes its label and its value together. */
const Figure = ({ label, value, tone }: FigureProps): ReactElement => (
  <View accessible style={styles.row}>
    <Text tone={tone} style={[styles.label, { flexBasis: LABEL_WIDTH * useWindowDimensions().fontScale }]}>{label}</Text>
    <Text tone={tone === 'muted' ? 'text' : tone} variant="strong" align="right">{value}</Text>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 12 },
  label: { flexGrow: 1 },
})

export default Figure
