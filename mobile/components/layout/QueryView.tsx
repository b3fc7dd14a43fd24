import type { ReactNode } from 'react'
import useOnline from '@/hooks/useOnline'
import useT from '@/hooks/useT'
import { messageOf } from '@/utils/failure'
import EmptyState from './EmptyState'
import Loading from './Loading'

interface QueryViewProps<Data> {
  query: { data: Data | undefined, error: Error | null, refetch: () => unknown }
  children: (data: Data) => ReactNode
}

/** A query's data, even stale, or else its loading, offline or failed state. */
const QueryView = <Data extends object | null>({ query, children }: QueryViewProps<Data>): ReactNode => {
  const t = useT()
  const online = useOnline()
  if (query.data !== undefined) {
    return children(query.data)
  }
  if (!query.error) {
    return <Loading />
  }
  return (
    <EmptyState
      icon={online ? 'alert-circle-outline' : 'cloud-off-outline'}
      tone="warning"
      title={t(online ? 'common.notLoaded' : 'common.offline')}
      text={messageOf(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  )
}

export default QueryView
