import DisputeScreen from '@/screens/DisputeScreen'
import type { Routes } from './routes'

export interface DisputeParams {
  /** With `chargeId`, about that fine. */
  Dispute: { rentalId: string, chargeId?: string }
}

const disputeRoutes: Routes<DisputeParams> = {
  screens: { Dispute: DisputeScreen },
  effects: [],
}

export default disputeRoutes
