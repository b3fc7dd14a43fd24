import type { Formatter } from '@hvilina/format'
import type { AuditDetails } from '@hvilina/types'
import { terms } from '@/lang/terms'

/** The particulars of an action on record, in one line. */
const describeDetails = ({ name, role, carClass, tariffKind, count, amount, time }: AuditDetails, format: Formatter): string => [
  name,
  role && terms.role[role],
  carClass && terms.carClass[carClass],
  tariffKind && terms.tariffKind[tariffKind],
  count !== undefined && `× ${format.number(count)}`,
  amount !== undefined && format.money(amount),
  time && format.dateTime(time),
].filter(Boolean).join(' · ')

export default describeDetails
