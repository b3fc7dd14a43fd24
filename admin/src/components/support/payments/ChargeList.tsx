import { type ChargeListRow, paymentsApi } from '@hvilina/types'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import ChargeChip from '../ChargeChip'
import { rentalOf, useColumns } from '../columns'
import receiptColumn from './receiptColumn'
import Empty from '@/components/layout/Empty'
import { FilterBar, PeriodFilter, SelectFilter, TextFilter } from '@/components/lists/filters'
import ServerGrid from '@/components/lists/ServerGrid'
import { strings as lists } from '@/lang/support/lists'
import { strings } from '@/lang/support/payments'
import { terms } from '@/lang/terms'

const ChargeList = (): ReactNode => {
  const column = useColumns<ChargeListRow>()
  const columns: GridColDef<ChargeListRow>[] = [
    column.time('createdAt', strings.DATE),
    receiptColumn,
    column.driver,
    { field: 'status', headerName: strings.STATUS, width: 116, renderCell: ({ row }) => <ChargeChip {...row} /> },
    column.money('billed', lists.BILLED),
    column.money('credited', lists.CREDITED),
    column.money('byBonus', strings.BY_BONUS),
    column.money('byCard', strings.BY_CARD),
  ]
  const empty = <Empty title={strings.NO_CHARGES} hint={strings.NO_CHARGES_HINT} />
  return (
    <>
      <FilterBar>
        <TextFilter name="driver" label={lists.DRIVER} placeholder={lists.PHONE_OR_NAME} />
        <SelectFilter name="kind" label={lists.FOR} options={lists.CHARGE_KINDS} />
        <SelectFilter name="status" label={strings.STATUS} options={terms.chargeStatus} />
        <PeriodFilter />
      </FilterBar>
      <ServerGrid label={strings.CHARGES} endpoint={paymentsApi.charges} columns={columns} rowLink={rentalOf} empty={empty} />
    </>
  )
}

export default ChargeList
