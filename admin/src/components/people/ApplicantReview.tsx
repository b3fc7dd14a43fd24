import { formatPhone } from '@hvilina/format'
import { driverApi, type DriverFile, type ReviewedApplication } from '@hvilina/types'
import { Alert, Box, Button, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import Loaded from '@/components/layout/Loaded'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import ApplicationFacts from '@/components/people/ApplicationFacts'
import DecisionBar from '@/components/people/DecisionBar'
import documentsOf from '@/components/people/documentsOf'
import LicenceFlag from '@/components/people/LicenceFlag'
import PhotoViewer from '@/components/photos/PhotoViewer'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/people/applicants'
import { terms } from '@/lang/terms'
import pageOf from '@/utils/pageOf'

const Application = ({ driver, application }: { driver: DriverFile, application: ReviewedApplication }): ReactNode => {
  const { format } = useOffice()
  return (
    <>
      <Stack direction="row" alignItems="baseline" flexWrap="wrap" columnGap={1.5}>
        <Typography variant="h2" sx={{ overflowWrap: 'anywhere' }}>{driver.fullName}</Typography>
        <Typography color="textSecondary" flexGrow={1}>{formatPhone(driver.phone)}</Typography>
        <Typography variant="body2"><PageLink to={pageOf({ kind: 'driver', id: driver.id })}>{strings.OPEN_ACCOUNT}</PageLink></Typography>
      </Stack>
      <LicenceFlag history={application.licenceHistory} />
      {driver.firstApprovedAt && <Alert severity="info">{strings.CHANGED_DETAILS(format.date(driver.firstApprovedAt))}</Alert>}
      <ApplicationFacts driver={driver} application={application} />
      <Box flex={1} minHeight={280} display="grid" gridTemplateColumns="3fr 2fr" gap={1.5}>
        {documentsOf(application).map((photo) => <PhotoViewer key={photo.src} {...photo} height="100%" />)}
      </Box>
    </>
  )
}

const ApplicantReview = ({ id, onDone }: { id: string, onDone: () => void }): ReactNode => {
  const file = useApi(driverApi.file, { params: { id } })
  const closed = (why: string): ReactNode =>
    <Alert severity="info" action={<Button size="small" onClick={onDone}>{strings.NEXT_APPLICANT}</Button>}>{why}</Alert>

  return (
    <Panel>
      {file.error?.code === 'not_found' ? closed(strings.WITHDRAWN) : (
        <Loaded query={file}>
          {(driver) => (driver.status === 'pending' && driver.application ? (
            <>
              <Application driver={driver} application={driver.application} />
              <DecisionBar driver={driver} revision={driver.application.revision} onDecided={onDone} />
            </>
          ) : closed(strings.DECIDED(driver.fullName ?? '', terms.userStatus[driver.status])))}
        </Loaded>
      )}
    </Panel>
  )
}

export default ApplicantReview
