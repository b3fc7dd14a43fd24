import { memo, type ReactElement, useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import MapBar from '@/components/layout/MapBar'
import RoundButton from '@/components/ui/RoundButton'
import type { Fleet } from '@/hooks/map/useFleet'
import useAndroidBack from '@/hooks/navigation/useAndroidBack'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useAdapters from '@/hooks/useAdapters'
import useT from '@/hooks/useT'
import AccountChip from './AccountChip'
import FilterBar from './FilterBar'
import FleetPanel from './FleetPanel'
import LocateButton from './LocateButton'
import MapNotices from './MapNotices'
import RadarButton from './RadarButton'

/** All that lies over the map while no car is chosen. */
const FleetControls = ({ fleet }: { fleet: Fleet }): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const hasMap = useAdapters().MapView !== undefined
  const [listAsked, setListAsked] = useState(false)
  const toggleList = useCallback(() => setListAsked((asked) => !asked), [])
  const listed = listAsked || !hasMap
  useAndroidBack(listAsked ? toggleList : null)

  return (
    <>
      <MapBar start={<RoundButton icon="menu" label={t('menu.title')} onPress={() => navigate('Menu')} />} end={<AccountChip />} />
      <FilterBar />
      <MapNotices fleet={fleet} />
      {!listed && (
        <View style={styles.window}>
          <RadarButton kind="floating" />
          <LocateButton />
        </View>
      )}
      <FleetPanel fleet={fleet} listed={listed} onToggle={hasMap ? toggleList : null} />
    </>
  )
}

const styles = StyleSheet.create({
  window: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end', gap: 12, padding: 16, pointerEvents: 'box-none' },
})

export default memo(FleetControls)
