import { paymentsApi, type RefundListRow } from '@hvilina/types'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import { rentalOf, useColumns } from '../columns'
import TwoLines from '../TwoLines'
import Empty from '@/components/layout/Empty'
import StatusChip from '@/components/layout/StatusChip'
import { FilterBar, PeriodFilter, TextFilter } from '@/components/lists/filters'
import ServerGrid from '@/components/lists/ServerGrid'
import { strings as lists } from '@/lang/support/lists'
import { strings } from '@/lang/support/payments'

const TONES = { pending: 'warning', refunded: 'success' } as const

const RefundList = (): ReactNode => {
  const column = useColumns<RefundListRow>()
  const columns: GridColDef<RefundListRow>[] = [
    column.time('createdAt', strings.DATE),
    { field: 'creditNote', headerName: strings.CREDIT_NOTE, width: 124 },
    column.driver,
    {
      field: 'reason',
      headerName: strings.REASON,
      flex: 2,
      minWidth: 180,
      renderCell: ({ row }) => <TwoLines note={row.operator}>{row.reason}</TwoLines>,
    },
    {
      field: 'status',
      headerName: strings.STATUS,
      width: 120,
      renderCell: ({ row }) => <StatusChip label={strings.REFUND_STATUSES[row.status]} tone={TONES[row.status]} />,
    },
    column.money('amount', strings.AMOUNT),
  ]
  const empty = <Empty title={strings.NO_REFUNDS} hint={strings.NO_REFUNDS_HINT} />
  return (
    <>
      <FilterBar>
        <TextFilter name="driver" label={lists.DRIVER} placeholder={lists.PHONE_OR_NAME} />
        <PeriodFilter />
      </FilterBar>
      <ServerGrid label={strings.REFUNDS} endpoint={paymentsApi.refunds} columns={columns} rowLink={rentalOf} empty={empty} />
    </>
  )
}

export default RefundList
