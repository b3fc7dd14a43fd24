import { type ComponentType, type ReactElement, useState } from 'react'
import EmptyState from '@/components/layout/EmptyState'
import Screen from '@/components/layout/Screen'
import useCurrentRental from '@/hooks/useCurrentRental'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'

/** Hands a screen the active rental. One that has just closed stays as it was while the screen slides away. */
const withRental = (RentalView: ComponentType<RentalProps>) => (): ReactElement => {
  const t = useT()
  const { data: current } = useCurrentRental()
  const [rental, setRental] = useState(current)
  if (current && current !== rental) {
    setRental(current)
  }
  if (!rental) {
    return <Screen title={t('ride.rental')}><EmptyState icon="car-off" title={t('ride.none')} text={t('ride.noneText')} /></Screen>
  }
  return <RentalView key={rental.id} rental={rental} />
}

export default withRental
