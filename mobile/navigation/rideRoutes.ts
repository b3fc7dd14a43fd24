import type { Routes } from './routes'

export interface RideParams {
  Rental: undefined
  Inspection: undefined
  Summary: { rentalId: string }
  Help: undefined
}

const rideRoutes: Routes<RideParams> = {
  screens: {},
  effects: [],
}

export default rideRoutes
