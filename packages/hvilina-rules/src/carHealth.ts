import type { CarCondition, CarHold, ServiceReason } from '@hvilina/types'
import { LIMITS } from './limits'
import { type ZoneMap, zoneRefusal } from './zones'

interface IdleCar extends Pick<CarCondition, 'lat' | 'lng' | 'fuelPct'> {
  hold: CarHold | null
  silent: boolean
  locked: boolean
}

type IdleState = { state: 'free', serviceReason: null } | { state: 'service', serviceReason: ServiceReason }

const serviceReasonOf = (car: IdleCar, zones: ZoneMap): ServiceReason | null => {
  if (car.hold) {
    return car.hold
  }
  if (car.silent) {
    return 'silent'
  }
  if (!car.locked) {
    return 'unlocked'
  }
  if (car.fuelPct < LIMITS.lowFuelPct) {
    return 'low_fuel'
  }
  return zoneRefusal(zones, car) === 'outside_zone' ? 'outside_zone' : null
}

/** Whether a car that nobody rents is on the map. */
export const idleStateOf = (car: IdleCar, zones: ZoneMap): IdleState => {
  const serviceReason = serviceReasonOf(car, zones)
  return serviceReason ? { state: 'service', serviceReason } : { state: 'free', serviceReason }
}

export const rangeKmOf = ({ fuelPct, fullRangeKm }: { fuelPct: number, fullRangeKm: number }): number =>
  Math.round(fuelPct * fullRangeKm / 100)
