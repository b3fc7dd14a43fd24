import { stopwatch } from '@hvilina/format'
import { billOf } from '@hvilina/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ProgressBar from '@/components/ui/ProgressBar'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useAnnouncement from '@/hooks/ride/useAnnouncement'
import useFormat from '@/hooks/useFormat'
import useLargeType from '@/hooks/useLargeType'
import useNow from '@/hooks/useNow'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { waitingPhaseOf } from '@/models/ride/waitingPhase'

/** Counts down the free waiting, and then the paid waiting that ends in the booking's cancellation. */
const WaitingClock = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const large = useLargeType()
  const now = useNow()
  const { name, leftMs, share, cancelAt } = waitingPhaseOf(rental, now)
  const label = t(`ride.waiting.${name}.label`)
  const prices = { rate: format.money(rental.terms.parkRate), cost: format.money(billOf(rental, now).costTotal) }
  useAnnouncement(label)
  return (
    <View style={styles.clock}>
      <Row spread wrap={large} gap={large ? 0 : 12}>
        <View style={large ? styles.ownLine : styles.time}>
          <Text variant="caption" tone={name === 'paid' ? 'warning' : 'muted'} aria-live="polite">{label}</Text>
          <Text variant="display" role="timer">{stopwatch(leftMs)}</Text>
        </View>
        <Text variant="caption" style={large ? styles.ownLine : styles.terms}>
          {t(`ride.waiting.${name}.terms`, prices)}
          {'\n'}
          {t('ride.waiting.cancelledAt', { time: format.time(cancelAt) })}
        </Text>
      </Row>
      <ProgressBar share={share} label={label} tone={name === 'paid' ? 'warning' : 'brand'} />
    </View>
  )
}

const styles = StyleSheet.create({
  clock: { gap: 8, marginBottom: 8 },
  time: { maxWidth: '60%' },
  terms: { flex: 1, textAlign: 'right' },
  ownLine: { width: '100%' },
})

export default WaitingClock
