import { idleStateOf } from '@hvilina/rules'
import type { TrackedCar } from '../../models/fleet/tables'
import type { Tx } from '../context'

export const isRented = ({ state }: Pick<TrackedCar, 'state'>): boolean => state === 'booked' || state === 'in_trip'

export const forgetOpenUnlock = (car: TrackedCar): void => {
  car.openUnlock = null
  car.unlockSeen = false
}

/** Puts a car that nobody rents on the map, or in service. One that an unanswered unlock may have opened counts as unlocked. */
export const release = (tx: Tx, car: TrackedCar): void => {
  const { lat, lng, fuelPct, hold, silent } = car
  const idle = idleStateOf({ lat, lng, fuelPct, hold, silent, locked: car.locked && car.openUnlock === null }, tx.zones)
  if (idle.state !== car.state || idle.serviceReason !== car.serviceReason) {
    Object.assign(car, idle, { updatedAt: tx.clock.now() })
  }
}

export const reviewIfIdle = (tx: Tx, car: TrackedCar): void => {
  if (!isRented(car)) {
    release(tx, car)
  }
}
