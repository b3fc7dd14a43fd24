import { formatPlate } from '@hvilina/format'
import { SECOND_MS } from '@hvilina/rules'
import { officeRentalApi, type RentalListRow } from '@hvilina/types'
import RouteOutlined from '@mui/icons-material/RouteOutlined'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import { rentalOf, useColumns } from './columns'
import TwoLines from './TwoLines'
import Empty from '@/components/layout/Empty'
import PageLink from '@/components/layout/PageLink'
import TermChip from '@/components/layout/TermChip'
import ServerGrid from '@/components/lists/ServerGrid'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/lists'
import { terms } from '@/lang/terms'

const POLL_MS = 15 * SECOND_MS

const storyOf = ({ id }: RentalListRow): string => rentalOf({ rentalId: id })

const Standing = ({ state, chargeStatus }: RentalListRow): ReactNode => {
  const unpaid = chargeStatus && chargeStatus !== 'paid' && <TermChip term="chargeStatus" value={chargeStatus} />
  return <><TermChip term="rentalState" value={state} /> {unpaid}</>
}

/** All rentals, or those of one driver or one car. */
const RentalList = ({ userId, carId }: { userId?: string, carId?: string }): ReactNode => {
  const { format } = useOffice()
  const column = useColumns<RentalListRow>()

  const columns: GridColDef<RentalListRow>[] = [
    {
      field: 'number',
      headerName: strings.RENTAL,
      width: 84,
      renderCell: ({ row }) => <PageLink to={storyOf(row)}>{row.number}</PageLink>,
    },
    column.time('bookedAt', strings.BOOKED),
    column.driver,
    {
      field: 'plate',
      headerName: strings.CAR,
      flex: 1,
      minWidth: 120,
      renderCell: ({ row }) => <TwoLines note={row.model}>{formatPlate(row.plate)}</TwoLines>,
    },
    {
      field: 'tripMin',
      headerName: strings.TRIP,
      width: 112,
      renderCell: ({ row }) => <TwoLines note={terms.tariffKind[row.tariffKind]}>{format.duration(row.tripMin)}</TwoLines>,
    },
    { field: 'state', headerName: strings.STATE, flex: 1, minWidth: 164, renderCell: ({ row }) => <Standing {...row} /> },
    {
      ...column.money('costTotal', strings.COST),
      renderCell: ({ row, formattedValue }) => <TwoLines note={row.credited > 0 && format.money(-row.credited)}>{formattedValue}</TwoLines>,
    },
  ]

  return (
    <ServerGrid
      label={strings.RENTALS}
      endpoint={officeRentalApi.list}
      columns={columns}
      columnVisibilityModel={{ driver: !userId, plate: !carId }}
      fixed={userId || carId ? { userId, carId } : undefined}
      rowLink={storyOf}
      refetchInterval={POLL_MS}
      empty={<Empty icon={<RouteOutlined />} title={strings.NO_RENTALS} hint={strings.NO_RENTALS_HINT} />}
    />
  )
}

export default RentalList
