import { systemApi } from '@hvilina/types'
import { sendPacked } from '../controllers/controller'
import { anyone } from '../middlewares/guards'
import { packJson } from '../utils/packedJson'
import accountRoutes from './accountRoutes'
import billingRoutes from './billingRoutes'
import catalogueRoutes from './catalogueRoutes'
import describeApi from './describeApi'
import radarRoutes from './radarRoutes'
import rentalRoutes from './rentalRoutes'
import { type Route, route } from './route'
import staffRoutes from './staffRoutes'
import supportRoutes from './supportRoutes'
import systemRoutes from './systemRoutes'
import upkeepRoutes from './upkeepRoutes'

/** The whole route table. Express tries it from the top, so the busiest routes come first. */
const routes: Route[] = [
  ...catalogueRoutes,
  ...rentalRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...radarRoutes,
  ...supportRoutes,
  ...upkeepRoutes,
  ...staffRoutes,
  ...systemRoutes,
  route(systemApi.openApi, anyone, async (ctx) => sendPacked(await ctx.memo.get('openapi', Infinity, () => packJson(describeApi(routes))))),
]

export default routes
