import { isActive } from '@hvilina/rules'
import type { Rental } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import CarDrawing from '@/components/car/CarDrawing'
import Badge from '@/components/ui/Badge'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { RADIUS } from '@/config/theme'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useColours from '@/hooks/useColours'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { cardShareOf } from '@/utils/payments'
import ChargeBadge from './ChargeBadge'

/** Only what is out of the ordinary gets a badge. */
const useBadges = ({ state, payment }: Rental): ReactElement[] => {
  const t = useT()
  const charges = payment ? [payment, ...payment.fines] : []
  const unpaid = charges.find(({ chargeStatus }) => chargeStatus !== 'paid')
  return [
    isActive(state) && <Badge key="running" tone="brand" label={t('billing.history.running')} />,
    unpaid !== undefined && <ChargeBadge key="unpaid" charge={unpaid} />,
    charges.length > 1 && <Badge key="fine" tone="warning" label={t('billing.bill.fine')} />,
    charges.some(({ creditNotes }) => creditNotes.length > 0) && <Badge key="corrected" tone="success" label={t('billing.credit.title')} />,
  ].filter((badge) => badge !== false)
}

const HistoryRow = ({ rental }: { rental: Rental }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { surface, line } = useColours()
  const { navigate } = useAppNavigation()
  const badges = useBadges(rental)
  const { id: rentalId, state, car, bookedAt, driveMin, parkMin, distanceKm, payment } = rental
  const facts = [
    format.time(bookedAt),
    ...(state === 'finished' ? [format.duration(driveMin + parkMin), format.distance(distanceKm * 1000)] : []),
    ...(state === 'cancelled' ? [t('billing.history.cancelled')] : []),
  ]
  return (
    <Touchable onPress={() => navigate('Summary', { rentalId })} style={[styles.row, { backgroundColor: surface }]}>
      <View style={[styles.picture, { backgroundColor: line }]}><CarDrawing car={car} width={56} /></View>
      <View style={styles.texts}>
        <Row spread wrap gap={0}>
          <Text variant="strong">{car.model}</Text>
          {!isActive(state) && <Text variant="strong">{format.money(cardShareOf(payment))}</Text>}
        </Row>
        <Text variant="caption">{facts.join(' · ')}</Text>
        {badges.length > 0 && <Row wrap gap={4} style={styles.badges}>{badges}</Row>}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 16, borderRadius: RADIUS.control },
  picture: { paddingHorizontal: 4, paddingVertical: 12, borderRadius: RADIUS.badge },
  texts: { flex: 1 },
  badges: { marginTop: 6 },
})

export default HistoryRow
