import type { FleetCar } from '@hvilina/types'
import { Stack } from '@mui/material'
import type { ReactNode } from 'react'
import StatusChip from '@/components/layout/StatusChip'
import TermChip from '@/components/layout/TermChip'
import { strings } from '@/lang/fleet/cars'

/** A car's state, and why it is in service or is about to be. */
const CarStanding = ({ car: { state, serviceReason, hold } }: { car: FleetCar }): ReactNode => (
  <Stack component="span" display="inline-flex" direction="row" gap={0.75} sx={{ verticalAlign: 'middle' }}>
    {hold !== 'retired' && <TermChip term="carState" value={state} />}
    {serviceReason && <StatusChip label={strings.REASONS[serviceReason]} tone={hold === 'retired' ? undefined : 'warning'} />}
    {hold && !serviceReason && <StatusChip label={strings.SERVICE_NEXT} />}
  </Stack>
)

export default CarStanding
