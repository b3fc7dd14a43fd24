import type { PageRoute } from '@/models/PageRoute'
import fleetRoutes from '@/pages/fleet/routes'
import peopleRoutes from '@/pages/people/routes'
import supportRoutes from '@/pages/support/routes'

const routes: PageRoute[] = [...fleetRoutes, ...peopleRoutes, ...supportRoutes]

export default routes
