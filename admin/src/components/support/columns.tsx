import { formatPhone } from '@hvilina/format'
import type { OfRental, Renter } from '@hvilina/types'
import { Box } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import TwoLines from './TwoLines'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/lists'
import pageOf from '@/utils/pageOf'

export const rentalOf = ({ rentalId }: Pick<OfRental, 'rentalId'>): string => pageOf({ kind: 'rental', id: rentalId })

interface Columns<Row extends { driver: Renter }> {
  driver: GridColDef<Row>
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
    time: (field, headerName) => (
      { field, headerName, width: 160, valueFormatter: (at: string | null) => (at ? format.dateTime(at) : NONE) }
    ),
    money: (field, headerName) => (
      { field, headerName, type: 'number', width: 108, valueFormatter: (amount: number) => (amount ? format.money(amount) : NONE) }
    ),
  }
}
