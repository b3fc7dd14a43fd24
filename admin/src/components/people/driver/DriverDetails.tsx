import { formatPhone } from '@hvilina/format'
import type { DriverFile } from '@hvilina/types'
import { Stack } from '@mui/material'
import type { ReactNode } from 'react'
import Facts from '@/components/layout/Facts'
import Panel from '@/components/layout/Panel'
import ApplicationFacts from '@/components/people/ApplicationFacts'
import documentsOf from '@/components/people/documentsOf'
import LicenceFlag from '@/components/people/LicenceFlag'
import PhotoThumb from '@/components/photos/PhotoThumb'
import { strings } from '@/lang/people/drivers'

const DriverDetails = ({ driver }: { driver: DriverFile }): ReactNode => {
  const { phone, language, application } = driver
  return (
    <Panel title={strings.DETAILS}>
      <Facts facts={[[strings.PHONE, formatPhone(phone)], [strings.LANGUAGE, strings.LANGUAGES[language]]]} />
      {application && (
        <>
          <ApplicationFacts driver={driver} application={application} />
          <LicenceFlag history={application.licenceHistory} />
          <Stack direction="row" gap={1} sx={{ ':empty': { display: 'none' } }}>
            {documentsOf(application).map((photo) => <PhotoThumb key={photo.src} {...photo} />)}
          </Stack>
        </>
      )}
    </Panel>
  )
}

export default DriverDetails
