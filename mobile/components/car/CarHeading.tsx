import { CLASS_TONES } from '@hvilina/theme'
import type { Rental } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Badge from '@/components/ui/Badge'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useT from '@/hooks/useT'
import CarDrawing from './CarDrawing'
import Plate from './Plate'

/** All that a driver finds a car by: its model, plate, class and shape. */
const CarHeading = ({ car }: { car: Rental['car'] }): ReactElement => {
  const t = useT()
  return (
    <Row>
      <View style={styles.texts}>
        <Text variant="title" role="heading">{car.model}</Text>
        <Row wrap gap={6}>
          <Plate plate={car.plate} />
          <Badge tone={CLASS_TONES[car.class]} label={t(`car.classes.${car.class}`)} />
        </Row>
      </View>
      <View style={styles.drawing}><CarDrawing car={car} width="100%" /></View>
    </Row>
  )
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1, gap: 6, marginRight: 'auto' },
  drawing: { flex: 1, minWidth: 64, maxWidth: 132 },
})

export default CarHeading
