import { type Charge, correctionApi, type RentalStory, repricingSchema, type Resolution } from '@hvilina/types'
import { ToggleButton, ToggleButtonGroup } from '@mui/material'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import CreditLines from '../bill/CreditLines'
import EndTimeInput from './EndTimeInput'
import Preview from './Preview'
import MoneyInput from '@/components/forms/MoneyInput'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import useSettled from '@/hooks/useSettled'
import { strings } from '@/lang/support/actions'

type Way = Resolution['repricing']['by']

const CreditPreview = ({ charge }: { charge: Charge }): ReactNode => {
  const { format } = useOffice()
  const typed = useSettled(useWatch({ name: 'repricing' }))
  const enabled = repricingSchema.safeParse(typed).success
  return (
    <Preview query={useApi(correctionApi.preview, { params: { id: charge.chargeId }, body: typed, enabled })}>
      {(credit) => <CreditLines heading={{ label: strings.NEW_TOTAL, value: format.money(credit.newTotal) }} credit={credit} />}
    </Preview>
  )
}

interface RepricingInputsProps {
  charge: Charge
  story: RentalStory
  /** Offers to leave the charge as it is. */
  optional?: boolean
}

/** Fills a form's `repricing`, and shows what would go back to the driver. */
const RepricingInputs = ({ charge, story: { rental, timeline }, optional = false }: RepricingInputsProps): ReactNode => {
  const { format } = useOffice()
  const { field: { value: by, onChange } } = useController({ name: 'repricing.by' })
  const offered: Record<Way, boolean> = { none: optional, time: charge === rental.payment, amount: true, all: true }
  return (
    <>
      <ToggleButtonGroup
        exclusive
        fullWidth
        size="small"
        color="primary"
        aria-label={strings.CORRECTION}
        value={by}
        onChange={(_, way: Way | null) => way && onChange(way)}
      >
        {Object.entries(strings.WAYS).map(([way, label]) => offered[way as Way] && (
          <ToggleButton key={way} value={way} sx={{ borderRadius: 3, whiteSpace: 'nowrap' }}>{label}</ToggleButton>
        ))}
      </ToggleButtonGroup>
      {by === 'time' && (
        <EndTimeInput
          name="repricing.endedAt"
          label={strings.AS_IF_ENDED}
          hint={rental.endedAt && strings.BILLED_UNTIL(format.money(charge.total), format.dateTime(rental.endedAt))}
          timeline={timeline}
        />
      )}
      {by === 'amount' && (
        <MoneyInput name="repricing.newTotal" label={strings.SHOULD_COST} hint={strings.COSTS_NOW(format.money(charge.total))} />
      )}
      {by !== 'none' && <CreditPreview charge={charge} />}
    </>
  )
}

export default RepricingInputs
