import { todayApi } from '@hvilina/types'
import { Box } from '@mui/material'
import type { ReactNode } from 'react'
import AttentionList from '@/components/fleet/today/AttentionList'
import DayCharts from '@/components/fleet/today/DayCharts'
import DayFigures from '@/components/fleet/today/DayFigures'
import FleetMap from '@/components/fleet/today/FleetMap'
import Loaded from '@/components/layout/Loaded'
import Page from '@/components/layout/Page'
import Panel from '@/components/layout/Panel'
import FirstRunGuide from '@/components/staff/FirstRunGuide'
import { LIVE } from '@/config/refresh'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/fleet/today'

const Today = (): ReactNode => {
  const figures = useApi(todayApi.figures, LIVE)
  const attention = useApi(todayApi.attention, { query: {}, ...LIVE })
  return (
    <Page title={strings.TITLE}>
      <FirstRunGuide />
      <Loaded query={figures}>
        {(today) => (
          <>
            <DayFigures today={today} />
            <Box flex={1} display="grid" gap={2} gridTemplateColumns={{ md: 'minmax(0, 1fr) 376px' }} gridTemplateRows={{ md: '1fr auto' }}>
              <FleetMap sx={{ gridRow: { md: 'span 2' } }} />
              <Panel title={strings.ATTENTION} sx={{ minHeight: 320, gap: 0, pb: 1.5, contain: 'size' }}>
                <Loaded query={attention}>{(data) => <AttentionList attention={data} />}</Loaded>
              </Panel>
              <DayCharts today={today} />
            </Box>
          </>
        )}
      </Loaded>
    </Page>
  )
}

export default Today
