import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import DebtBanner from '@/components/billing/DebtBanner'
import Banner from '@/components/ui/Banner'
import useAdapters from '@/hooks/useAdapters'
import useT from '@/hooks/useT'
import { usePositionDenied } from '@/stores/positionStore'

const MapNotices = (): ReactElement => {
  const t = useT()
  const { openSettings } = useAdapters()
  const denied = usePositionDenied()
  return (
    <View style={styles.notices}>
      <DebtBanner />
      {denied && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          text={t('map.noLocation')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notices: { gap: 8, paddingHorizontal: 16 },
})

export default MapNotices
