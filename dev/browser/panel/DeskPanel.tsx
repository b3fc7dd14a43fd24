import { type Point, type Rental, rentalApi } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { createApiClient } from '../../apiClient'
import type { Addresses } from '../../console/consoleApi'
import useHandset from '../useHandset'
import CarControls from './CarControls'
import ClockCard from './ClockCard'
import { Card } from './controls'
import nextStep from './nextStep'
import OperatorsCard from './OperatorsCard'
import Panel from './Panel'
import PhoneCard from './PhoneCard'
import SignInCard from './SignInCard'

const pointOf = (lat?: number | null, lng?: number | null): Point | null => (lat && lng ? { lat, lng } : null)

const useRental = (apiUrl: string, token: string | null): Rental | null => useQuery({
  queryKey: ['rental', token],
  queryFn: () => createApiClient(apiUrl, token)(rentalApi.current),
  enabled: token !== null,
}).data?.rental ?? null

/** The controls beside the phone. They follow whoever is signed in on it, and their car. */
const DeskPanel = ({ addresses }: { addresses: Addresses }): ReactElement => {
  const handset = useHandset()
  const rental = useRental(addresses.api, handset.token)
  const [lat, lng, driving] = [rental?.live?.lat, rental?.live?.lng, rental?.state === 'driving']

  // The phone rides along.
  useEffect(() => {
    if (driving) {
      useHandset.setState({ position: pointOf(lat, lng) })
    }
  }, [driving, lat, lng])

  return (
    <Panel hint={nextStep(handset, rental)}>
      <div>
        <PhoneCard car={pointOf(lat, lng)} />
        <Card title="Car" aside={rental && <span>{rental.car.model} · {rental.car.plate}</span>}>
          {rental
            ? <CarControls id={rental.carId} fixPin={pointOf(rental.fixDestLat, rental.fixDestLng)} />
            : <p>Book a car, and its wheel, doors, ignition and fuel are here.</p>}
        </Card>
      </div>
      <div>
        <SignInCard />
        <ClockCard />
        <OperatorsCard />
      </div>
    </Panel>
  )
}

export default DeskPanel
