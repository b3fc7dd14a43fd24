import type { UserStatus } from '@hvilina/types'

type BookingObstacle = 'not_signed_in' | 'not_approved' | 'debt_open' | 'no_card' | 'rental_active' | 'car_taken'

interface BookingFacts {
  driver: { status: UserStatus, debt: number, hasCard: boolean } | null
  hasActiveRental: boolean
  carIsFree: boolean
}

/** The first thing that stands between a person and a booking. The Book button and the server both ask here. */
export const bookingObstacle = ({ driver, hasActiveRental, carIsFree }: BookingFacts): BookingObstacle | null => {
  if (!driver) {
    return 'not_signed_in'
  }
  if (driver.status !== 'approved') {
    return 'not_approved'
  }
  if (driver.debt > 0) {
    return 'debt_open'
  }
  if (!driver.hasCard) {
    return 'no_card'
  }
  if (hasActiveRental) {
    return 'rental_active'
  }
  return carIsFree ? null : 'car_taken'
}
