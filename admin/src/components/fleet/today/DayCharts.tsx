import type { Today } from '@hvilina/types'
import { Box, Button } from '@mui/material'
import { BarChart } from '@mui/x-charts/BarChart'
import { memo, type ReactNode, useState } from 'react'
import Panel from '@/components/layout/Panel'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/fleet/today'

const DAY_HOURS = 24

interface Chart {
  title: string
  /** `tick` stands under the bar, and `name` in its tooltip. */
  bars: { name: string, tick?: string, value: number | null }[]
  show: (value: number) => string
}

const Bars = ({ title, bars, show }: Chart): ReactNode => {
  const inWords = bars.flatMap(({ name, value }) => (value ? `${name}: ${show(value)}` : []))
  return (
    <Box role="img" aria-label={[title, ...inWords].join('. ')}>
      <BarChart
        height={208}
        margin={{ top: 4, right: 0, bottom: 0, left: 0 }}
        series={[{ data: bars.map(({ value }) => value), color: colours.brand, valueFormatter: (value) => show(value ?? 0) }]}
        xAxis={[{
          scaleType: 'band',
          data: bars.map((_, index) => index),
          valueFormatter: (index: number, { location }) => bars[index]?.[location === 'tick' ? 'tick' : 'name'] ?? '',
          tickLabelInterval: (index: number) => Boolean(bars[index]?.tick),
          tickLabelStyle: { fill: colours.muted, fontSize: 12 },
          categoryGapRatio: 0.2,
          disableTicks: true,
          height: 24,
        }]}
        yAxis={[{ position: 'none', domainLimit: 'strict' }]}
        sx={{ '&& .MuiChartsAxis-line': { stroke: colours.line } }}
        borderRadius={4}
        skipAnimation
      />
    </Box>
  )
}

const DayCharts = ({ today: { tripsByHour, revenueByDay } }: { today: Today }): ReactNode => {
  const { format } = useOffice()
  const [ofRevenue, setOfRevenue] = useState(false)

  const trips: Chart = {
    title: strings.TRIPS_BY_HOUR,
    show: strings.TRIP_COUNT,
    bars: Array.from({ length: DAY_HOURS }, (_, hour) => {
      const digits = String(hour).padStart(2, '0')
      return { name: `${digits}:00–${digits}:59`, tick: hour % 6 === 0 ? digits : undefined, value: tripsByHour[hour] ?? null }
    }),
  }
  const revenue: Chart = {
    title: strings.REVENUE_BY_DAY,
    show: format.price,
    bars: revenueByDay.map(({ date, revenue: value }) =>
      ({ name: format.plainDate(date), tick: String(new Date(date).getUTCDate()), value })),
  }
  const chart = ofRevenue ? revenue : trips

  return (
    <Panel
      title={chart.title}
      actions={<Button size="small" onClick={() => setOfRevenue(!ofRevenue)}>{ofRevenue ? strings.TRIPS : strings.REVENUE}</Button>}
    >
      <Bars {...chart} />
    </Panel>
  )
}

export default memo(DayCharts)
