import { billOf, LIMITS } from '@hvilina/rules'
import type { ReactElement } from 'react'
import Banner from '@/components/ui/Banner'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { needsFuel, type RentalProps } from '@/models/ride/activeRental'

/** What the service offers on this trip right now: the fair meter, a free end after a problem, and fuel. */
const TripNotices = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { navigate } = useAppNavigation()
  const { unansweredEndAt, problem, refuelled, live } = rental
  const bonus = format.price(LIMITS.refuelBonus)
  return (
    <>
      {unansweredEndAt !== null && (
        <Banner
          icon="scale-balance"
          title={t('ride.fairMeter.title', { time: format.time(unansweredEndAt) })}
          text={t('ride.fairMeter.text', { cost: format.money(billOf(rental, Date.parse(unansweredEndAt)).costTotal) })}
        />
      )}
      {problem?.endBy && problem.outcome !== 'noted' && (
        <Banner
          tone="success"
          title={t('ride.problem.endBy', { time: format.time(problem.endBy) })}
          text={t(`ride.problem.ifEnded.${problem.outcome}`)}
        />
      )}
      {needsFuel(rental) && (
        <Banner
          tone="warning"
          icon="gas-station"
          text={refuelled ? t('ride.refuel.low') : t('ride.refuel.lowWithBonus', { bonus })}
          action={{ label: t('ride.refuel.how'), onPress: () => navigate('Refuel') }}
        />
      )}
      {/* The tank reads full before the driver has paid at the till. */}
      {refuelled && live.ignitionOff && !needsFuel(rental) && (
        <Banner
          tone="success"
          icon="gas-station"
          text={t('ride.refuel.rewarded', { bonus })}
          action={{ label: t('ride.refuel.pin'), onPress: () => navigate('Refuel') }}
        />
      )}
    </>
  )
}

export default TripNotices
