import { SECOND_MS } from '@hvilina/rules'
import AdminPanelSettingsOutlined from '@mui/icons-material/AdminPanelSettingsOutlined'
import BadgeOutlined from '@mui/icons-material/BadgeOutlined'
import DashboardOutlined from '@mui/icons-material/DashboardOutlined'
import DirectionsCarOutlined from '@mui/icons-material/DirectionsCarOutlined'
import FeedbackOutlined from '@mui/icons-material/FeedbackOutlined'
import GroupsOutlined from '@mui/icons-material/GroupsOutlined'
import HistoryOutlined from '@mui/icons-material/HistoryOutlined'
import PaymentsOutlined from '@mui/icons-material/PaymentsOutlined'
import PolylineOutlined from '@mui/icons-material/PolylineOutlined'
import RouteOutlined from '@mui/icons-material/RouteOutlined'
import SellOutlined from '@mui/icons-material/SellOutlined'
import { Box, ButtonBase, Chip, Stack, type SxProps, type Theme } from '@mui/material'
import type { ReactNode } from 'react'
import { NavLink } from 'react-router-dom'
import AccountMenu from '@/components/shell/AccountMenu'
import Brand from '@/components/shell/Brand'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/shell'
import type { PageRoute, QueueEndpoint } from '@/models/PageRoute'

const SECTIONS = [
  ['/', DashboardOutlined],
  ['/applicants', BadgeOutlined],
  ['/disputes', FeedbackOutlined],
  ['/rentals', RouteOutlined],
  ['/drivers', GroupsOutlined],
  ['/fleet', DirectionsCarOutlined],
  ['/zones', PolylineOutlined],
  ['/pricing', SellOutlined],
  ['/payments', PaymentsOutlined],
  ['/staff', AdminPanelSettingsOutlined],
  ['/audit', HistoryOutlined],
] as const

const QueueSize = ({ queue }: { queue: QueueEndpoint }): ReactNode => {
  const count = useApi(queue, { refetchInterval: 30 * SECOND_MS }).data?.count
  return count ? <Chip label={count} size="small" className="label" sx={styles.badge} /> : null
}

const Sidebar = ({ routes }: { routes: PageRoute[] }): ReactNode => {
  const { can } = useOffice()
  return (
    <Stack component="header" sx={styles.sidebar}>
      <Box px={{ xs: 0.625, md: 1.5 }} pt={1.75} pb={3}><Brand /></Box>
      <Stack component="nav" aria-label={strings.SECTIONS} flex={1}>
        {SECTIONS.map(([path, Icon]) => {
          const route = routes.find((candidate) => candidate.path === path && can(candidate.duty))
          return route && (
            <ButtonBase key={path} component={NavLink} to={path} title={strings.MENU[path]} sx={styles.link}>
              <Icon fontSize="small" />
              <Box component="span" className="label" flex={1}>{strings.MENU[path]}</Box>
              {route.queue && <QueueSize queue={route.queue} />}
            </ButtonBase>
          )
        })}
      </Stack>
      <AccountMenu />
    </Stack>
  )
}

const styles = {
  // In a narrow window it shrinks to a rail of icons.
  sidebar: (theme) => ({
    position: 'sticky',
    top: 0,
    height: '100vh',
    width: 232,
    flexShrink: 0,
    p: 1.75,
    overflowY: 'auto',
    bgcolor: colours.surface,
    [theme.breakpoints.down('md')]: { width: 72, '.label': { display: 'none' } },
  }),
  link: {
    height: 40,
    px: 1.5,
    gap: 1.5,
    borderRadius: 3,
    fontSize: '0.875rem',
    fontWeight: 600,
    '&:hover': { bgcolor: colours.page },
    '&.active': { bgcolor: colours.brandTint, color: colours.brand },
  },
  badge: { height: 18, fontSize: '0.75rem', bgcolor: colours.line, cursor: 'inherit' },
} satisfies Record<string, SxProps<Theme>>

export default Sidebar
