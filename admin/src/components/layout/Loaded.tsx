import CloudOffOutlined from '@mui/icons-material/CloudOffOutlined'
import { Button } from '@mui/material'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import Empty from '@/components/layout/Empty'
import Loading from '@/components/layout/Loading'
import { strings } from '@/lang/common'

interface LoadedProps<Data> {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/** Shows a query's data, or that it is loading, or why it failed. Data that is already there outlasts a failed refresh. */
const Loaded = <Data extends object | null>({ query, children }: LoadedProps<Data>): ReactNode => {
  if (query.data !== undefined) {
    return children(query.data)
  }
  return query.error ? (
    <Empty icon={<CloudOffOutlined />} tone="danger" title={strings.FAILED} hint={query.error.message}>
      <Button variant="outlined" onClick={() => query.refetch()}>{strings.TRY_AGAIN}</Button>
    </Empty>
  ) : <Loading />
}

export default Loaded
