import { chargesOf, type Dispute, type RentalStory } from '@hvilina/types'
import { Button, Typography } from '@mui/material'
import { type ReactNode, useState } from 'react'
import AnswerDialog from '../actions/AnswerDialog'
import Quote from '../Quote'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/disputes'

const DisputePanel = ({ dispute, story }: { dispute: Dispute, story: RentalStory }): ReactNode => {
  const { format } = useOffice()
  // The form outlives its button, so that an operator whom a colleague has just beaten to it is told so, and keeps their text.
  const [answering, setAnswering] = useState(false)
  const { about, text, createdAt, answer, resolvedAt, creditNote } = dispute
  const charge = chargesOf(story.rental).find(({ chargeId }) => chargeId === dispute.chargeId)
  const title = about === 'fine' && charge ? strings.ABOUT_FINE(format.price(charge.amount)) : strings.DISPUTE
  const status = resolvedAt ? <StatusChip label={strings.RESOLVED} /> : <StatusChip label={strings.OPEN} tone="warning" />

  return (
    <Panel title={title} actions={status}>
      <Quote by={strings.FROM_DRIVER(format.dateTime(createdAt))}>{text}</Quote>
      {answer && resolvedAt ? (
        <>
          <Quote ours by={strings.FROM_SUPPORT(format.dateTime(resolvedAt))}>{answer}</Quote>
          <Typography variant="body2" color="textSecondary">
            {creditNote ? strings.CREDITED(format.money(creditNote.amount), creditNote.number) : strings.UNCHANGED}
          </Typography>
        </>
      ) : <Button variant="contained" aria-haspopup="dialog" onClick={() => setAnswering(true)}>{strings.ANSWER}</Button>}
      {answering && <AnswerDialog dispute={dispute} charge={charge} story={story} onClose={() => setAnswering(false)} />}
    </Panel>
  )
}

export default DisputePanel
