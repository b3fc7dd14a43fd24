import { formatPlate } from '@hvilina/format'
import { HOUR_MS } from '@hvilina/rules'
import type { Rental } from '@hvilina/types/driver'
import type { StaticScreenProps } from '@react-navigation/native'
import { type ReactElement, useEffect } from 'react'
import Adjustments from '@/components/billing/Adjustments'
import BillLines from '@/components/billing/BillLines'
import DebtBanner from '@/components/billing/DebtBanner'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import type { ShownQuery } from '@/components/layout/StaleNotice'
import HelpButton from '@/components/ride/HelpButton'
import ClosingNotes from '@/components/ride/summary/ClosingNotes'
import OtherCar from '@/components/ride/summary/OtherCar'
import Outcome from '@/components/ride/summary/Outcome'
import RatingCard from '@/components/ride/summary/RatingCard'
import SummaryActions from '@/components/ride/summary/SummaryActions'
import TrackPicture from '@/components/ride/summary/TrackPicture'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useAnnouncement from '@/hooks/ride/useAnnouncement'
import useClosedRental from '@/hooks/ride/useClosedRental'
import useRatingForm from '@/hooks/ride/useRatingForm'
import useCurrentRental from '@/hooks/useCurrentRental'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { serverNow } from '@/services/serverClock'

/** A problem has just cut this rental short, so its driver still has somewhere to go. */
const isLeftWithoutCar = ({ problem, endedAt }: Rental): boolean =>
  problem !== null && endedAt !== null && serverNow() - Date.parse(endedAt) < HOUR_MS

const Summary = ({ rental, query }: { rental: Rental, query: ShownQuery }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { car, number, bookedAt, payment } = rental
  const driven = rental.state === 'finished'
  const title = t(driven ? 'ride.summary.finished' : 'ride.summary.cancelled')
  const rating = useRatingForm(rental)
  useAnnouncement(title)
  return (
    <Screen title={title} shows={[query]} action={<HelpButton kind="plain" />} footer={<SummaryActions rental={rental} rating={rating} />}>
      {driven && <TrackPicture rental={rental} />}
      <Outcome rental={rental} />
      <DebtBanner />
      <ClosingNotes rental={rental} />
      {isLeftWithoutCar(rental) && <OtherCar rental={rental} />}
      <Card><BillLines {...rental} /></Card>
      {payment && <Adjustments payment={payment} />}
      {driven && <RatingCard form={rating} />}
      <Text variant="caption" align="center">
        {car.model} · {formatPlate(car.plate)}
        {'\n'}
        {t('ride.number', { number })} · {format.dateTime(bookedAt)}
      </Text>
    </Screen>
  )
}

/** The summary of a trip or of a cancelled booking. Asked for the rental that still runs, it leads back to that. */
const SummaryScreen = ({ route: { params: { rentalId } } }: StaticScreenProps<{ rentalId: string }>): ReactElement => {
  const t = useT()
  const { popTo } = useAppNavigation()
  const query = useClosedRental(rentalId)
  const running = useCurrentRental().data?.id === rentalId
  useEffect(() => {
    if (running) {
      popTo('Rental')
    }
  }, [running, popTo])

  return query.data
    ? <Summary key={rentalId} rental={query.data} query={query} />
    : <Screen title={t('ride.rental')}><QueryView query={query}>{() => null}</QueryView></Screen>
}

export default SummaryScreen
