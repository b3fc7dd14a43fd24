import type { GridColDef, GridValidRowModel } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import { strings } from '@/lang/common'

const actionsColumn = <Row extends GridValidRowModel>(actionsOf: (row: Row) => ReactNode): GridColDef<Row> => ({
  field: 'actions',
  headerName: strings.ACTIONS,
  width: 110,
  align: 'right',
  headerAlign: 'right',
  sortable: false,
  renderCell: ({ row }) => actionsOf(row),
})

export default actionsColumn
