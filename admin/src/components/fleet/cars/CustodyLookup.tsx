import { type Custody, type CustodyAround, officeCarApi } from '@hvilina/types'
import { Box, Button, Stack, Typography } from '@mui/material'
import { type ReactNode, useState } from 'react'
import { Link } from 'react-router-dom'
import DateTimeInput from '@/components/forms/DateTimeInput'
import { Form, SubmitButton } from '@/components/forms/Form'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/fleet/custody'
import { call } from '@/services/apiClient'
import pageOf from '@/utils/pageOf'

const reveal = (element: HTMLElement | null): void => void element?.scrollIntoView({ block: 'nearest' })

const Holder = ({ when, custody }: { when: keyof CustodyAround, custody: Custody }): ReactNode => {
  const { format } = useOffice()
  const { rentalId, number, from, until, driver } = custody
  const rentalPage = pageOf({ kind: 'rental', id: rentalId })
  const ground = when === 'during' ? colours.brandTint : undefined
  return (
    <Stack direction="row" alignItems="center" gap={1.5} px={2} py={1.5} borderRadius={4} bgcolor={ground}>
      <Box flex={1}>
        <Typography variant="body2" color="textSecondary">{strings.WHEN[when]}</Typography>
        <Typography fontWeight={700}>
          {driver ? <PageLink to={pageOf({ kind: 'driver', id: driver.id })}>{driver.fullName ?? driver.phone}</PageLink> : strings.DELETED}
        </Typography>
        <Typography variant="body2">{format.dateTime(from)} – {until ? format.dateTime(until) : strings.STILL}</Typography>
      </Box>
      <Button size="small" component={Link} to={rentalPage}>{strings.RENTAL(number)}</Button>
      {when === 'during' && until && <Button variant="contained" component={Link} to={`${rentalPage}?fine`}>{strings.ADD_FINE}</Button>}
    </Stack>
  )
}

/** Finds the driver to whom a fine or a mark belongs. */
const CustodyLookup = ({ carId }: { carId: string }): ReactNode => {
  const [found, setFound] = useState<CustodyAround | null>(null)
  const lookUp = async (query: { at: string }): Promise<void> => {
    setFound(null)
    setFound(await call(officeCarApi.custody, { params: { id: carId }, query }))
  }
  return (
    <Panel
      title={strings.TITLE}
      actions={<Button size="small" component={Link} to={`/rentals?carId=${carId}`}>{strings.ALL_RENTALS}</Button>}
    >
      <Form schema={officeCarApi.custody.query} onSubmit={lookUp} footer={null}>
        <Stack direction="row" alignItems="start" gap={1.5} pt={0.5}>
          <DateTimeInput name="at" label={strings.TIME} hint={strings.TIME_HINT} />
          <SubmitButton variant="outlined">{strings.FIND}</SubmitButton>
        </Stack>
      </Form>
      {found && (
        <Box role="status" ref={reveal}>
          {found.before && <Holder when="before" custody={found.before} />}
          {found.during
            ? <Holder when="during" custody={found.during} />
            : <Typography px={2} py={1.5} borderRadius={4} fontWeight={700} bgcolor={colours.page}>{strings.NOBODY}</Typography>}
          {found.after && <Holder when="after" custody={found.after} />}
        </Box>
      )}
    </Panel>
  )
}

export default CustodyLookup
