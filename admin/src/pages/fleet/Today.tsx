import { Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import DayCharts from '@/components/fleet/today/DayCharts'
import DayFigures from '@/components/fleet/today/DayFigures'
import FleetAttention from '@/components/fleet/today/FleetAttention'
import FleetMap from '@/components/fleet/today/FleetMap'
import Page from '@/components/layout/Page'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import FirstRunGuide from '@/components/staff/FirstRunGuide'
import { strings } from '@/lang/fleet/today'

/** Each part polls for itself, so that a new figure draws nothing else again. */
const Today = (): ReactNode => (
  <Page title={strings.TITLE}>
    <FirstRunGuide />
    <DayFigures />
    <Box flex={1} display="grid" gap={2} gridTemplateColumns={{ md: 'minmax(0, 1fr) 376px' }}>
      <FleetMap />
      <Stack gap={2}>
        <Panel
          title={strings.ATTENTION}
          actions={<Typography variant="body2"><PageLink to="/fleet?view=attention">{strings.SEE_ALL}</PageLink></Typography>}
          sx={{ flex: 1, minHeight: 240, gap: 0, pb: 1.5, contain: 'size' }}
        >
          <FleetAttention />
        </Panel>
        <DayCharts />
      </Stack>
    </Box>
  </Page>
)

export default Today
