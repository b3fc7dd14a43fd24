import type { Routes } from './routes'

export interface DisputeParams {
  Dispute: { rentalId: string }
}

const disputeRoutes: Routes<DisputeParams> = {
  screens: {},
  effects: [],
}

export default disputeRoutes
