import { type ReactElement, useMemo } from 'react'
import ProblemButton from '@/components/ride/ProblemButton'
import RentalLayout from '@/components/ride/RentalLayout'
import SetbackNotice from '@/components/ride/SetbackNotice'
import CarControls from '@/components/ride/trip/CarControls'
import EndButton from '@/components/ride/trip/EndButton'
import FinishChip from '@/components/ride/trip/FinishChip'
import RefuelRow from '@/components/ride/trip/RefuelRow'
import TripHeading from '@/components/ride/trip/TripHeading'
import TripInsurance from '@/components/ride/trip/TripInsurance'
import TripMeter from '@/components/ride/trip/TripMeter'
import TripNotices from '@/components/ride/trip/TripNotices'
import useCarCommands from '@/hooks/ride/useCarCommands'
import useSteadyCamera from '@/hooks/ride/useSteadyCamera'
import useTrack from '@/hooks/ride/useTrack'
import useLargeType from '@/hooks/useLargeType'
import { isEarly, pinOf, type RentalProps } from '@/models/ride/activeRental'
import { serverNow } from '@/services/serverClock'
import { usePosition } from '@/stores/positionStore'

const DRIVING_ZOOM = 15

const TripScreen = ({ rental }: RentalProps): ReactElement => {
  const { live, state, problem } = rental
  const commands = useCarCommands(rental)
  const { data: driven } = useTrack(rental)
  const track = useMemo(() => [...driven ?? [], live], [driven, live])
  const destination = pinOf(rental)
  const here = usePosition()
  // A driver who has parked needs the way back to the car.
  const position = state === 'parked' ? here : null
  const camera = useSteadyCamera([live, destination, position ?? track[0]], DRIVING_ZOOM)
  // With large type it scrolls with the rest, or the footer would cover Pause.
  const report = !problem && isEarly(rental, serverNow()) && <ProblemButton />
  const large = useLargeType()
  return (
    <RentalLayout
      rental={rental}
      map={{ camera, track, destination, position, route: position && [position, live] }}
      chip={<FinishChip car={live} />}
      notices={(
        <>
          <SetbackNotice commands={commands} metered />
          <TripNotices rental={rental} />
        </>
      )}
      footer={(
        <>
          <EndButton rental={rental} commands={commands} />
          {!large && report}
        </>
      )}
    >
      <TripHeading rental={rental} />
      <TripMeter rental={rental} />
      <CarControls rental={rental} commands={commands} />
      <RefuelRow rental={rental} />
      <TripInsurance rental={rental} />
      {large && report}
    </RentalLayout>
  )
}

export default TripScreen
