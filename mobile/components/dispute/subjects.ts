import type { Formatter } from '@hvilina/format'
import type { Dispute, Rental } from '@hvilina/types/driver'
import { translate } from '@/lang/i18n'

/** What can be disputed: the trip, or one of its fines. */
export interface Subject {
  chargeId: string | null
  title: string
  detail: string
}

export const subjectsOf = ({ payment, costTotal, car, bookedAt }: Rental, format: Formatter): [Subject, ...Subject[]] => [
  {
    chargeId: payment?.chargeId ?? null,
    title: `${translate('disputes.trip')} · ${format.money(costTotal)}`,
    detail: `${car.model} · ${format.dateTime(bookedAt)}`,
  },
  ...(payment?.fines ?? []).map(({ chargeId, amount, reason }) => (
    { chargeId, title: `${translate('billing.bill.fine')} · ${format.money(amount)}`, detail: reason ?? '' }
  )),
]

export const isUnderDispute = ({ chargeId }: Subject, disputes: Dispute[]): boolean =>
  disputes.some((dispute) => dispute.chargeId === chargeId && !dispute.resolvedAt)
