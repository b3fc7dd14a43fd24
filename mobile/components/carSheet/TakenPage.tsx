import type { Car } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import CarHeading from '@/components/car/CarHeading'
import CarRow from '@/components/map/CarRow'
import Banner from '@/components/ui/Banner'
import Text from '@/components/ui/Text'
import type { Fleet } from '@/hooks/map/useFleet'
import useSettings from '@/hooks/useSettings'
import useT from '@/hooks/useT'
import { usePosition } from '@/stores/positionStore'
import { messageOf } from '@/utils/failure'
import { nearestCar } from '@/utils/nearby'
import SheetPage from './SheetPage'

/** The chosen car is not free. `car` is missing where a link named one that the app never saw. */
const TakenPage = ({ car, fleet }: { car?: Car, fleet: Fleet }): ReactElement => {
  const t = useT()
  const { centre } = useSettings().country
  const origin = usePosition() ?? car ?? centre
  const other = nearestCar(fleet.data ?? [], origin, car?.id)
  return (
    <SheetPage>
      {car && <CarHeading car={car} />}
      {fleet.error && !car
        ? <Banner tone="warning" text={messageOf(fleet.error)} action={{ label: t('common.retry'), onPress: fleet.refetch }} />
        : <Banner tone="danger" title={t('car.taken.title')} text={t('car.taken.text')} />}
      {other && (
        <>
          <Text variant="heading" role="heading">{t('car.taken.other')}</Text>
          <CarRow car={other} greyed={fleet.greyed} nearest />
        </>
      )}
    </SheetPage>
  )
}

export default TakenPage
