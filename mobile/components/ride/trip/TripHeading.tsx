import type { ReactElement } from 'react'
import { View } from 'react-native'
import Plate from '@/components/car/Plate'
import Badge from '@/components/ui/Badge'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useAnnouncement from '@/hooks/ride/useAnnouncement'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { needsFuel, type RentalProps } from '@/models/ride/activeRental'

const STATES = {
  driving: { tone: 'success', icon: 'steering' },
  /** Locked, and still billed as driving. */
  locked: { tone: 'warning', icon: 'lock' },
  parked: { tone: 'brand', icon: 'parking' },
} as const

const TripHeading = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { locked, fuelPct, rangeKm } = rental.live
  const unparked = locked ? 'locked' : 'driving'
  const state = rental.state === 'parked' ? 'parked' : unparked
  const label = t(`ride.trip.${state}`)
  useAnnouncement(label)
  return (
    <Row spread wrap>
      <View role="status" aria-live="polite"><Badge label={label} {...STATES[state]} /></View>
      <Row wrap>
        <Plate plate={rental.car.plate} />
        <Row gap={4} accessible role="img" aria-label={t('ride.trip.fuel', { percent: fuelPct, range: format.distance(rangeKm * 1000) })}>
          <Icon name="gas-station" size={18} tone={needsFuel(rental) ? 'warning' : 'muted'} />
          <Text variant="strong">{fuelPct}%</Text>
        </Row>
      </Row>
    </Row>
  )
}

export default TripHeading
