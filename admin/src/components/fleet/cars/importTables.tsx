import type { CarImport, ImportedCar, ImportEffect } from '@hvilina/types'
import { Stack } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import StatusChip from '@/components/layout/StatusChip'
import Grid from '@/components/lists/Grid'
import { strings as cars } from '@/lang/fleet/cars'
import { strings } from '@/lang/fleet/imports'
import { terms } from '@/lang/terms'

const EFFECT_TONES = { added: 'success', changed: 'brand', unchanged: undefined, retired: 'warning' } as const

/** A long table scrolls by itself, so that the dialog's buttons stay in sight. */
const BOUNDED = { '& > :last-child': { maxHeight: 'max(200px, 100vh - 540px)' } }

const ROW: GridColDef = { field: 'row', headerName: strings.ROW, width: 72 }

const CAR_COLUMNS: GridColDef<ImportedCar>[] = [
  ROW,
  { field: 'plate', headerName: cars.PLATE, width: 100 },
  { field: 'model', headerName: cars.MODEL, flex: 1, minWidth: 130 },
  { field: 'class', headerName: cars.CLASS, width: 90, valueGetter: (_, car) => terms.carClass[car.class] },
  { field: 'body', headerName: cars.BODY, width: 100, valueGetter: (_, car) => cars.BODIES[car.body] },
  { field: 'telematicsId', headerName: cars.UNIT, width: 155 },
  { field: 'fullRangeKm', headerName: cars.KM, width: 60 },
  { field: 'hasFuelPin', headerName: 'PIN', width: 56, type: 'boolean' },
  {
    field: 'effect',
    headerName: strings.EFFECT,
    width: 95,
    renderCell: ({ row: { effect } }) => <StatusChip label={strings.EFFECTS[effect]} tone={EFFECT_TONES[effect]} />,
  },
]

const FAULT_COLUMNS: GridColDef[] = [ROW, { field: 'message', headerName: strings.FAULT, flex: 1 }]

export const ImportedCarTable = ({ cars: rows }: { cars: ImportedCar[] }): ReactNode => (
  <Stack gap={1} sx={BOUNDED}>
    <Stack direction="row" gap={1}>
      {(Object.keys(EFFECT_TONES) as ImportEffect[]).map((effect) => {
        const count = rows.filter((car) => car.effect === effect).length
        return count > 0 && <StatusChip key={effect} label={`${strings.EFFECT_COUNTS[effect]}: ${count}`} tone={EFFECT_TONES[effect]} />
      })}
    </Stack>
    <Grid label={strings.CARS_IN_FILE} rows={rows} columns={CAR_COLUMNS} getRowId={({ row }) => row} rowHeight={40} />
  </Stack>
)

export const FaultTable = ({ faults }: Pick<CarImport, 'faults'>): ReactNode => (
  <Stack sx={{ ...BOUNDED, '&& .MuiDataGrid-cell': { py: 1.25 } }}>
    <Grid label={strings.FAULT} rows={faults.map((fault, id) => ({ ...fault, id }))} columns={FAULT_COLUMNS} getRowHeight={() => 'auto'} />
  </Stack>
)
