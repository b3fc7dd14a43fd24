import { isActive, SECOND_MS } from '@hvilina/rules'
import { chargesOf, officeRentalApi, type RentalStory } from '@hvilina/types'
import { Box, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import { useParams } from 'react-router-dom'
import Loaded from '@/components/layout/Loaded'
import Page from '@/components/layout/Page'
import TermChip from '@/components/layout/TermChip'
import BillPanel from '@/components/support/story/BillPanel'
import DisputePanel from '@/components/support/story/DisputePanel'
import FinesPanel from '@/components/support/story/FinesPanel'
import Inspections from '@/components/support/story/Inspections'
import Overview from '@/components/support/story/Overview'
import ProblemPanel from '@/components/support/story/ProblemPanel'
import RatingPanel from '@/components/support/story/RatingPanel'
import Timeline from '@/components/support/story/Timeline'
import TrackMap from '@/components/support/story/TrackMap'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/support/story'

const POLL_MS = 3 * SECOND_MS

/** The car or the payment provider still has something to add. */
const isUnfolding = ({ rental, timeline }: RentalStory): boolean => isActive(rental.state)
  || chargesOf(rental).some(({ chargeStatus }) => chargeStatus === 'pending' || chargeStatus === 'failed')
  || timeline.some((entry) => entry.kind === 'payment' && entry.step === 'refund_pending')

const Story = ({ story }: { story: RentalStory }): ReactNode => {
  const { rental, problem, disputes } = story
  return (
    <>
      <Overview story={story} />
      <Box display="grid" gridTemplateColumns={{ xs: 'minmax(0, 1fr)', md: 'repeat(2, minmax(0, 1fr))' }} gap={2}>
        <Timeline entries={story.timeline} />
        <Stack gap={2}>
          {disputes.map((dispute) => <DisputePanel key={dispute.id} dispute={dispute} story={story} />)}
          {problem && <ProblemPanel problem={problem} rental={rental} />}
          <TrackMap story={story} />
          <BillPanel story={story} />
          {rental.payment && <FinesPanel fines={rental.payment.fines} story={story} />}
          {rental.rating && <RatingPanel rating={rental.rating} />}
        </Stack>
      </Box>
      <Inspections current={story.inspection} previous={story.previousInspection} />
    </>
  )
}

const Rental = (): ReactNode => {
  const { id = '' } = useParams()
  const story = useApi(officeRentalApi.story, {
    params: { id },
    refetchInterval: ({ state: { data } }) => data && isUnfolding(data) && POLL_MS,
  })
  const rental = story.data?.rental
  const state = rental && <TermChip term="rentalState" value={rental.state} />
  return (
    <Page title={strings.TITLE(rental?.number ?? '')} back="/rentals" status={state}>
      <Loaded query={story}>{(data) => <Story key={id} story={data} />}</Loaded>
    </Page>
  )
}

export default Rental
