import type { Rental } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import ChargeBadge from '@/components/billing/ChargeBadge'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { cardShareOf } from '@/utils/payments'

/** What the card pays, whether it has, and the facts of the trip in one line. */
const Outcome = ({ rental }: { rental: Rental }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { state, payment, driveMin, parkMin, distanceKm, lockedAt } = rental
  const facts = [
    format.duration(driveMin + parkMin),
    format.distance(distanceKm * 1000),
    ...(lockedAt ? [t('ride.summary.lockedAt', { time: format.time(lockedAt) })] : []),
  ]
  return (
    <View>
      <Row spread wrap gap={4}>
        <Text variant="display">{format.money(cardShareOf(payment))}</Text>
        <View role="status" aria-live="polite"><ChargeBadge charge={payment} /></View>
      </Row>
      {state === 'finished' && <Text variant="caption">{facts.join(' · ')}</Text>}
    </View>
  )
}

export default Outcome
