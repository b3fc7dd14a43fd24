import { SECOND_MS } from '@hvilina/rules'
import { type Applicant, applicantApi } from '@hvilina/types'
import TaskAltOutlined from '@mui/icons-material/TaskAltOutlined'
import { Box } from '@mui/material'
import { type ReactNode, useState } from 'react'
import Empty from '@/components/layout/Empty'
import Loaded from '@/components/layout/Loaded'
import Page from '@/components/layout/Page'
import Panel from '@/components/layout/Panel'
import ApplicantQueue from '@/components/people/ApplicantQueue'
import ApplicantReview from '@/components/people/ApplicantReview'
import useApi from '@/hooks/useApi'
import useFilters from '@/hooks/useFilters'
import { strings } from '@/lang/people/applicants'

const POLL_MS = 10 * SECOND_MS

/** Only the operator moves on: a poll never puts another application under their fingers. */
const ReviewDesk = ({ applicants }: { applicants: Applicant[] }): ReactNode => {
  const [{ id: linkedId }] = useFilters()
  const [shownId, show] = useState(linkedId)
  const [doneWith, setDoneWith] = useState<{ id: string, in: Applicant[] }>()
  // Until it has been read again, the list still holds the one who was just decided.
  const waiting = applicants.filter(({ id }) => doneWith?.in !== applicants || id !== doneWith.id)

  if (!shownId) {
    if (waiting[0]) {
      show(waiting[0].id)
    }
    return <Panel sx={{ flex: 1 }}><Empty icon={<TaskAltOutlined />} tone="success" title={strings.NOBODY} hint={strings.NOBODY_HINT} /></Panel>
  }

  const moveOn = (): void => {
    const place = waiting.findIndex(({ id }) => id === shownId)
    setDoneWith({ id: shownId, in: applicants })
    show((waiting[place + 1] ?? waiting.find(({ id }) => id !== shownId))?.id)
  }

  return (
    <Box flex={1} display="grid" gridTemplateColumns={{ xs: 'minmax(0, 1fr)', lg: '264px minmax(0, 1fr)' }} gap={2}>
      <ApplicantQueue applicants={waiting} shownId={shownId} onShow={show} />
      <ApplicantReview key={shownId} id={shownId} onDone={moveOn} />
    </Box>
  )
}

const Applicants = (): ReactNode => (
  <Page title={strings.APPLICANTS}>
    <Loaded query={useApi(applicantApi.list, { query: {}, refetchInterval: POLL_MS })}>
      {({ items }) => <ReviewDesk applicants={items} />}
    </Loaded>
  </Page>
)

export default Applicants
