import { debtAgeSchema, paymentsApi } from '@hvilina/types'
import type { ReactNode } from 'react'
import Loaded from '@/components/layout/Loaded'
import PageLink from '@/components/layout/PageLink'
import StatCards from '@/components/layout/StatCards'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/support/payments'

const DebtByAge = (): ReactNode => {
  const { format } = useOffice()
  return (
    <Loaded query={useApi(paymentsApi.debtByAge)}>
      {(debts) => (
        <StatCards
          stats={debtAgeSchema.options.map((age) => {
            const debt = debts.find((candidate) => candidate.age === age)
            return {
              label: `${strings.DEBT} · ${strings.AGES[age].toLowerCase()}`,
              value: format.price(debt?.owed ?? 0),
              note: debt ? <PageLink to={`?tab=debt&age=${age}`}>{strings.DEBTORS(debt.drivers)}</PageLink> : strings.NO_DEBTORS,
            }
          })}
        />
      )}
    </Loaded>
  )
}

export default DebtByAge
