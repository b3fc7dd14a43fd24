import type { AccountParams } from './accountRoutes'
import type { BillingParams } from './billingRoutes'
import type { DisputeParams } from './disputeRoutes'
import type { HomeParams } from './homeRoutes'
import type { RideParams } from './rideRoutes'

declare global {
  namespace ReactNavigation {
    interface RootParamList extends HomeParams, RideParams, AccountParams, BillingParams, DisputeParams {}
  }
}
