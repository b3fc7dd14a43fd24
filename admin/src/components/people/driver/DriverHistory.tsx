import { type BonusEntry, driverApi } from '@hvilina/types'
import RedeemOutlined from '@mui/icons-material/RedeemOutlined'
import { Tab, Tabs } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import Empty from '@/components/layout/Empty'
import Loaded from '@/components/layout/Loaded'
import Panel from '@/components/layout/Panel'
import Grid from '@/components/lists/Grid'
import Pager from '@/components/lists/Pager'
import RentalList from '@/components/support/RentalList'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import useFilters from '@/hooks/useFilters'
import { strings } from '@/lang/people/drivers'

const BonusList = ({ id, cursor }: { id: string, cursor?: string }): ReactNode => {
  const { format } = useOffice()
  const columns: GridColDef<BonusEntry>[] = [
    { field: 'createdAt', headerName: strings.WHEN, width: 190, valueFormatter: (at) => format.dateTime(at) },
    { field: 'reason', headerName: strings.WHAT_FOR, flex: 1, valueFormatter: (_, { reason }) => strings.BONUS_REASONS[reason] },
    { field: 'amount', headerName: strings.AMOUNT, type: 'number', width: 130, valueFormatter: (kopecks) => format.money(kopecks) },
  ]
  return (
    <Loaded query={useApi(driverApi.bonuses, { params: { id }, query: { cursor } })}>
      {({ items, next }) => (items.length === 0
        ? <Empty icon={<RedeemOutlined />} title={strings.NO_BONUSES} />
        : <Pager next={next}><Grid label={strings.BONUSES} rows={items} columns={columns} disableColumnSorting /></Pager>)}
    </Loaded>
  )
}

const DriverHistory = ({ id }: { id: string }): ReactNode => {
  const [filters, setFilters] = useFilters()
  const tab = filters.tab === 'bonuses' ? 'bonuses' : 'rentals'
  return (
    <Panel sx={{ flex: '3 1 760px', pt: 0.5 }}>
      <Tabs value={tab} onChange={(_, chosen) => setFilters({ tab: chosen })}>
        <Tab value="rentals" label={strings.RENTALS} />
        <Tab value="bonuses" label={strings.BONUSES} />
      </Tabs>
      {tab === 'rentals' ? <RentalList userId={id} /> : <BonusList id={id} cursor={filters.cursor} />}
    </Panel>
  )
}

export default DriverHistory
