import { type ReactElement, useMemo } from 'react'
import { FlatList, ScrollView, StyleSheet } from 'react-native'
import Panel from '@/components/layout/Panel'
import Badge from '@/components/ui/Badge'
import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { GUTTER, TOUCH } from '@/config/theme'
import type { Fleet } from '@/hooks/map/useFleet'
import useSettings from '@/hooks/useSettings'
import useT from '@/hooks/useT'
import { coverMap } from '@/stores/mapStore'
import { usePosition } from '@/stores/positionStore'
import { nearestCar, nearestFirst } from '@/utils/nearby'
import CarRow from './CarRow'
import NoCars from './NoCars'
import RadarButton from './RadarButton'

interface FleetPanelProps {
  fleet: Fleet
  /** Shows every car, and not only the nearest. */
  listed: boolean
  /** Null where there is no map to go back to. */
  onToggle: (() => void) | null
}

const FleetPanel = ({ fleet, listed, onToggle }: FleetPanelProps): ReactElement => {
  const t = useT()
  const { centre } = useSettings().country
  const origin = usePosition() ?? centre
  const cars = useMemo(() => (listed ? nearestFirst(fleet.data ?? [], origin) : []), [listed, fleet.data, origin])
  const first = cars[0] ?? nearestCar(fleet.data ?? [], origin)
  const nearest = first ? <CarRow car={first} greyed={fleet.greyed} nearest /> : <NoCars fleet={fleet} />

  return (
    <Panel style={listed && styles.tall} onLayout={({ nativeEvent }) => coverMap(listed ? 0 : nativeEvent.layout.height)}>
      <Row style={styles.header}>
        <Row wrap style={styles.count}>
          <Text variant="heading" role="heading">{fleet.data ? t('map.carsFree', { count: fleet.data.length }) : t('map.cars')}</Text>
          {fleet.offline && <Badge tone="warning" icon="cloud-off-outline" label={t('common.offline')} />}
        </Row>
        {onToggle
          ? <Button kind="text" label={t(listed ? 'map.showMap' : 'map.showList')} onPress={onToggle} />
          : <RadarButton kind="plain" />}
      </Row>
      {listed
        ? (
            <FlatList
              data={cars}
              renderItem={({ item, index }) => <CarRow car={item} greyed={fleet.greyed} nearest={index === 0} />}
              ListEmptyComponent={nearest}
              windowSize={5}
              contentContainerStyle={styles.rows}
            />
          )
        : <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.rows}>{nearest}</ScrollView>}
    </Panel>
  )
}

const styles = StyleSheet.create({
  tall: { flex: 1, marginTop: 8 },
  header: { minHeight: TOUCH, marginTop: 10, paddingLeft: GUTTER, paddingRight: GUTTER - 10 },
  count: { flex: 1 },
  rows: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 16 },
})

export default FleetPanel
