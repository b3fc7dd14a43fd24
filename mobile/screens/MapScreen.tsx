import type { StaticScreenProps } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import CarSheet from '@/components/carSheet/CarSheet'
import FleetControls from '@/components/map/FleetControls'
import FleetMap from '@/components/map/FleetMap'
import useChosenCar from '@/hooks/map/useChosenCar'
import useFleet from '@/hooks/map/useFleet'

const MapScreen = ({ route }: StaticScreenProps<{ carId?: string } | undefined>): ReactElement => {
  const carId = route.params?.carId
  const fleet = useFleet()
  const [height, setHeight] = useState(0)
  // The map turns to the car only once the sheet is up: both moving at once stutter.
  const [sheetUp, setSheetUp] = useState(false)
  const chosen = useChosenCar(carId, sheetUp)
  const framed = sheetUp ? chosen.car : undefined
  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setHeight((known) => nativeEvent.layout.height || known)}>
      <View style={StyleSheet.absoluteFill}><FleetMap cars={fleet.data} greyed={fleet.greyed} chosen={framed} /></View>
      {/* Hidden and not removed, so that the list is where the user left it when the sheet closes. */}
      <View style={[styles.layer, carId ? styles.hidden : null]}><FleetControls fleet={fleet} /></View>
      {carId && height > 0 ? <CarSheet chosen={chosen} fleet={fleet} screenHeight={height} onUp={setSheetUp} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  layer: { flex: 1, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
})

export default MapScreen
