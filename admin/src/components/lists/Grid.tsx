import { Stack, type SxProps } from '@mui/material'
import { DataGrid, type DataGridProps, type GridValidRowModel } from '@mui/x-data-grid'
import { enUS, ruRU } from '@mui/x-data-grid/locales'
import type { ReactNode } from 'react'
import { useNavigate } from 'react-router-dom'
import { colours } from '@/config/theme'
import { language } from '@/utils/language'

// The data grid shows no more at once.
const MOST_ROWS = 100

const LOCALE_TEXT: DataGridProps['localeText'] = {
  ...{ en: enUS, ru: ruRU }[language].components.MuiDataGrid.defaultProps.localeText,
  // The grid's Russian texts lack this one.
  paginationDisplayedRows: ({ from, to, count }) => `${from}–${to} / ${count}`,
}

export interface GridProps<Row extends GridValidRowModel> extends Omit<DataGridProps<Row>, 'rows' | 'label'> {
  /** Names the list for a screen reader. */
  label: string
  rows: Row[]
  /** The page that a click on a row, or Enter, opens. */
  rowLink?: (row: Row) => string
}

/** The data grid in our look, for rows that are all at hand. */
const Grid = <Row extends GridValidRowModel>({ label, rowLink, ...props }: GridProps<Row>): ReactNode => {
  const navigate = useNavigate()
  const open = rowLink && (({ row }: { row: Row }) => navigate(rowLink(row)))
  return (
    <Stack>
      <DataGrid
        aria-label={label}
        localeText={LOCALE_TEXT}
        onRowClick={open}
        onCellKeyDown={(cell, { key, target, currentTarget }) => key === 'Enter' && target === currentTarget && open?.(cell)}
        columnHeaderHeight={40}
        rowHeight={48}
        hideFooter={props.rows.length <= MOST_ROWS}
        pageSizeOptions={[MOST_ROWS]}
        disableColumnMenu
        disableColumnResize
        disableRowSelectionOnClick
        disableVirtualization
        sx={{ ...look, '.MuiDataGrid-row': { cursor: open && 'pointer' } }}
        {...props}
      />
    </Stack>
  )
}

const look = {
  border: 0,
  fontSize: '0.875rem',
  '--DataGrid-rowBorderColor': colours.line,
  '.MuiDataGrid-columnHeaderTitle': { color: colours.muted, fontSize: '0.8125rem', fontWeight: 600 },
  '.MuiDataGrid-columnSeparator': { display: 'none' },
  '.MuiDataGrid-row--dynamicHeight > .MuiDataGrid-cell': { display: 'flex', alignItems: 'center', minHeight: 48, py: 1, overflowWrap: 'anywhere' },
  b: { fontWeight: 700 },
  '.MuiDataGrid-row:hover': { bgcolor: colours.page },
  '& :is(.MuiDataGrid-cell, .MuiDataGrid-columnHeader):focus-within:not(:focus-visible)': { outline: 'none' },
} satisfies SxProps

export default Grid
