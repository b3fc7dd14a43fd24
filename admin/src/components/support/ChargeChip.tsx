import type { ChargeStatus } from '@hvilina/types'
import type { ReactNode } from 'react'
import StatusChip from '@/components/layout/StatusChip'
import TermChip from '@/components/layout/TermChip'
import { strings } from '@/lang/support/bill'

/** A debt that was forgiven has the status of a paid one, which would mislead an accountant. */
const ChargeChip = ({ status, writtenOff }: { status: ChargeStatus, writtenOff: number }): ReactNode =>
  (writtenOff > 0 ? <StatusChip label={strings.WRITTEN_OFF} /> : <TermChip term="chargeStatus" value={status} />)

export default ChargeChip
