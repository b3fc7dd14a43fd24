import type { CommandName, Meter, RentalState } from '@hvilina/types'
import { waitingOf } from './waiting'

export type RentalAction = CommandName | 'cancel' | 'arrive' | 'inspect' | 'insure' | 'report' | 'refuel' | 'rate'

const BOOKING_STATES: readonly RentalState[] = ['booked', 'waiting_paid', 'inspecting']
const TRIP_STATES: readonly RentalState[] = ['driving', 'parked']
const ACTIVE_STATES: readonly RentalState[] = [...BOOKING_STATES, ...TRIP_STATES]

export const isBooking = (state: RentalState): boolean => BOOKING_STATES.includes(state)
export const isTrip = (state: RentalState): boolean => TRIP_STATES.includes(state)
export const isActive = (state: RentalState): boolean => ACTIVE_STATES.includes(state)

const ALLOWED_IN: Record<RentalAction, readonly RentalState[]> = {
  cancel: BOOKING_STATES,
  arrive: BOOKING_STATES,
  inspect: ['inspecting'],
  unlock: ['inspecting', ...TRIP_STATES],
  lock: TRIP_STATES,
  end: TRIP_STATES,
  insure: ACTIVE_STATES,
  report: ACTIVE_STATES,
  refuel: TRIP_STATES,
  rate: ['finished'],
}

export const allows = (state: RentalState, action: RentalAction): boolean => ALLOWED_IN[action].includes(state)

/** The state that time alone has brought a rental to, whether or not a job has stored it yet. */
export const stateAt = (rental: Pick<Meter, 'terms' | 'events'> & { state: RentalState }, now: number): RentalState => {
  if (!isBooking(rental.state)) {
    return rental.state
  }
  const { freeUntil, cancelAt } = waitingOf(rental, now)
  if (now >= cancelAt) {
    return 'cancelled'
  }
  return rental.state === 'booked' && now > freeUntil ? 'waiting_paid' : rental.state
}
