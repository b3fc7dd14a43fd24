import type { BillLine } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Divider from '@/components/ui/Divider'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import Figure from './Figure'

/** `Driving · 20 min × 0.30`, and what that comes to. */
const Line = ({ line: { kind, quantity, rate, amount } }: { line: BillLine }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const name = t(`billing.bill.lines.${kind}`)
  const count = kind === 'day' ? t('billing.bill.days', { count: quantity }) : t('car.minutes', { minutes: quantity })
  const product = (rate > 0 ? `${count} × ${format.amount(rate)}` : count).replaceAll(' ', '\u00a0')
  const free = amount === 0 && kind !== 'pass'
  return <Figure label={kind === 'fix' ? name : `${name} · ${product}`} value={free ? t('billing.bill.free') : format.amount(amount)} />
}

interface BillLinesProps {
  lines: BillLine[]
  costTotal: number
  bonusUsed: number
}

/** The arithmetic of a bill, as rows for a `Card`. */
const BillLines = ({ lines, costTotal, bonusUsed }: BillLinesProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <>
      {lines.map((line) => <Line key={line.kind} line={line} />)}
      {lines.length > 0 && <Divider />}
      <Figure label={t('billing.bill.total')} value={format.amount(costTotal)} />
      {bonusUsed > 0 && <Figure tone="success" label={t('billing.bill.bonuses')} value={format.amount(-bonusUsed)} />}
    </>
  )
}

export default BillLines
