import { stopwatch } from '@hvilina/format'
import { billOf } from '@hvilina/rules'
import type { ReactElement } from 'react'
import Text from '@/components/ui/Text'
import useFormat from '@/hooks/useFormat'
import useNow from '@/hooks/useNow'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { waitingPhaseOf } from '@/models/ride/waitingPhase'

/** The waiting clock in one sentence. */
const WaitingNote = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const now = useNow()
  const { name, leftMs, cancelAt } = waitingPhaseOf(rental, now)
  const values = { left: stopwatch(leftMs), cost: format.money(billOf(rental, now).costTotal), time: format.time(cancelAt) }
  return <Text tone={name === 'paid' ? 'warning' : 'muted'}>{t(`ride.waiting.${name}.note`, values)}</Text>
}

export default WaitingNote
