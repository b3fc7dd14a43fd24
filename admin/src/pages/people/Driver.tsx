import { formatPhone } from '@hvilina/format'
import { driverApi } from '@hvilina/types'
import { Box, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import { useParams } from 'react-router-dom'
import Loaded from '@/components/layout/Loaded'
import Page from '@/components/layout/Page'
import TermChip from '@/components/layout/TermChip'
import DriverDetails from '@/components/people/driver/DriverDetails'
import DriverHistory from '@/components/people/driver/DriverHistory'
import DriverStats from '@/components/people/driver/DriverStats'
import { BlockButton, ChangePhoneButton } from '@/components/people/driver/driverActions'
import StatusAlert from '@/components/people/driver/StatusAlert'
import Wallet from '@/components/people/driver/Wallet'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/people/drivers'

const Driver = (): ReactNode => {
  const { id = '' } = useParams()
  const file = useApi(driverApi.file, { params: { id } })
  const { data } = file
  return (
    <Page
      key={id}
      title={data ? data.fullName ?? formatPhone(data.phone) : strings.DRIVER}
      back="/drivers"
      status={data && <TermChip term="userStatus" value={data.status} />}
      actions={data && <><ChangePhoneButton driver={data} /><BlockButton key={data.status} driver={data} /></>}
    >
      <Loaded query={file}>
        {(driver) => (
          <>
            <StatusAlert driver={driver} />
            <DriverStats driver={driver} />
            <Stack flex={1} direction="row" flexWrap="wrap-reverse" gap={2}>
              <DriverHistory id={id} />
              <Box flex="1 1 300px" display="grid" gridTemplateColumns="repeat(auto-fit, minmax(300px, 1fr))" alignContent="start" gap={2}>
                <DriverDetails driver={driver} />
                <Wallet driver={driver} />
              </Box>
            </Stack>
          </>
        )}
      </Loaded>
    </Page>
  )
}

export default Driver
