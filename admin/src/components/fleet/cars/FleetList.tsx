import { LIMITS } from '@hvilina/rules'
import { type FleetCar, officeCarApi } from '@hvilina/types'
import DirectionsCarOutlined from '@mui/icons-material/DirectionsCarOutlined'
import { Box, Stack } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import CarStanding from '@/components/fleet/cars/CarStanding'
import Empty from '@/components/layout/Empty'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import TermChip from '@/components/layout/TermChip'
import { FilterBar, SelectFilter, TextFilter } from '@/components/lists/filters'
import ServerGrid from '@/components/lists/ServerGrid'
import { LIVE } from '@/config/refresh'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/fleet/cars'
import { terms } from '@/lang/terms'
import pageOf from '@/utils/pageOf'

const pageOfCar = ({ id }: FleetCar): string => pageOf({ kind: 'car', id })

const FuelGauge = ({ percent }: { percent: number }): ReactNode => (
  <Stack direction="row" alignItems="center" gap={1.25}>
    <Box width={48} height={6} borderRadius={1} overflow="hidden" bgcolor={colours.line}>
      <Box height="100%" bgcolor={percent < LIMITS.refuelBelowPct ? colours.warning : colours.outline} style={{ width: `${percent}%` }} />
    </Box>
    {percent}%
  </Stack>
)

const FleetList = (): ReactNode => {
  const { format } = useOffice()
  const columns: GridColDef<FleetCar>[] = [
    {
      field: 'plate',
      headerName: strings.PLATE,
      width: 112,
      renderCell: ({ row }) => <PageLink to={pageOfCar(row)}>{row.plate}</PageLink>,
    },
    { field: 'model', headerName: strings.MODEL, flex: 1, minWidth: 170 },
    { field: 'class', headerName: strings.CLASS, width: 108, renderCell: ({ row }) => <TermChip term="carClass" value={row.class} /> },
    { field: 'state', headerName: strings.STATE, flex: 1.4, minWidth: 280, renderCell: ({ row }) => <CarStanding car={row} /> },
    {
      field: 'fuelPct',
      headerName: strings.FUEL,
      width: 124,
      renderCell: ({ row }) => row.reportedAt && <FuelGauge percent={row.fuelPct} />,
    },
    {
      field: 'reportedAt',
      headerName: strings.LAST_REPORT,
      width: 168,
      valueFormatter: (at: FleetCar['reportedAt']) => (at ? format.dateTime(at) : strings.NEVER),
    },
  ]
  return (
    <Panel>
      <FilterBar>
        <TextFilter name="search" label={strings.SEARCH} placeholder={strings.SEARCH_HINT} />
        <SelectFilter name="standing" label={strings.STATE} options={{ ...terms.carState, retired: strings.REASONS.retired }} />
        <SelectFilter name="class" label={strings.CLASS} options={terms.carClass} />
      </FilterBar>
      <ServerGrid
        label={strings.TITLE}
        endpoint={officeCarApi.list}
        columns={columns}
        rowLink={pageOfCar}
        empty={<Empty icon={<DirectionsCarOutlined />} title={strings.NO_CARS} hint={strings.NO_CARS_HINT} />}
        {...LIVE}
      />
    </Panel>
  )
}

export default FleetList
