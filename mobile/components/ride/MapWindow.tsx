import type { Rental } from '@hvilina/types/driver'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import CarDrawing from '@/components/car/CarDrawing'
import useAdapters from '@/hooks/useAdapters'

const DRAWING = { width: 240, room: 120 }

/** The space above a rental's sheet. A build with no map shows the car there, where it fits. */
const MapWindow = ({ car }: Pick<Rental, 'car'>): ReactElement => {
  const { MapView } = useAdapters()
  const [fits, setFits] = useState(false)
  return (
    <View style={styles.window} onLayout={({ nativeEvent }) => setFits(nativeEvent.layout.height >= DRAWING.room)}>
      {!MapView && fits && <View style={styles.drawing}><CarDrawing car={car} width="100%" /></View>}
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flexGrow: 1, minHeight: 24, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  drawing: { position: 'absolute', width: DRAWING.width },
})

export default MapWindow
