import { formatPhone } from '@hvilina/format'
import type { ChargeKind, OfRental, Renter } from '@hvilina/types'
import { Box } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import TwoLines from './TwoLines'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/lists'
import pageOf from '@/utils/pageOf'

export const rentalOf = ({ rentalId }: Pick<OfRental, 'rentalId'>): string => pageOf({ kind: 'rental', id: rentalId })

interface Columns<Row extends { driver: Renter }> {
  driver: GridColDef<Row>
  rental: GridColDef<Row>
  chargeKind: (field: keyof Row & string) => GridColDef<Row>
  time: (field: keyof Row & string, headerName: string) => GridColDef<Row>
  money: (field: keyof Row & string, headerName: string) => GridColDef<Row>
}

const NONE = '–'

/** The columns that the lists of rentals, disputes and payments have in common. */
export const useColumns = <Row extends { driver: Renter }>(): Columns<Row> => {
  const { format } = useOffice()
  return {
    driver: {
      field: 'driver',
      headerName: strings.DRIVER,
      flex: 1.2,
      minWidth: 160,
      renderCell: ({ row: { driver } }) => (driver
        ? <TwoLines note={formatPhone(driver.phone)}>{driver.fullName}</TwoLines>
        : <Box color="text.secondary">{strings.DELETED_DRIVER}</Box>),
    },
    rental: { field: 'rentalNumber', headerName: strings.RENTAL, width: 92, align: 'right', headerAlign: 'right' },
    chargeKind: (field) => (
      { field, headerName: strings.FOR, width: 84, valueFormatter: (kind: ChargeKind) => strings.CHARGE_KINDS[kind] }
    ),
    time: (field, headerName) => (
      { field, headerName, width: 160, valueFormatter: (at: string | null) => (at ? format.dateTime(at) : NONE) }
    ),
    money: (field, headerName) => (
      { field, headerName, type: 'number', width: 116, valueFormatter: (amount: number) => (amount ? format.money(amount) : NONE) }
    ),
  }
}
