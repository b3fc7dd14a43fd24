import type { PageRoute } from '@/models/PageRoute'

const supportRoutes: PageRoute[] = []

export default supportRoutes
