import type { DriverFile } from '@hvilina/types'
import type { ReactNode } from 'react'
import StatCards from '@/components/layout/StatCards'
import { CreditButton, WriteOffButton } from '@/components/people/driver/driverActions'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/people/drivers'

const DriverStats = ({ driver }: { driver: DriverFile }): ReactNode => {
  const { format } = useOffice()
  const { tripCount, debt, bonusBalance, createdAt, firstApprovedAt } = driver
  const approval = firstApprovedAt ? strings.FIRST_APPROVED(format.date(firstApprovedAt)) : strings.NEVER_APPROVED
  return (
    <StatCards
      stats={[
        { label: strings.TRIPS, value: format.number(tripCount), note: strings.FINISHED },
        { label: strings.DEBT, value: format.money(debt), note: debt > 0 ? <WriteOffButton driver={driver} /> : strings.NO_DEBT },
        { label: strings.BONUSES, value: format.money(bonusBalance), note: <CreditButton driver={driver} /> },
        { label: strings.JOINED, value: format.date(createdAt), note: approval },
      ]}
    />
  )
}

export default DriverStats
