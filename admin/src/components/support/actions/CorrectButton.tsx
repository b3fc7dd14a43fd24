import { type Charge, correctionApi, type RentalStory } from '@hvilina/types'
import type { ReactNode } from 'react'
import RepricingInputs from './RepricingInputs'
import DialogButton from '@/components/forms/DialogButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import { strings } from '@/lang/support/actions'
import { call } from '@/services/apiClient'

const schema = correctionApi.correct.body.omit({ seenTotal: true })

const CorrectButton = ({ charge, story }: { charge: Charge, story: RentalStory }): ReactNode => {
  const isTrip = charge === story.rental.payment
  const title = isTrip ? strings.CORRECT_TRIP : strings.CORRECT_FINE
  const returnable = charge.total > 0 || (isTrip && story.rental.passMinUsed > 0)
  const dialog = (close: () => void): ReactNode => (
    <ReasonDialog
      title={title}
      intro={strings.CORRECT_INTRO}
      confirm={strings.ISSUE_CREDIT_NOTE}
      done={strings.CORRECTED}
      reasonHint={strings.DRIVER_READS_IT}
      width="sm"
      schema={schema}
      defaults={{ repricing: { by: isTrip ? 'time' : 'all' } }}
      onSubmit={(order) => call(correctionApi.correct, { params: { id: charge.chargeId }, body: { ...order, seenTotal: charge.total } })}
      onClose={close}
    >
      <RepricingInputs charge={charge} story={story} />
    </ReasonDialog>
  )
  return story.driver && <DialogButton variant="outlined" disabled={!returnable} dialog={dialog}>{title}</DialogButton>
}

export default CorrectButton
