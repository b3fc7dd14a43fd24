import DisputeScreen from '@/screens/DisputeScreen'
import type { Routes } from './routes'

export interface DisputeParams {
  Dispute: { rentalId: string }
}

const disputeRoutes: Routes<DisputeParams> = {
  screens: { Dispute: DisputeScreen },
  effects: [],
}

export default disputeRoutes
