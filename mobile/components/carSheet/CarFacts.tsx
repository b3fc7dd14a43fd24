import { metresBetween } from '@hvilina/rules'
import type { Car } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Icon, { type IconName } from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useLargeType from '@/hooks/useLargeType'
import useT from '@/hooks/useT'
import { usePosition } from '@/stores/positionStore'
import { LONGEST_WALK_M, walkMinutes } from '@/utils/nearby'

const Fact = ({ icon, value, name }: { icon: IconName, value: string, name: string }): ReactElement => (
  <View accessible style={useLargeType() ? styles.line : styles.column}>
    <Icon name={icon} size={20} tone="muted" />
    <Text variant="button" align="center">{value}</Text>
    <Text variant="caption" align="center">{name}</Text>
  </View>
)

const Walk = ({ car }: { car: Car }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const position = usePosition()
  if (!position) {
    return <Fact icon="walk" value="—" name={t('car.noPosition')} />
  }
  const metres = metresBetween(position, car)
  const name = metres > LONGEST_WALK_M ? t('car.away') : t('car.walk', { time: format.duration(walkMinutes(metres)) })
  return <Fact icon="walk" value={format.distance(metres)} name={name} />
}

const CarFacts = ({ car }: { car: Car }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <Card sunken style={!useLargeType() && styles.columns}>
      <Fact icon="gas-station" value={`${car.fuelPct}%`} name={t('car.fuel')} />
      <Fact icon="map-marker-distance" value={format.distance(car.rangeKm * 1000)} name={t('car.range')} />
      <Walk car={car} />
    </Card>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 4, paddingHorizontal: 6, paddingVertical: 10 },
  column: { flex: 1, alignItems: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
})

export default CarFacts
