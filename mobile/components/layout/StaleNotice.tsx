import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import Banner from '@/components/ui/Banner'
import useOnline from '@/hooks/useOnline'
import useT from '@/hooks/useT'

export interface ShownQuery {
  isRefetchError: boolean
  refetch: () => unknown
}

interface StaleNoticeProps {
  queries: ShownQuery[]
  style?: StyleProp<ViewStyle>
}

/**
 * Says that held answers are on show because their refresh failed, and reads them again on request.
 * It is silent while the phone is offline: each screen says that by itself, and a reconnect refreshes.
 */
const StaleNotice = ({ queries, style }: StaleNoticeProps): ReactNode => {
  const t = useT()
  const online = useOnline()
  const stale = queries.filter((query) => query.isRefetchError)
  const retry = useMutation({ mutationFn: () => Promise.all(stale.map((query) => query.refetch())) })
  return online && stale.length > 0 && (
    <View style={style}>
      <Banner tone="warning" text={t('common.stale')} action={{ label: t('common.retry'), busy: retry.isPending, onPress: retry.mutate }} />
    </View>
  )
}

export default StaleNotice
