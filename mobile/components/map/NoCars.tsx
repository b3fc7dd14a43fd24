import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import Banner from '@/components/ui/Banner'
import ListRow from '@/components/ui/ListRow'
import type { Fleet } from '@/hooks/map/useFleet'
import useColours from '@/hooks/useColours'
import useT from '@/hooks/useT'
import { clearFilters } from '@/stores/filterStore'
import { messageOf } from '@/utils/failure'

/** Why the panel shows no car, and what to do about it. It is low, so that the map stays in view. */
const NoCars = ({ fleet }: { fleet: Fleet }): ReactElement => {
  const t = useT()
  const { brand } = useColours()
  if (fleet.filtered) {
    return <Banner icon="filter-outline" text={t('map.noMatch')} action={{ label: t('map.clearFilters'), onPress: clearFilters }} />
  }
  if (fleet.data) {
    return <Banner icon="radar" text={t('map.allTaken')} />
  }
  return fleet.error
    ? <Banner tone="warning" text={messageOf(fleet.error)} action={{ label: t('common.retry'), onPress: fleet.refetch }} />
    : <ListRow leading={<ActivityIndicator color={brand} aria-hidden />} title={t('map.searching')} />
}

export default NoCars
