import BarChartOutlined from '@mui/icons-material/BarChartOutlined'
import { Box } from '@mui/material'
import { BarChart } from '@mui/x-charts/BarChart'
import type { ReactNode } from 'react'
import Empty from '@/components/layout/Empty'
import { colours } from '@/config/theme'
import { strings } from '@/lang/fleet/today'

export const BARS_HEIGHT = 184

export interface Bar {
  /** Stands in its tooltip. */
  name: string
  /** Stands under it. */
  tick?: string
  value: number
  pale?: boolean
}

const Bars = ({ title, bars, show }: { title: string, bars: Bar[], show: (value: number) => string }): ReactNode => {
  const places = bars.map((_, place) => place)
  const inWords = bars.flatMap(({ name, value }) => (value ? `${name}: ${show(value)}` : []))
  if (inWords.length === 0) {
    return <Empty icon={<BarChartOutlined />} title={strings.NO_TRIPS} />
  }
  return (
    <Box role="img" aria-label={[title, ...inWords].join('. ')} mx={-0.5}>
      <BarChart
        height={BARS_HEIGHT}
        margin={{ top: 4, right: 4, bottom: 0, left: 4 }}
        series={[{ data: bars.map(({ value }) => value), valueFormatter: (value) => show(value ?? 0) }]}
        xAxis={[{
          scaleType: 'band',
          data: places,
          colorMap: { type: 'ordinal', values: places, colors: bars.map(({ pale }) => (pale ? colours.line : colours.brand)) },
          valueFormatter: (place: number, { location }) => bars[place]?.[location === 'tick' ? 'tick' : 'name'] ?? '',
          tickLabelInterval: (place: number) => Boolean(bars[place]?.tick),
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

export default Bars
