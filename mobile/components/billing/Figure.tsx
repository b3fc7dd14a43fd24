import type { Palette } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'

interface FigureProps {
  label: string
  value: string
  tone?: keyof Palette
}

/** One line of a bill or of a price list. A screen reader takes its label and its value together. */
const Figure = ({ label, value, tone }: FigureProps): ReactElement => (
  <Row accessible gap={12} style={styles.row}>
    <Text tone={tone} style={styles.label}>{label}</Text>
    <Text tone={tone === 'muted' ? 'text' : tone} variant="strong" align="right" style={styles.value}>{value}</Text>
  </Row>
)

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
})

export default Figure
