import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import CityMap, { type CityMapProps } from '@/components/map/CityMap'
import { GUTTER } from '@/config/theme'
import MapBar, { useMapBarHeight } from './MapBar'
import Panel from './Panel'

interface MapLayoutProps {
  /** Memoise its `camera`: the map moves whenever that is another object. */
  map: Omit<CityMapProps, 'padding'>
  /** The controls in the top corners. */
  start?: ReactNode
  end?: ReactNode
  children: ReactNode
  /** Stays in view when the sheet has to scroll. */
  footer?: ReactNode
}

/** A map with a sheet under the thumb. The map aims at what the sheet leaves free. */
const MapLayout = ({ map, start, end, children, footer }: MapLayoutProps): ReactElement => {
  const top = useMapBarHeight()
  const [bottom, setBottom] = useState(0)
  const aim = useMemo(() => ({ camera: { ...map.camera }, padding: { top, bottom } }), [map.camera, top, bottom])
  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{bottom > 0 && <CityMap {...map} {...aim} />}</View>
      <MapBar start={start} end={end} />
      <View style={styles.window} />
      <Panel onLayout={({ nativeEvent }) => setBottom((known) => nativeEvent.layout.height || known)}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content} alwaysBounceVertical={false}>{children}</ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Panel>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  window: { flexGrow: 1, minHeight: 72, pointerEvents: 'none' },
  content: { gap: 12, padding: GUTTER, paddingBottom: 12 },
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 16 },
})

export default MapLayout
