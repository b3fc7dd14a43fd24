import { LIMITS } from '@hvilina/rules'
import type { ReactNode } from 'react'
import Icon from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { needsFuel, type RentalProps } from '@/models/ride/activeRental'

/** The way to the fuel card. It outlasts the low level while the car stands, since the tank reads full before the till is paid. */
const RefuelRow = ({ rental }: RentalProps): ReactNode => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const bonus = useFormat().price(LIMITS.refuelBonus)
  const { refuelled, live } = rental
  const low = needsFuel(rental)
  const offer = refuelled ? t('ride.refuel.onUs') : t('ride.refuel.earn', { bonus })
  return (low || (refuelled && live.ignitionOff)) && (
    <ListRow
      leading={<Icon name="gas-station" size={24} tone={low ? 'warning' : 'success'} />}
      title={t(low ? 'ride.refuel.low' : 'ride.refuel.pin')}
      detail={low ? offer : t('ride.refuel.rewarded', { bonus })}
      onPress={() => navigate('Refuel')}
    />
  )
}

export default RefuelRow
