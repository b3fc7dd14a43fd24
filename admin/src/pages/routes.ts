import { lazy } from 'react'
import type { PageRoute } from '@/models/PageRoute'
import fleetRoutes from '@/pages/fleet/routes'
import peopleRoutes from '@/pages/people/routes'
import supportRoutes from '@/pages/support/routes'

const routes: PageRoute[] = [
  ...fleetRoutes,
  ...peopleRoutes,
  ...supportRoutes,
  { path: '/pricing', duty: 'overview', page: lazy(() => import('@/pages/pricing/Pricing')) },
  { path: '/staff', duty: 'staff', page: lazy(() => import('@/pages/staff/Staff')) },
  { path: '/audit', duty: 'staff', page: lazy(() => import('@/pages/staff/AuditLog')) },
]

export default routes
