import { type Today, todayApi } from '@hvilina/types'
import { Box, Skeleton } from '@mui/material'
import type { ReactNode } from 'react'
import Loaded from '@/components/layout/Loaded'
import StatCards from '@/components/layout/StatCards'
import { LIVE } from '@/config/refresh'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/fleet/today'

const percent = (part: number, whole: number): number => (whole > 0 ? Math.round(100 * part / whole) : 0)

const trendOf = ({ revenue: { today, weekAgo }, revenueByDay }: Today): string => {
  const weekday = new Date(revenueByDay.at(-1)?.date ?? 0).getUTCDay()
  const change = percent(today - weekAgo, weekAgo)
  return weekAgo > 0 ? `${change < 0 ? '−' : '+'}${Math.abs(change)}% ${strings.ON_LAST[weekday]}` : strings.SINCE_MIDNIGHT
}

const Figures = ({ today }: { today: Today }): ReactNode => {
  const { format } = useOffice()
  const { revenue, trips, fleet, debt } = today
  return (
    <StatCards
      stats={[
        { label: strings.REVENUE, value: format.price(revenue.today), note: trendOf(today) },
        {
          label: strings.TRIPS,
          value: format.number(trips.count),
          note: trips.count > 0 ? strings.ON_AVERAGE(format.duration(trips.averageMin)) : strings.SINCE_MIDNIGHT,
        },
        {
          label: strings.IN_USE,
          value: `${percent(fleet.inUse, fleet.total)}%`,
          note: strings.OF_CARS(format.number(fleet.inUse), fleet.total),
        },
        {
          label: strings.DEBT,
          value: format.price(debt.amount),
          note: debt.drivers > 0 ? strings.DEBTORS(debt.drivers) : strings.NO_DEBTORS,
        },
      ]}
    />
  )
}

const BLANKS = [strings.REVENUE, strings.TRIPS, strings.IN_USE, strings.DEBT]
  .map((label) => ({ label, value: <Skeleton width="50%" />, note: <Skeleton width="70%" /> }))

const DayFigures = (): ReactNode => {
  const figures = useApi(todayApi.figures, LIVE)
  if (figures.isPending) {
    return <StatCards stats={BLANKS} />
  }
  return <Box><Loaded query={figures}>{(today) => <Figures today={today} />}</Loaded></Box>
}

export default DayFigures
