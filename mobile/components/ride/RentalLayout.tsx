import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import MapBar, { useMapBarHeight } from '@/components/layout/MapBar'
import Panel from '@/components/layout/Panel'
import CityMap, { type CityMapProps } from '@/components/map/CityMap'
import RoundButton from '@/components/ui/RoundButton'
import Row from '@/components/ui/Row'
import { GUTTER } from '@/config/theme'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import ConnectionNotice from './ConnectionNotice'
import HelpButton from './HelpButton'
import MapWindow from './MapWindow'

interface RentalLayoutProps extends RentalProps {
  map: Omit<CityMapProps, 'car' | 'padding'>
  /** Stands over the map, beside the menu. */
  chip?: ReactNode
  /** They stand first in the sheet, which grows upwards: no button moves under the thumb. */
  notices?: ReactNode
  children: ReactNode
  /** Stays in view when the sheet has to scroll. */
  footer?: ReactNode
}

/** The frame of a booking and of a trip: a sheet under the thumb, and a map that aims at what the sheet leaves free. */
const RentalLayout = ({ rental: { car, live }, map, chip, notices, children, footer }: RentalLayoutProps): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const sheet = useRef<ScrollView>(null)
  const top = useMapBarHeight()
  const [bottom, setBottom] = useState(0)
  const aim = useMemo(() => ({ camera: { ...map.camera }, padding: { top, bottom } }), [map.camera, top, bottom])
  const menu = <RoundButton icon="menu" label={t('menu.title')} onPress={() => navigate('Menu')} />
  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{bottom > 0 && <CityMap {...map} {...aim} car={{ ...car, ...live }} />}</View>
      <MapBar start={<Row>{menu}{chip}</Row>} end={<HelpButton />} />
      <MapWindow car={car} />
      <Panel onLayout={({ nativeEvent }) => setBottom((known) => nativeEvent.layout.height || known)} style={styles.panel}>
        <ScrollView ref={sheet} tabIndex={0} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <View style={styles.notices} onLayout={() => sheet.current?.scrollTo({ y: 0 })}>
            <ConnectionNotice />
            {notices}
          </View>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Panel>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: { paddingTop: 12 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 8 },
  notices: { gap: 8 },
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 16 },
})

export default RentalLayout
