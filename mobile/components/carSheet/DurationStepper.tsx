import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { IconName } from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'
import RoundButton from '@/components/ui/RoundButton'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useLargeType from '@/hooks/useLargeType'
import useT from '@/hooks/useT'

/** The steps widen, so that both a quarter of an hour and a weekend are a few taps away. */
const STEPS_MIN = [0, 5, 10, 15, 20, 25, 30, 45, ...[1, 1.5, 2, 3, 4, 6, 8, 12, 24, 48, 72].map((hours) => hours * 60)]

interface DurationStepperProps {
  icon: IconName
  title: string
  minutes: number
  least: number
  onChange: (minutes: number) => void
}

const DurationStepper = ({ icon, title, minutes, least, onChange }: DurationStepperProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const less = Math.max(least, ...STEPS_MIN.filter((step) => step < minutes))
  const more = STEPS_MIN.find((step) => step > minutes) ?? minutes
  const stepper = (
    <Row gap={0} style={styles.stepper}>
      <RoundButton kind="plain" icon="minus" label={t('car.compare.less', { title })} onPress={() => onChange(less)} />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>{format.duration(minutes)}</Text>
      <RoundButton kind="plain" icon="plus" label={t('car.compare.more', { title })} onPress={() => onChange(more)} />
    </Row>
  )
  return useLargeType() ? <><ListRow title={title} />{stepper}</> : <ListRow icon={icon} title={title} trailing={stepper} />
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 1, marginHorizontal: -12 },
  value: { minWidth: 56 },
})

export default DurationStepper
