import { bookingObstacle } from '@hvilina/rules'
import type { Car, Tariff } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Banner from '@/components/ui/Banner'
import Button, { type ButtonProps } from '@/components/ui/Button'
import type { Booking } from '@/hooks/map/useBook'
import type { FixOffer } from '@/hooks/map/useFixOffer'
import usePassMinutes from '@/hooks/map/usePassMinutes'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import { nextStepOf } from '@/hooks/navigation/useGoOn'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'
import { changeOrder, useOrder } from '@/stores/orderStore'
import { useSignedIn } from '@/stores/sessionStore'
import { messageOf } from '@/utils/failure'

interface BookButtonProps {
  car: Car
  tariff: Tariff
  fix: FixOffer
  booking: Booking
  offline: boolean
}

/** The button books, or leads to what is missing, or says why it can't. */
const useAction = ({ car, tariff, fix, booking, offline }: BookButtonProps): ButtonProps => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const signedIn = useSignedIn()
  const me = useMe()
  const { insured } = useOrder()
  const passMinutes = usePassMinutes(car.class)
  const onFix = tariff.kind === 'fix'

  const book = {
    label: t('car.book', { count: tariff.freeWaitMin }),
    busy: booking.isPending || me.isLoading,
    onPress: () => booking.mutate({ carId: car.id, tariffId: tariff.id, extInsurance: insured, quoteId: onFix ? fix.quote?.id : null }),
  }
  // Where the user's record did not load, the server alone judges.
  const obstacle = signedIn && !me.data ? null : bookingObstacle({ driver: me.data ?? null, hasActiveRental: false, carIsFree: true })
  const step = obstacle && nextStepOf(me.data)

  if (booking.isPending) {
    return book
  }
  if (offline) {
    return { ...book, busy: false, reason: t('car.cannotBook.offline') }
  }
  if (step) {
    return { ...book, onPress: () => navigate(step) }
  }
  if (obstacle === 'debt_open') {
    return { ...book, reason: t('car.cannotBook.debt_open') }
  }
  if (tariff.kind === 'pass' && passMinutes === 0) {
    return { label: t('car.getPass'), onPress: () => navigate('Tariffs', { carClass: car.class }) }
  }
  if (onFix && !fix.price) {
    return { label: t('car.destination.choose'), onPress: () => changeOrder({ picking: true }) }
  }
  if (onFix && !fix.quote) {
    return fix.error ? { label: t('common.retry'), onPress: fix.renew } : { ...book, busy: true }
  }
  return book
}

const BookButton = (props: BookButtonProps): ReactElement => {
  const action = useAction(props)
  const error = props.booking.error ?? (props.tariff.kind === 'fix' ? props.fix.error : null)
  return (
    <>
      {error && <Banner tone="danger" text={messageOf(error)} />}
      <Button {...action} />
    </>
  )
}

export default BookButton
