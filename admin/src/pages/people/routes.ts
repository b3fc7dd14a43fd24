import { applicantApi } from '@hvilina/types'
import { lazy } from 'react'
import type { PageRoute } from '@/models/PageRoute'

const peopleRoutes: PageRoute[] = [
  { path: '/applicants', duty: 'drivers', page: lazy(() => import('./Applicants')), queue: applicantApi.count },
  { path: '/drivers', duty: 'drivers', page: lazy(() => import('./Drivers')) },
  { path: '/drivers/:id', duty: 'drivers', page: lazy(() => import('./Driver')) },
]

export default peopleRoutes
