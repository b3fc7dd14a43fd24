import { type FleetCar, officeCarApi, todayApi } from '@hvilina/types'
import { Box, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import { useParams } from 'react-router-dom'
import CarCondition from '@/components/fleet/cars/CarCondition'
import CarPapers from '@/components/fleet/cars/CarPapers'
import CarStanding from '@/components/fleet/cars/CarStanding'
import CustodyLookup from '@/components/fleet/cars/CustodyLookup'
import DamageRegister from '@/components/fleet/cars/DamageRegister'
import HoldButton from '@/components/fleet/cars/HoldButton'
import AttentionList from '@/components/fleet/today/AttentionList'
import Loaded from '@/components/layout/Loaded'
import Page from '@/components/layout/Page'
import Panel from '@/components/layout/Panel'
import CityMap from '@/components/map/CityMap'
import { CarPin, KeepInView, ZonesLayer } from '@/components/map/layers'
import { LIVE } from '@/config/refresh'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/fleet/cars'

const CarPage = ({ car }: { car: FleetCar }): ReactNode => {
  const { can } = useOffice()
  const attention = useApi(todayApi.attention, { query: { carId: car.id }, ...LIVE }).data
  return (
    <Page
      title={car.plate}
      back="/fleet"
      status={<CarStanding car={car} />}
      actions={can('fleet') && <HoldButton car={car} move={car.hold ? 'release' : 'service'} variant="contained" />}
    >
      <Box display="grid" gridTemplateColumns={{ lg: 'repeat(2, minmax(0, 1fr))' }} alignItems="start" gap={2}>
        <Stack gap={2}>
          {attention && attention.total > 0 && (
            <Panel title={strings.ATTENTION} sx={{ gap: 0, pb: 0.5 }}><AttentionList attention={attention} onCarPage /></Panel>
          )}
          <CarCondition car={car} />
          <DamageRegister carId={car.id} />
          {can('drivers') && <CustodyLookup carId={car.id} />}
        </Stack>
        <Stack gap={2}>
          {car.reportedAt && (
            <CityMap label={strings.WHERE} sx={{ height: 400 }}>
              <ZonesLayer />
              <CarPin lat={car.lat} lng={car.lng} label={car.plate} carClass={car.class} />
              <KeepInView lat={car.lat} lng={car.lng} />
            </CityMap>
          )}
          <CarPapers car={car} />
        </Stack>
      </Box>
    </Page>
  )
}

const Car = (): ReactNode => {
  const { id = '' } = useParams()
  return <Loaded query={useApi(officeCarApi.read, { params: { id }, ...LIVE })}>{(car) => <CarPage key={id} car={car} />}</Loaded>
}

export default Car
