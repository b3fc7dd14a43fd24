import useRentalPoll from '@/hooks/ride/useRentalPoll'
import type { Routes } from './routes'

export interface RideParams {
  Rental: undefined
  Inspection: undefined
  Problem: undefined
  Refuel: undefined
  Summary: { rentalId: string }
  Help: undefined
}

const rideRoutes: Routes<RideParams> = {
  screens: {},
  effects: [useRentalPoll],
}

export default rideRoutes
