import type { Endpoint, Page } from '@hvilina/types'
import SearchOffOutlined from '@mui/icons-material/SearchOffOutlined'
import { Button } from '@mui/material'
import type { GridSortDirection, GridValidRowModel } from '@mui/x-data-grid'
import { keepPreviousData } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import type { z } from 'zod'
import Empty from '@/components/layout/Empty'
import Loaded from '@/components/layout/Loaded'
import Grid, { type GridProps } from '@/components/lists/Grid'
import Pager from '@/components/lists/Pager'
import useApi from '@/hooks/useApi'
import useFilters from '@/hooks/useFilters'
import { strings } from '@/lang/common'

type ListEndpoint<Row> = Pick<Endpoint, 'method' | 'path' | 'summary'> & { query: z.ZodObject, reply: z.ZodType<Page<Row>> }

interface ServerGridProps<Row extends GridValidRowModel> extends Omit<GridProps<NoInfer<Row>>, 'rows'> {
  endpoint: ListEndpoint<Row>
  /** Filters that the page sets, and the operator can't. */
  fixed?: Record<string, string | undefined>
  /** Shown when there are no rows and no filter is to blame. */
  empty: ReactNode
  refetchInterval?: number
}

/** A list that the server filters, sorts and pages by what stands in the URL. A column sorts if its field is a sort key of the endpoint. */
const ServerGrid = <Row extends GridValidRowModel>(props: ServerGridProps<Row>): ReactNode => {
  const { endpoint, fixed, empty, refetchInterval, columns, ...gridProps } = props
  const [inUrl, setFilters] = useFilters()
  const { shape } = endpoint.query
  const accepts = (name: string, value: unknown): boolean => Object.hasOwn(shape, name) && shape[name].safeParse(value).success
  const asked = Object.fromEntries(Object.entries(inUrl).filter(([name, value]) => accepts(name, value)))
  const { sort, order, cursor, ...filters } = asked
  const list = useApi(endpoint, { query: { ...asked, ...fixed }, placeholderData: keepPreviousData, refetchInterval })

  const noMatches = Object.keys(filters).length > 0 && (
    <Empty icon={<SearchOffOutlined />} title={strings.NO_MATCHES}>
      <Button onClick={() => setFilters(Object.fromEntries(Object.keys(filters).map((name) => [name, ''])))}>{strings.CLEAR_FILTERS}</Button>
    </Empty>
  )

  return (
    <Loaded query={list}>
      {({ items, next }) => (
        <Pager next={list.isPlaceholderData ? null : next}>
          {items.length === 0 ? noMatches || empty : (
            <Grid
              {...gridProps}
              rows={items}
              columns={columns.map((column) => ({ ...column, sortable: accepts('sort', column.field) }))}
              sortingMode="server"
              sortingOrder={['desc', 'asc']}
              sortModel={[{ field: shape.sort.parse(sort), sort: shape.order.parse(order) as GridSortDirection }]}
              onSortModelChange={([by]) => by?.sort && setFilters({ sort: by.field, order: by.sort })}
            />
          )}
        </Pager>
      )}
    </Loaded>
  )
}

export default ServerGrid
