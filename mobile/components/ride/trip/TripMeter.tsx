import { stopwatch } from '@hvilina/format'
import { billOf, HOUR_MS, tripMs } from '@hvilina/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useNow from '@/hooks/useNow'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { allowanceOf } from '@/models/ride/allowance'
import AllowanceBar from './AllowanceBar'

/** All of a trip that changes by the second. It prices with the server's own function, and so runs on offline. */
const TripMeter = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const now = useNow()
  const elapsedMs = tripMs(rental.events, now)
  const figures = elapsedMs >= HOUR_MS && styles.longFigures
  const allowance = allowanceOf(rental, now)
  const parked = rental.state === 'parked'
  const covered = allowance && allowance.leftMs > 0 && !(allowance.kind === 'pass' && parked)
  const rate = format.money(parked ? rental.terms.parkRate : rental.terms.driveRate)
  return (
    <>
      <View>
        <Row spread wrap gap={0}>
          <Text variant="display" role="timer" style={figures}>{stopwatch(elapsedMs)}</Text>
          <Text variant="display" style={figures}>{format.money(billOf(rental, now).costTotal)}</Text>
        </Row>
        <Row spread>
          <Text variant="caption">{covered ? t(`ride.allowance.${allowance.kind}.name`) : t('ride.trip.rate', { rate })}</Text>
          <Text variant="caption" align="right">{t('ride.trip.distance', { distance: format.distance(rental.distanceKm * 1000) })}</Text>
        </Row>
      </View>
      {allowance && <AllowanceBar allowance={allowance} terms={rental.terms} now={now} />}
    </>
  )
}

const styles = StyleSheet.create({
  longFigures: { fontSize: 30 },
})

export default TripMeter
