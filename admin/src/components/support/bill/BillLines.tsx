import type { Bill, BillLine } from '@hvilina/types'
import type { ReactNode } from 'react'
import Sums from './Sums'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/bill'

/** The arithmetic of a bill. */
const BillLines = ({ bill, total }: { bill: Pick<Bill, 'lines' | 'costTotal'>, total: string }): ReactNode => {
  const { format } = useOffice()
  const labelOf = ({ kind, quantity, rate }: BillLine): string => {
    const measure = kind === 'day' ? format.number(quantity) : strings.MINUTES(quantity)
    return kind === 'fix' ? strings.LINES.fix : `${strings.LINES[kind]} · ${measure}${rate > 0 ? ` × ${format.amount(rate)}` : ''}`
  }
  return (
    <Sums
      sums={[
        ...bill.lines.map((line) => ({ label: labelOf(line), value: line.amount > 0 ? format.amount(line.amount) : strings.FREE })),
        { label: total, value: format.money(bill.costTotal), strong: true },
      ]}
    />
  )
}

export default BillLines
