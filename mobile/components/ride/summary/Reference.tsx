import { formatPlate } from '@hvilina/format'
import type { Rental } from '@hvilina/types'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import Text from '@/components/ui/Text'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import TextButtons from '../TextButtons'

/** Which rental this was, and the ways to its receipt and to a dispute. A booking that was cancelled free has neither. */
const Reference = ({ rental: { id: rentalId, number, car, bookedAt, payment } }: { rental: Rental }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { navigate } = useAppNavigation()
  return (
    <View style={styles.reference}>
      <Text variant="caption" align="center">
        {car.model} · {formatPlate(car.plate)}
        {'\n'}
        {t('ride.number', { number })} · {format.dateTime(bookedAt)}
      </Text>
      {payment && (
        <TextButtons>
          <Button kind="text" label={t('ride.summary.receipt')} onPress={() => navigate('Receipt', { rentalId })} />
          <Button kind="text" label={t('ride.summary.dispute')} onPress={() => navigate('Dispute', { rentalId })} />
        </TextButtons>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  reference: { flexGrow: 1, justifyContent: 'space-between', marginBottom: -16 },
})

export default Reference
