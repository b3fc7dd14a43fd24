import { type Charge, type Dispute, officeDisputeApi, type RentalStory } from '@hvilina/types'
import type { ReactNode } from 'react'
import Quote from '../Quote'
import RepricingInputs from './RepricingInputs'
import FormDialog from '@/components/forms/FormDialog'
import TextInput from '@/components/forms/TextInput'
import { strings } from '@/lang/support/disputes'
import { call } from '@/services/apiClient'

const schema = officeDisputeApi.resolve.body.omit({ seenTotal: true })

interface AnswerDialogProps {
  dispute: Dispute
  charge: Charge | undefined
  story: RentalStory
  onClose: () => void
}

const AnswerDialog = ({ dispute: { id, text }, charge, story, onClose }: AnswerDialogProps): ReactNode => (
  <FormDialog
    title={strings.ANSWER_TITLE}
    intro={<Quote>{text}</Quote>}
    confirm={strings.SEND}
    done={strings.SENT}
    width="sm"
    schema={schema}
    defaults={{ repricing: { by: 'none' } }}
    onSubmit={(resolution) => call(officeDisputeApi.resolve, { params: { id }, body: { ...resolution, seenTotal: charge?.total ?? 0 } })}
    onClose={onClose}
  >
    {charge && <RepricingInputs optional charge={charge} story={story} />}
    <TextInput name="answer" label={strings.YOUR_ANSWER} hint={strings.ANSWER_HINT} multiline minRows={3} />
  </FormDialog>
)

export default AnswerDialog
