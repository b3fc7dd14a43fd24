import { Alert, Stack } from '@mui/material'
import { onlineManager } from '@tanstack/react-query'
import { type ReactNode, Suspense, useSyncExternalStore } from 'react'
import { Outlet, ScrollRestoration } from 'react-router-dom'
import Loading from '@/components/layout/Loading'
import Sidebar from '@/components/shell/Sidebar'
import { strings } from '@/lang/shell'
import type { PageRoute } from '@/models/PageRoute'

const Shell = ({ routes }: { routes: PageRoute[] }): ReactNode => {
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
  return (
    <Stack direction="row" minHeight="100vh">
      <Sidebar routes={routes} />
      <Stack component="main" flex={1} minWidth={0} gap={2} px={{ xs: 2, md: 3.5 }} py={2.75}>
        {!online && <Alert severity="warning">{strings.OFFLINE}</Alert>}
        <Suspense fallback={<Loading />}><Outlet /></Suspense>
      </Stack>
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </Stack>
  )
}

export default Shell
