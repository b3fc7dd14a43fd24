import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import CarDrawing from '@/components/car/CarDrawing'
import Plate from '@/components/car/Plate'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import WaitingNote from './WaitingNote'

/** The car and the price that Unlock commits to. */
const ReadyCard = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const { car, passMinutes, terms: { kind, fix, dailyPrice, driveRate } } = rental
  const price = useFormat().price({ minute: driveRate, pass: driveRate, daily: dailyPrice, fix: fix?.price }[kind] ?? driveRate)
  const tariff = passMinutes > 0 ? 'pass' : kind
  return (
    <Card style={styles.card}>
      <View style={styles.drawing}><CarDrawing car={car} width="100%" /></View>
      <Text variant="title" role="heading" align="center">{car.model}</Text>
      <Plate plate={car.plate} />
      <Text variant="strong" align="center" style={styles.price}>{t(`ride.inspection.starts.${tariff}`, { price })}</Text>
      <Text align="center"><WaitingNote rental={rental} /></Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  drawing: { width: '75%' },
  price: { marginTop: 8 },
})

export default ReadyCard
