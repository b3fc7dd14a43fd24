import type { Formatter } from '@hvilina/format'
import { pricingApi, type Promo } from '@hvilina/types'
import SellOutlined from '@mui/icons-material/SellOutlined'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import AddButton from '@/components/forms/AddButton'
import DialogButton from '@/components/forms/DialogButton'
import Empty from '@/components/layout/Empty'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import actionsColumn from '@/components/lists/actionsColumn'
import { FilterBar, TextFilter } from '@/components/lists/filters'
import ServerGrid from '@/components/lists/ServerGrid'
import PromoDialog from '@/components/pricing/PromoDialog'
import { useOffice } from '@/context/OfficeContext'
import { strings as pricing } from '@/lang/pricing/pricing'
import { strings } from '@/lang/pricing/promos'

const STATUS_TONES = { scheduled: 'brand', running: 'success', used_up: 'warning', ended: undefined } as const

const columnsOf = ({ money, number, dateTime }: Formatter): GridColDef<Promo>[] => [
  { field: 'code', headerName: strings.CODE, flex: 1, minWidth: 140, renderCell: ({ value }) => <b>{value}</b> },
  { field: 'amount', headerName: strings.BONUS, width: 120, valueFormatter: money },
  {
    field: 'status',
    headerName: strings.STATUS,
    width: 150,
    renderCell: ({ row }) => <StatusChip label={strings.STATUSES[row.status]} tone={STATUS_TONES[row.status]} />,
  },
  {
    field: 'useCount',
    headerName: strings.USED,
    width: 150,
    valueFormatter: (used, { maxUses }) => (maxUses ? strings.USED_OF(number(used), number(maxUses)) : number(used)),
  },
  { field: 'startsAt', headerName: strings.STARTS, width: 170, valueFormatter: dateTime },
  { field: 'endsAt', headerName: strings.ENDS, width: 170, valueFormatter: (at: string | null) => at && dateTime(at) },
  actionsColumn((promo) => <DialogButton size="small" dialog={(close) => <PromoDialog promo={promo} onClose={close} />} />),
]

const PromoList = (): ReactNode => (
  <Panel>
    <FilterBar>
      <TextFilter name="code" label={strings.CODE} />
      <AddButton dialog={(close) => <PromoDialog onClose={close} />} sx={{ ml: 'auto' }}>{strings.ADD}</AddButton>
    </FilterBar>
    <ServerGrid
      label={pricing.TABS.promos}
      endpoint={pricingApi.promos}
      columns={columnsOf(useOffice().format)}
      empty={<Empty icon={<SellOutlined />} title={strings.EMPTY} hint={strings.EMPTY_HINT} />}
    />
  </Panel>
)

export default PromoList
