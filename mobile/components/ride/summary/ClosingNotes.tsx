import { LIMITS } from '@hvilina/rules'
import type { Rental } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Banner from '@/components/ui/Banner'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'

/** Whatever was unusual about how a rental closed. */
const ClosingNotes = ({ rental: { closedBy, endedAt, lines, problem, refuelled } }: { rental: Rental }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const waived = lines.find(({ kind }) => kind === 'waived')
  return (
    <>
      {(closedBy === 'timeout' || closedBy === 'staff') && <Banner text={t(`ride.summary.closedBy.${closedBy}`)} />}
      {problem && <Banner tone={problem.outcome === 'free' ? 'success' : 'brand'} text={t(`ride.summary.problem.${problem.outcome}`)} />}
      {waived && endedAt !== null && (
        <Banner
          tone="success"
          icon="scale-balance"
          text={t('ride.summary.waived', { duration: format.duration(waived.quantity), time: format.time(endedAt) })}
        />
      )}
      {refuelled && <Banner tone="success" icon="gas-station" text={t('ride.refuel.rewarded', { bonus: format.price(LIMITS.refuelBonus) })} />}
    </>
  )
}

export default ClosingNotes
