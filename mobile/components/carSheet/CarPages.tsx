import type { Car } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import QueryView from '@/components/layout/QueryView'
import StaleNotice from '@/components/layout/StaleNotice'
import useBook from '@/hooks/map/useBook'
import useFixOffer from '@/hooks/map/useFixOffer'
import type { Fleet } from '@/hooks/map/useFleet'
import useTariffs from '@/hooks/useTariffs'
import { useOrder } from '@/stores/orderStore'
import { failedWith } from '@/utils/failure'
import { tariffsOf } from '@/utils/tariffs'
import ComparePage from './ComparePage'
import DestinationPage from './DestinationPage'
import OfferPage from './OfferPage'
import TakenPage from './TakenPage'

interface CarPagesProps {
  car: Car
  gone: boolean
  fleet: Fleet
}

/** Chooses what the sheet of a known car shows. */
const CarPages = ({ car, gone, fleet }: CarPagesProps): ReactElement => {
  const { picking, comparing } = useOrder()
  const tariffs = useTariffs()
  const fix = useFixOffer(car)
  const booking = useBook()

  // A driver's own booking takes the car off the list too.
  const maybeMine = booking.isPending || booking.isSuccess
  if (failedWith(booking.error, 'car_taken') || (gone && !maybeMine)) {
    return <TakenPage car={car} fleet={fleet} />
  }
  if (picking) {
    return <DestinationPage />
  }
  const notice = <StaleNotice queries={[fleet, tariffs]} />
  return (
    <QueryView query={tariffs}>
      {(all) => (comparing
        ? <ComparePage carClass={car.class} tariffs={tariffsOf(all, car.class)} fix={fix.price} />
        : <OfferPage car={car} tariffs={tariffsOf(all, car.class)} fix={fix} booking={booking} offline={fleet.offline} notice={notice} />)}
    </QueryView>
  )
}

export default CarPages
