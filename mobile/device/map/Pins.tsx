import { PIN } from '@hvilina/theme'
import type { Point } from '@hvilina/types/driver'
import { memo, type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Marker } from 'react-native-maps'
import comfortChosen from '@/assets/markers/comfort-chosen.png'
import comfort from '@/assets/markers/comfort.png'
import destination from '@/assets/markers/destination.png'
import economyChosen from '@/assets/markers/economy-chosen.png'
import economy from '@/assets/markers/economy.png'
import position from '@/assets/markers/position.png'
import premiumChosen from '@/assets/markers/premium-chosen.png'
import premium from '@/assets/markers/premium.png'
import start from '@/assets/markers/start.png'
import Text from '@/components/ui/Text'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import type { MapMarker } from '@/ports'
import { toLatLng } from './geometry'

const CENTRE = { x: 0.5, y: 0.5 }

const CAR_IMAGES = { economy, comfort, premium }
const CHOSEN_IMAGES = { economy: economyChosen, comfort: comfortChosen, premium: premiumChosen }

const PLACES = {
  position: { image: position, anchor: CENTRE, zIndex: 0 },
  start: { image: start, anchor: CENTRE, zIndex: 0 },
  // Under its point, the image has room for the shadow.
  destination: { image: destination, anchor: { x: 0.5, y: 0.85 }, zIndex: 2 },
}

export const PlacePin = ({ kind, point }: { kind: keyof typeof PLACES, point: Point }): ReactElement => (
  <Marker identifier={kind} coordinate={toLatLng(point)} tappable={false} tracksViewChanges={false} {...PLACES[kind]} />
)

const Count = ({ count, onLayout }: { count: number, onLayout: () => void }): ReactElement => {
  const { line, surface } = useColours()
  return (
    <View style={[styles.cluster, { backgroundColor: surface, borderColor: line }]}>
      <Text variant="label" allowFontScaling={false} onLayout={onLayout}>{count}</Text>
    </View>
  )
}

type FleetPinProps = MapMarker & { greyed?: boolean, onPress: (marker: MapMarker) => void }

/** The marker's fields are its props, so that it is drawn again only when one of them changes. */
export const FleetPin = memo(({ greyed, onPress, ...marker }: FleetPinProps): ReactElement => {
  // The map shows a picture of a cluster's view, and one that is taken before the layout is blank.
  const [laidOut, setLaidOut] = useState(false)
  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker)}
      anchor={CENTRE}
      zIndex={1}
      opacity={greyed ? 0.45 : 1}
      image={marker.kind === 'car' ? (marker.chosen ? CHOSEN_IMAGES : CAR_IMAGES)[marker.class] : undefined}
      tracksViewChanges={marker.kind === 'cluster' && !laidOut}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      {marker.kind === 'cluster' ? <Count count={marker.count} onLayout={() => setLaidOut(true)} /> : null}
    </Marker>
  )
})

const styles = StyleSheet.create({
  cluster: {
    width: PIN.clusterSize,
    height: PIN.clusterSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
  },
})
