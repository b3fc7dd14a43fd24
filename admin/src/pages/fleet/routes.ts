import type { PageRoute } from '@/models/PageRoute'

const fleetRoutes: PageRoute[] = []

export default fleetRoutes
