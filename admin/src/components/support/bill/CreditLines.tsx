import type { Credit } from '@hvilina/types'
import type { ReactNode } from 'react'
import Sums, { type Sum } from './Sums'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/bill'

/** Where the money of a correction goes. */
const CreditLines = ({ heading, credit }: { heading: Sum, credit: Credit }): ReactNode => {
  const { format } = useOffice()
  const { toCard, toBonus, offDebt, passMinutes } = credit
  return (
    <Sums
      sums={[
        { ...heading, strong: true },
        toCard > 0 && { label: strings.TO_CARD, value: format.money(toCard) },
        toBonus > 0 && { label: strings.TO_BONUS, value: format.money(toBonus) },
        offDebt > 0 && { label: strings.OFF_DEBT, value: format.money(offDebt) },
        passMinutes > 0 && { label: strings.TO_PASS, value: strings.MINUTES(passMinutes) },
      ]}
    />
  )
}

export default CreditLines
