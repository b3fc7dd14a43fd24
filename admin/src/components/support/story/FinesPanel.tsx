import type { Charge, RentalStory } from '@hvilina/types'
import { Button, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import CorrectButton from '../actions/CorrectButton'
import FineDialog from '../actions/FineDialog'
import ChargeLines from '../bill/ChargeLines'
import Sums from '../bill/Sums'
import ChargeChip from '../ChargeChip'
import Quote from '../Quote'
import Panel from '@/components/layout/Panel'
import { useOffice } from '@/context/OfficeContext'
import useFilters from '@/hooks/useFilters'
import { strings as actions } from '@/lang/support/actions'
import { strings } from '@/lang/support/bill'

const Fine = ({ fine, story }: { fine: Charge, story: RentalStory }): ReactNode => {
  const { format } = useOffice()
  return (
    <Stack gap={1.5}>
      {fine.reason && <Quote by={format.dateTime(fine.issuedAt)}>{fine.reason}</Quote>}
      <ChargeLines charge={fine}>
        <Sums sums={[{ label: strings.RECEIPT(fine.receiptNumber), value: format.money(fine.amount), strong: true }]} />
      </ChargeLines>
      <Stack direction="row" alignItems="center" justifyContent="space-between">
        <CorrectButton charge={fine} story={story} />
        <ChargeChip status={fine.chargeStatus} writtenOff={fine.writtenOff} />
      </Stack>
    </Stack>
  )
}

/** The form for a new fine is open while the address ends in `?fine`, so that other pages can lead straight to it. */
const FinesPanel = ({ fines, story }: { fines: Charge[], story: RentalStory }): ReactNode => {
  const [inAddress, setInAddress] = useFilters()
  const add = <Button size="small" aria-haspopup="dialog" onClick={() => setInAddress({ fine: 'new' })}>{actions.ADD_FINE}</Button>
  return (
    <Panel title={strings.FINES} actions={story.driver && add}>
      {fines.map((fine) => <Fine key={fine.chargeId} fine={fine} story={story} />)}
      {fines.length === 0 && <Typography variant="body2" color="textSecondary">{strings.NO_FINES}</Typography>}
      {story.driver && 'fine' in inAddress && <FineDialog story={story} onClose={() => setInAddress({ fine: '' })} />}
    </Panel>
  )
}

export default FinesPanel
