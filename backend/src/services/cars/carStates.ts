import { idleStateOf } from '@hvilina/rules'
import type { CarRow } from '../../models/fleet/tables'
import type { Tx } from '../context'

export const isRented = ({ state }: CarRow): boolean => state === 'booked' || state === 'in_trip'

export const forgetOpenUnlock = (car: CarRow): void => {
  car.openUnlock = null
  car.unlockSeen = false
}

/** Puts a car that nobody rents on the map, or in service. One that an unanswered unlock may have opened counts as unlocked. */
export const release = (tx: Tx, car: CarRow): void => {
  const idle = idleStateOf({ ...car, locked: car.locked && car.openUnlock === null }, tx.zones)
  if (idle.state !== car.state || idle.serviceReason !== car.serviceReason) {
    Object.assign(car, idle, { updatedAt: tx.clock.now() })
  }
}

export const reviewIfIdle = (tx: Tx, car: CarRow): void => {
  if (!isRented(car)) {
    release(tx, car)
  }
}
