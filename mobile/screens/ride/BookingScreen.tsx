import type { ReactElement } from 'react'
import CarHeading from '@/components/car/CarHeading'
import ArrivalButton from '@/components/ride/booking/ArrivalButton'
import CancelButton from '@/components/ride/booking/CancelButton'
import WaitingClock from '@/components/ride/booking/WaitingClock'
import ProblemButton from '@/components/ride/ProblemButton'
import RentalLayout from '@/components/ride/RentalLayout'
import TextButtons from '@/components/ride/TextButtons'
import Button from '@/components/ui/Button'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useSteadyCamera from '@/hooks/ride/useSteadyCamera'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { usePosition } from '@/stores/positionStore'

const WALKING_ZOOM = 17

const BookingScreen = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const { car, live, state, inspected } = rental
  const position = usePosition()
  const camera = useSteadyCamera([live, position], WALKING_ZOOM)
  return (
    <RentalLayout rental={rental} map={{ camera, position, route: position && [position, live] }}>
      <WaitingClock rental={rental} />
      <CarHeading car={car} />
      {state === 'inspecting'
        ? <Button label={t(inspected ? 'ride.booking.toUnlock' : 'ride.booking.toInspection')} onPress={() => navigate('Inspection')} />
        : <ArrivalButton rental={rental} />}
      <TextButtons>
        <CancelButton rental={rental} />
        <ProblemButton />
      </TextButtons>
    </RentalLayout>
  )
}

export default BookingScreen
