import { stopwatch } from '@hvilina/format'
import { startedMinutes } from '@hvilina/rules'
import type { Terms } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/ui/Card'
import ProgressBar from '@/components/ui/ProgressBar'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import type { Allowance } from '@/models/ride/allowance'

interface AllowanceBarProps {
  allowance: Allowance
  terms: Terms
  now: number
}

/** What is left of the paid day, the Fix quote or the Pass, and what minutes cost after it. */
const AllowanceBar = ({ allowance: { kind, leftMs, totalMs }, terms, now }: AllowanceBarProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const left = { until: format.dateTime(now + leftMs), countdown: stopwatch(leftMs), minutes: format.duration(startedMinutes(leftMs)) }
  const prices = {
    rate: format.money(terms.driveRate),
    day: format.price(terms.dailyPrice ?? 0),
    quoted: format.duration(terms.fix?.quotedMin ?? 0),
  }
  return (
    <Card sunken style={styles.card}>
      {leftMs > 0
        ? <Text variant="label">{t(`ride.allowance.${kind}.left`, left)}</Text>
        : <Text variant="label" tone="warning">{t(`ride.allowance.${kind}.over`)}</Text>}
      <ProgressBar share={leftMs / totalMs} label={t(`ride.allowance.${kind}.name`)} />
      <Text variant="caption">{t(`ride.allowance.${kind}.beyond`, prices)}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 12, paddingVertical: 12 },
})

export default AllowanceBar
