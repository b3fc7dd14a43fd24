import { type ChargeListRow, paymentsApi } from '@hvilina/types'
import TaskAltOutlined from '@mui/icons-material/TaskAltOutlined'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import { rentalOf, useColumns } from '../columns'
import receiptColumn from './receiptColumn'
import Empty from '@/components/layout/Empty'
import { FilterBar, SelectFilter, TextFilter } from '@/components/lists/filters'
import ServerGrid from '@/components/lists/ServerGrid'
import { strings as lists } from '@/lang/support/lists'
import { strings } from '@/lang/support/payments'

const DebtList = (): ReactNode => {
  const column = useColumns<ChargeListRow>()
  const columns: GridColDef<ChargeListRow>[] = [
    column.time('createdAt', strings.DATE),
    receiptColumn,
    column.driver,
    column.time('retryAt', strings.NEXT_TRY),
    column.money('billed', lists.BILLED),
    column.money('owed', strings.OWED),
  ]
  const empty = <Empty icon={<TaskAltOutlined />} tone="success" title={strings.NO_DEBTORS} hint={strings.NO_DEBT_HINT} />
  return (
    <>
      <FilterBar>
        <TextFilter name="driver" label={lists.DRIVER} placeholder={lists.PHONE_OR_NAME} />
        <SelectFilter name="age" label={strings.AGE} options={strings.AGES} />
      </FilterBar>
      <ServerGrid label={strings.DEBT} endpoint={paymentsApi.debts} columns={columns} rowLink={rentalOf} empty={empty} />
    </>
  )
}

export default DebtList
