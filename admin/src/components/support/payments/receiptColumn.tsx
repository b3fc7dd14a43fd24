import type { ChargeListRow } from '@hvilina/types'
import type { GridColDef } from '@mui/x-data-grid'
import TwoLines from '../TwoLines'
import { strings as lists } from '@/lang/support/lists'
import { strings } from '@/lang/support/payments'

const receiptColumn: GridColDef<ChargeListRow> = {
  field: 'receiptNumber',
  headerName: strings.RECEIPT,
  renderCell: ({ row }) => <TwoLines note={lists.CHARGE_KINDS[row.kind]}>{row.receiptNumber}</TwoLines>,
}

export default receiptColumn
