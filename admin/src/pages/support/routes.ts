import { officeDisputeApi } from '@hvilina/types'
import { lazy } from 'react'
import type { PageRoute } from '@/models/PageRoute'

const supportRoutes: PageRoute[] = [
  { path: '/disputes', duty: 'drivers', page: lazy(() => import('./Disputes')), queue: officeDisputeApi.count },
  { path: '/rentals', duty: 'drivers', page: lazy(() => import('./Rentals')) },
  { path: '/rentals/:id', duty: 'drivers', page: lazy(() => import('./Rental')) },
  { path: '/payments', duty: 'books', page: lazy(() => import('./Payments')) },
]

export default supportRoutes
