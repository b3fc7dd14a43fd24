import { formatPlate } from '@hvilina/format'
import { fixedColours } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { FONTS } from '@/config/theme'
import useSettings from '@/hooks/useSettings'

/** Black on white in both themes, as on the car. */
const Plate = ({ plate }: { plate: string }): ReactElement => (
  <Row gap={4} style={styles.plate}>
    <Text variant="label" style={styles.region} aria-hidden>{useSettings().country.region}</Text>
    <Text variant="label" style={styles.number}>{formatPlate(plate)}</Text>
  </Row>
)

const { ink, white } = fixedColours

const styles = StyleSheet.create({
  plate: { paddingHorizontal: 7, paddingVertical: 3, borderWidth: 1.2, borderRadius: 6, borderColor: ink, backgroundColor: white },
  region: { fontSize: 9, color: ink },
  number: { fontFamily: FONTS.extraBold, color: ink },
})

export default Plate
