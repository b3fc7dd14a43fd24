import type { Rental } from '@hvilina/types/driver'
import type { ReactNode } from 'react'
import CarRow from '@/components/map/CarRow'
import Card from '@/components/ui/Card'
import useFleet from '@/hooks/map/useFleet'
import useTrack from '@/hooks/ride/useTrack'
import useT from '@/hooks/useT'
import { usePosition } from '@/stores/positionStore'
import { nearestCar } from '@/utils/nearby'

/** The free car nearest to the driver, or to where they left the faulty one. */
const OtherCar = ({ rental }: { rental: Rental }): ReactNode => {
  const t = useT()
  const { data: cars = [], greyed } = useFleet()
  const { data: track } = useTrack(rental)
  const here = usePosition() ?? track?.at(-1)
  const other = here && nearestCar(cars, here, rental.carId)
  return other && <Card list title={t('ride.summary.otherCar')}><CarRow car={other} greyed={greyed} nearest /></Card>
}

export default OtherCar
