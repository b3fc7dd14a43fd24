import type { DriverFile } from '@hvilina/types'
import { Alert, AlertTitle, Button } from '@mui/material'
import type { ReactNode } from 'react'
import { Link } from 'react-router-dom'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/people/drivers'

/** Why a driver who has applied can't book. */
const StatusAlert = ({ driver: { id, status, block, rejectReason } }: { driver: DriverFile }): ReactNode => {
  const { format } = useOffice()
  switch (status) {
    case 'pending':
      return (
        <Alert severity="info" action={<Button size="small" component={Link} to={`/applicants?id=${id}`}>{strings.REVIEW}</Button>}>
          {strings.WAITS}
        </Alert>
      )
    case 'rejected':
      return <Alert severity="warning"><AlertTitle>{strings.REJECTED}</AlertTitle>{rejectReason}</Alert>
    case 'blocked':
      return (
        <Alert severity="error">
          <AlertTitle>{block ? strings.BLOCKED_BY(block.operator, format.dateTime(block.at)) : strings.BLOCKED_BY_LICENCE}</AlertTitle>
          {block?.reason}
        </Alert>
      )
    default:
      return null
  }
}

export default StatusAlert
