import { formatPhone, formatPlate } from '@hvilina/format'
import { startedMinutes, tripMs } from '@hvilina/rules'
import type { Rental, RentalStory } from '@hvilina/types'
import { Alert, Box, Divider, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import LiveActions from '../actions/LiveActions'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import { useOffice } from '@/context/OfficeContext'
import { strings as lists } from '@/lang/support/lists'
import { strings } from '@/lang/support/story'
import { terms } from '@/lang/terms'
import pageOf from '@/utils/pageOf'

const Fact = ({ label, note, children }: { label: string, note: ReactNode, children: ReactNode }): ReactNode => (
  <Box role="group" aria-label={label} sx={{ overflowWrap: 'anywhere' }}>
    <Typography variant="body2" color="textSecondary">{label}</Typography>
    <Typography fontSize="1.0625rem" fontWeight={700}>{children}</Typography>
    <Typography variant="body2" color="textSecondary">{note}</Typography>
  </Box>
)

const CarNow = ({ locked, doorsClosed, ignitionOff, fuelPct }: NonNullable<Rental['live']>): ReactNode => (
  <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
    <Typography variant="body2" color="textSecondary">{strings.CAR_NOW}</Typography>
    <StatusChip label={strings.LOCKS(locked)} tone={locked ? undefined : 'brand'} />
    <StatusChip label={strings.ENGINE(ignitionOff)} tone={ignitionOff ? undefined : 'brand'} />
    <StatusChip label={strings.DOORS(doorsClosed)} tone={doorsClosed ? undefined : 'warning'} />
    <StatusChip label={strings.FUEL(fuelPct)} />
  </Stack>
)

/** Who had which car and for how long; and for a rental under way, how the car stands and what can be done. */
const Overview = ({ story }: { story: RentalStory }): ReactNode => {
  const { format } = useOffice()
  const { rental, driver } = story
  const { car, terms: rates, live, bookedAt, startedAt, closedBy, unansweredEndAt } = rental
  const minutes = startedMinutes(tripMs(rental.events, Date.parse(rental.serverTime)))
  return (
    <Panel>
      <Box display="grid" gridTemplateColumns="repeat(auto-fit, minmax(190px, 1fr))" gap={2}>
        <Fact label={lists.DRIVER} note={driver && formatPhone(driver.phone)}>
          {driver ? <PageLink to={pageOf({ kind: 'driver', id: driver.id })}>{driver.fullName}</PageLink> : lists.DELETED_DRIVER}
        </Fact>
        <Fact label={lists.CAR} note={`${car.model} · ${terms.carClass[car.class]}`}>
          <PageLink to={pageOf({ kind: 'car', id: car.id })}>{formatPlate(car.plate)}</PageLink>
        </Fact>
        <Fact label={lists.TRIP} note={closedBy ? strings.CLOSED_BY[closedBy] : strings.BOOKED(format.dateTime(bookedAt))}>
          {startedAt ? `${format.duration(minutes)} · ${format.distance(rental.distanceKm * 1000)}` : strings.NOT_STARTED}
        </Fact>
        <Fact label={strings.TARIFF} note={strings.RATES(format.money(rates.driveRate), format.money(rates.parkRate))}>
          {terms.tariffKind[rates.kind]}
        </Fact>
      </Box>
      {unansweredEndAt && <Alert severity="warning">{strings.FAIR_METER(format.time(unansweredEndAt))}</Alert>}
      {live && (
        <>
          <Divider />
          <Stack direction="row" justifyContent="space-between" flexWrap="wrap" gap={1.5}>
            <CarNow {...live} />
            <LiveActions story={story} />
          </Stack>
        </>
      )}
    </Panel>
  )
}

export default Overview
