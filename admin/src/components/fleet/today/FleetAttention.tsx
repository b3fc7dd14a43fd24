import { todayApi } from '@hvilina/types'
import { type ReactNode, useDeferredValue } from 'react'
import AttentionList from '@/components/fleet/today/AttentionList'
import Loaded from '@/components/layout/Loaded'
import { LIVE } from '@/config/refresh'
import useApi from '@/hooks/useApi'

const FleetAttention = (): ReactNode => {
  const attention = useApi(todayApi.attention, { query: {}, ...LIVE })
  // Rendered in slices, so that a long list does not hold up the map beside it.
  const deferred = useDeferredValue(attention.data)
  return <Loaded query={attention}>{(data) => <AttentionList attention={deferred ?? data} />}</Loaded>
}

export default FleetAttention
