import { type Ending, officeRentalApi, type RentalStory } from '@hvilina/types'
import { Alert } from '@mui/material'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import BillLines from '../bill/BillLines'
import EndTimeInput from './EndTimeInput'
import Preview from './Preview'
import CheckboxInput from '@/components/forms/CheckboxInput'
import ReasonDialog from '@/components/forms/ReasonDialog'
import useApi from '@/hooks/useApi'
import useSettled from '@/hooks/useSettled'
import { strings } from '@/lang/support/actions'
import { call } from '@/services/apiClient'

/** With no time chosen, the price goes on rising while the form is open. */
const POLL_MS = 5000

const PricePreview = ({ id }: { id: string }): ReactNode => {
  const { at, free } = useWatch<Ending>()
  const bill = useApi(officeRentalApi.previewEnd, { params: { id }, body: { at: useSettled(at), free }, refetchInterval: POLL_MS })
  return <Preview query={bill}>{(data) => <BillLines bill={data} total={strings.WILL_COST} />}</Preview>
}

const EndDialog = ({ story: { rental: { id, live }, timeline }, onClose }: { story: RentalStory, onClose: () => void }): ReactNode => (
  <ReasonDialog
    danger
    title={strings.END}
    intro={strings.END_INTRO}
    confirm={strings.END}
    done={strings.ENDED}
    width="sm"
    schema={officeRentalApi.end.body}
    onSubmit={(body) => call(officeRentalApi.end, { params: { id }, body })}
    onClose={onClose}
  >
    {live && !(live.locked && live.ignitionOff) && (
      <Alert severity="warning">{live.ignitionOff ? strings.CAR_IS_OPEN : strings.CAR_RUNS}</Alert>
    )}
    <EndTimeInput name="at" label={strings.END_TIME} hint={strings.END_TIME_HINT} timeline={timeline} />
    <CheckboxInput name="free" label={strings.FREE_OF_CHARGE} />
    <PricePreview id={id} />
  </ReasonDialog>
)

export default EndDialog
