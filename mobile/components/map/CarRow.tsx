import { metresBetween } from '@hvilina/rules'
import type { Car } from '@hvilina/types/driver'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import CarDrawing from '@/components/car/CarDrawing'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import useShowMap from '@/hooks/navigation/useShowMap'
import useFormat from '@/hooks/useFormat'
import useLargeType from '@/hooks/useLargeType'
import useT from '@/hooks/useT'
import useTariffs from '@/hooks/useTariffs'
import { usePosition } from '@/stores/positionStore'
import { LONGEST_WALK_M, walkMinutes } from '@/utils/nearby'
import { tariffOf } from '@/utils/tariffs'

interface CarRowProps {
  car: Car
  greyed?: boolean
  nearest?: boolean
}

/** A free car in a list. A tap opens its sheet. */
const CarRow = ({ car, greyed, nearest }: CarRowProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const showMap = useShowMap()
  const large = useLargeType()
  const position = usePosition()
  const tariff = tariffOf(useTariffs().data, car.class, 'minute')

  const wayOf = (metres: number): string =>
    (metres > LONGEST_WALK_M ? format.distance(metres) : t('car.walk', { time: format.duration(walkMinutes(metres)) }))
  const carClass = t(`car.classes.${car.class}`)
  const way = position && wayOf(metresBetween(position, car))
  const fuel = t('map.fuelLevel', { pct: car.fuelPct })
  const rate = tariff && format.money(tariff.driveRate)
  const tone = greyed ? 'muted' : 'text'
  const label = [nearest && t('map.nearest'), car.model, carClass, way, fuel, rate && `${rate} ${t('map.perMinute')}`]

  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={() => showMap(car.id)} style={[styles.car, !large && styles.row]}>
      {!large && <View style={[styles.drawing, greyed && styles.greyed]}><CarDrawing car={car} width="100%" /></View>}
      <View style={!large && styles.texts}>
        <Text variant="strong" tone={tone}>{car.model}</Text>
        <Text variant="caption">{way ?? carClass} · {fuel}</Text>
      </View>
      {rate && (
        <View style={large && styles.row}>
          <Text variant="strong" tone={tone} align="right">{rate}</Text>
          <Text variant="caption" align="right">{t('map.perMinute')}</Text>
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  car: { paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  drawing: { width: '25%', maxWidth: 100 },
  greyed: { opacity: 0.45 },
  texts: { flex: 1 },
})

export default memo(CarRow)
