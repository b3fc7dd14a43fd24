import type { PageRoute } from '@/models/PageRoute'

const peopleRoutes: PageRoute[] = []

export default peopleRoutes
