import { todayApi } from '@hvilina/types'
import { lazy } from 'react'
import type { PageRoute } from '@/models/PageRoute'

const fleetRoutes: PageRoute[] = [
  { path: '/', duty: 'overview', page: lazy(() => import('./Today')) },
  { path: '/fleet', duty: 'overview', page: lazy(() => import('./Fleet')), queue: todayApi.attentionCount },
  { path: '/fleet/:id', duty: 'overview', page: lazy(() => import('./Car')) },
  { path: '/zones', duty: 'overview', page: lazy(() => import('./Zones')) },
]

export default fleetRoutes
