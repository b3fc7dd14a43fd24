import { type DisputeRow, officeDisputeApi } from '@hvilina/types'
import TaskAltOutlined from '@mui/icons-material/TaskAltOutlined'
import { Tab, Tabs } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import Empty from '@/components/layout/Empty'
import Page from '@/components/layout/Page'
import Panel from '@/components/layout/Panel'
import { FilterBar, PeriodFilter, TextFilter } from '@/components/lists/filters'
import ServerGrid from '@/components/lists/ServerGrid'
import { rentalOf, useColumns } from '@/components/support/columns'
import TwoLines from '@/components/support/TwoLines'
import useFilters from '@/hooks/useFilters'
import { strings } from '@/lang/support/disputes'
import { strings as lists } from '@/lang/support/lists'

const Disputes = (): ReactNode => {
  const [filters, setFilters] = useFilters()
  const column = useColumns<DisputeRow>()
  const open = filters.status !== 'resolved'

  const columns: GridColDef<DisputeRow>[] = [
    column.time('createdAt', strings.OPENED),
    column.driver,
    { field: 'text', headerName: strings.TEXT, flex: 2.4, minWidth: 220 },
    {
      field: 'rentalNumber',
      headerName: lists.RENTAL,
      renderCell: ({ row }) => <TwoLines note={lists.CHARGE_KINDS[row.about]}>{row.rentalNumber}</TwoLines>,
    },
    column.money('billed', lists.BILLED),
    ...open ? [] : [column.money('credited', lists.CREDITED)],
  ]
  const empty = open
    ? <Empty icon={<TaskAltOutlined />} tone="success" title={strings.NONE_OPEN} hint={strings.WHERE_FROM} />
    : <Empty title={strings.NONE_RESOLVED} />

  return (
    <Page title={strings.DISPUTES}>
      <Panel sx={{ flex: 1, pt: 0.5 }}>
        <Tabs value={open ? '' : 'resolved'} onChange={(_, status: string) => setFilters({ status, order: status && 'desc' })}>
          <Tab value="" label={strings.OPEN_TAB} />
          <Tab value="resolved" label={strings.RESOLVED_TAB} />
        </Tabs>
        <FilterBar>
          <TextFilter name="driver" label={lists.DRIVER} placeholder={lists.PHONE_OR_NAME} />
          <PeriodFilter />
        </FilterBar>
        <ServerGrid label={strings.DISPUTES} endpoint={officeDisputeApi.list} columns={columns} rowLink={rentalOf} empty={empty} />
      </Panel>
    </Page>
  )
}

export default Disputes
