import withRental from '@/components/ride/withRental'
import useFollowRental from '@/hooks/ride/useFollowRental'
import useInsuranceText from '@/hooks/ride/useInsuranceText'
import useRentalPoll from '@/hooks/ride/useRentalPoll'
import HelpScreen from '@/screens/ride/HelpScreen'
import InspectionScreen from '@/screens/ride/InspectionScreen'
import ProblemScreen from '@/screens/ride/ProblemScreen'
import RefuelScreen from '@/screens/ride/RefuelScreen'
import RentalScreen from '@/screens/ride/RentalScreen'
import SummaryScreen from '@/screens/ride/SummaryScreen'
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
  screens: {
    Rental: withRental(RentalScreen),
    Inspection: withRental(InspectionScreen),
    Problem: withRental(ProblemScreen),
    Refuel: withRental(RefuelScreen),
    Summary: SummaryScreen,
    Help: HelpScreen,
  },
  // The insurance text is fetched ahead, for a Help screen that is first opened offline.
  effects: [useRentalPoll, useFollowRental, useInsuranceText],
}

export default rideRoutes
