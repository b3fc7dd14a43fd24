import { type Today, todayApi } from '@hvilina/types'
import { Box, Button, Typography } from '@mui/material'
import { memo, type ReactNode, useDeferredValue, useState } from 'react'
import Bars, { type Bar, BARS_HEIGHT } from '@/components/fleet/today/Bars'
import Panel from '@/components/layout/Panel'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/fleet/today'

/** An hour that is yet to come shows what it brought a week ago. */
const TripsByHour = memo(({ tripsByHour }: Pick<Today, 'tripsByHour'>): ReactNode => {
  const bars = tripsByHour.weekAgo.map((weekAgo, hour): Bar => {
    const digits = String(hour).padStart(2, '0')
    const name = `${digits}:00–${digits}:59`
    const tick = hour % 6 === 0 ? digits : undefined
    const value = tripsByHour.today[hour]
    return value === undefined ? { name: strings.A_WEEK_AGO(name), tick, value: weekAgo, pale: true } : { name, tick, value }
  })
  return <Bars title={strings.TRIPS_BY_HOUR} bars={bars} show={strings.TRIP_COUNT} />
})

const RevenueByDay = memo(({ revenueByDay }: Pick<Today, 'revenueByDay'>): ReactNode => {
  const { format } = useOffice()
  const bars = revenueByDay.map(({ date, revenue }) => ({ name: format.plainDate(date), tick: date.slice(-2), value: revenue }))
  return <Bars title={strings.REVENUE_BY_DAY} bars={bars} show={format.price} />
})

const DayCharts = (): ReactNode => {
  const today = useDeferredValue(useApi(todayApi.figures).data)
  const [ofRevenue, setOfRevenue] = useState(false)
  return (
    <Panel
      title={ofRevenue ? strings.REVENUE_BY_DAY : strings.TRIPS_BY_HOUR}
      actions={(
        <Button size="small" onClick={() => setOfRevenue(!ofRevenue)} sx={{ minWidth: 0, mr: -0.625 }}>
          {ofRevenue ? strings.TRIPS : strings.REVENUE}
        </Button>
      )}
      sx={{ gap: 0 }}
    >
      <Typography variant="body2" color="textSecondary" mb={1}>{ofRevenue ? strings.REVENUE_NOTE : strings.TRIPS_NOTE}</Typography>
      <Box height={BARS_HEIGHT}>
        {today && (ofRevenue ? <RevenueByDay revenueByDay={today.revenueByDay} /> : <TripsByHour tripsByHour={today.tripsByHour} />)}
      </Box>
    </Panel>
  )
}

export default DayCharts
