import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import DebtBanner from '@/components/billing/DebtBanner'
import StaleNotice from '@/components/layout/StaleNotice'
import Banner from '@/components/ui/Banner'
import type { Fleet } from '@/hooks/map/useFleet'
import useAdapters from '@/hooks/useAdapters'
import useT from '@/hooks/useT'
import { usePositionDenied } from '@/stores/positionStore'

const MapNotices = ({ fleet }: { fleet: Fleet }): ReactElement => {
  const t = useT()
  const { openSettings } = useAdapters()
  const denied = usePositionDenied()
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.frame} contentContainerStyle={styles.notices}>
      <StaleNotice queries={[fleet]} />
      <DebtBanner />
      {denied && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          text={t('map.noLocation')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, maxHeight: '36%' },
  notices: { gap: 8, paddingHorizontal: 16 },
})

export default MapNotices
