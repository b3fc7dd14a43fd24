import { isWithin, LIMITS } from '@hvilina/rules'
import type { Rental } from '@hvilina/types/driver'
import type { Handset } from '../../handset'

/** Leads a newcomer through their first ride. */
const nextStep = ({ token, position }: Handset, rental: Rental | null): string => {
  if (!token) {
    return 'Tap a car and book it. When the app asks who you are, use the first test driver\'s number.'
  }
  if (!rental?.live) {
    return 'Tap a car on the map and book it.'
  }
  if (rental.startedAt) {
    return rental.distanceKm > 0 ? 'Pause, drive on, or end the trip in the app.' : 'The car is open. Press “Across town” to drive it.'
  }
  if (rental.state === 'inspecting') {
    return 'Take the four photos, send the inspection and unlock. The camera shows drawn samples.'
  }
  const atTheCar = position && isWithin(LIMITS.arrivalM, position, rental.live)
  return atTheCar ? 'You are beside the car. Say so in the app.' : 'The car is booked. Press “Walk to the car” below.'
}

export default nextStep
