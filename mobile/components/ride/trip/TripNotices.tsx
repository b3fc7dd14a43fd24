import type { ReactElement } from 'react'
import Banner from '@/components/ui/Banner'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { costOfEnding } from '@/models/ride/ending'

/** Where ending will cost less than the meter shows: after an unanswered End, and after a problem. */
const TripNotices = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { unansweredEndAt, problem } = rental
  return (
    <>
      {unansweredEndAt !== null && (
        <Banner
          icon="scale-balance"
          title={t('ride.fairMeter.title', { time: format.time(unansweredEndAt) })}
          text={t('ride.fairMeter.text', { cost: format.money(costOfEnding(rental, Date.parse(unansweredEndAt))) })}
        />
      )}
      {unansweredEndAt === null && problem?.endBy && problem.outcome !== 'noted' && (
        <Banner
          tone="success"
          title={t('ride.problem.endBy', { time: format.time(problem.endBy) })}
          text={t(`ride.problem.ifEnded.${problem.outcome}`)}
        />
      )}
    </>
  )
}

export default TripNotices
