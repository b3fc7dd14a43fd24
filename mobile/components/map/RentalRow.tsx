import { formatPlate } from '@hvilina/format'
import { isTrip } from '@hvilina/rules'
import type { Rental } from '@hvilina/types'
import type { ReactElement } from 'react'
import CarDrawing from '@/components/car/CarDrawing'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useColours from '@/hooks/useColours'
import useT from '@/hooks/useT'

/** The way back from the map to a running rental. */
const RentalRow = ({ rental: { car, state } }: { rental: Pick<Rental, 'car' | 'state'> }): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  return (
    <Card list style={{ backgroundColor: useColours().brandTint }}>
      <ListRow
        leading={<CarDrawing car={car} width={72} />}
        title={t(isTrip(state) ? 'map.backToTrip' : 'map.backToBooking')}
        detail={`${car.model} · ${formatPlate(car.plate)}`}
        onPress={() => navigate('Rental')}
      />
    </Card>
  )
}

export default RentalRow
