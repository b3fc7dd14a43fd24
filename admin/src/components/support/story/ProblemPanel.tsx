import { officePhotoApi, officeRentalApi, type ProblemDecision, type Rental, type RentalStory } from '@hvilina/types'
import { Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import Quote from '../Quote'
import DialogButton from '@/components/forms/DialogButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import PhotoThumb from '@/components/photos/PhotoThumb'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/problem'
import { call, urlOf } from '@/services/apiClient'

const TONES = { free: 'success', review: 'warning', noted: undefined } as const

const DecideButton = ({ id, outcome }: { id: string, outcome: ProblemDecision['outcome'] }): ReactNode => {
  const texts = strings.DECISIONS[outcome]
  const dialog = (close: () => void): ReactNode => (
    <ReasonDialog
      {...texts}
      schema={officeRentalApi.decideProblem.body}
      defaults={{ outcome }}
      onSubmit={(body) => call(officeRentalApi.decideProblem, { params: { id }, body })}
      onClose={close}
    />
  )
  return <DialogButton variant={outcome === 'free' ? 'contained' : 'outlined'} dialog={dialog}>{texts.confirm}</DialogButton>
}

const ProblemPanel = ({ problem, rental }: { problem: NonNullable<RentalStory['problem']>, rental: Rental }): ReactNode => {
  const { format } = useOffice()
  const { kind, note, photoId, outcome, at } = problem
  return (
    <Panel title={strings.PROBLEM} actions={<StatusChip label={strings.OUTCOMES[outcome]} tone={TONES[outcome]} />}>
      <div>
        <Typography variant="h3">{strings.KINDS[kind]}</Typography>
        <Typography variant="body2" color="textSecondary">{format.dateTime(at)}</Typography>
      </div>
      {note && <Quote>{note}</Quote>}
      {photoId && (
        <Box width={176}><PhotoThumb src={urlOf(officePhotoApi.download, { params: { id: photoId } })} alt={strings.PHOTO} /></Box>
      )}
      {outcome === 'review' && (
        <>
          <Typography variant="body2" color="textSecondary">{strings.WHY_REVIEW}</Typography>
          <Stack direction="row" flexWrap="wrap" gap={1}>
            <DecideButton id={rental.id} outcome="free" />
            <DecideButton id={rental.id} outcome="noted" />
          </Stack>
        </>
      )}
    </Panel>
  )
}

export default ProblemPanel
