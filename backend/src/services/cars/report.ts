import { HOUR_MS, isClearlyAbroad, isInTravelZone, LIMITS, metresBetween, MINUTE_MS, type ZoneMap } from '@hvilina/rules'
import type { Telemetry } from '@hvilina/types'
import type { TrackedCar } from '../../models/fleet/tables'

/** What a car said of itself, in telemetry or in a reply, and when, in milliseconds since the epoch. */
export type Report = Omit<Telemetry, 'at'> & { ms: number }

export type HeardReport = Report & { telematicsId: string }

/** A car at rest reports every minute, so nothing can have happened unseen in less than this. */
export const IN_TOUCH_MS = 2 * MINUTE_MS

const CROSSING_REPORTS = 2

const reachM = (ms: number): number => LIMITS.gpsNoiseM + LIMITS.fastestKmh * 1000 * ms / HOUR_MS

const hasRolled = (car: TrackedCar, report: Report): boolean => (report.odometerKm ?? 0) > (car.odometerKm ?? Infinity)

const isBelievable = (car: TrackedCar, report: Report, stepM: number): boolean => {
  const stoodStill = car.ignitionOff && report.ignitionOff && !hasRolled(car, report) && report.ms - car.reportedMs <= IN_TOUCH_MS
  if (stepM <= reachM(stoodStill ? 0 : report.ms - car.placedMs)) {
    return true
  }
  return car.jump !== null && metresBetween(car.jump, report) < Math.min(stepM, reachM(report.ms - car.jump.ms))
}

/** Returns how far the car is believed to have moved. */
const takePosition = (car: TrackedCar, report: Report): number => {
  const { lat, lng, ms } = report
  const stepM = car.placedMs === 0 ? 0 : metresBetween(car, report)
  if (!isBelievable(car, report, stepM)) {
    car.jump = { lat, lng, ms }
    return 0
  }
  Object.assign(car, { lat, lng, placedMs: ms, jump: null })
  const isNoise = car.ignitionOff && report.ignitionOff && !hasRolled(car, report) && stepM <= LIMITS.gpsNoiseM
  const movedM = isNoise ? 0 : stepM
  car.trackedKm += movedM / 1000
  return movedM
}

const watchBorder = (car: TrackedCar, report: Report, zones: ZoneMap): void => {
  const isAcross = car.abroad ? isInTravelZone(zones, report) : isClearlyAbroad(zones, report)
  car.crossingCount = isAcross ? car.crossingCount + 1 : 0
  if (car.crossingCount >= CROSSING_REPORTS && car.jump === null) {
    car.abroad = !car.abroad
    car.crossingCount = 0
  }
}

const watchOpenUnlock = (car: TrackedCar, report: Report, movedM: number): void => {
  // An engine that the driver left running behind locked doors proves nothing.
  const wasRunning = car.state === 'in_trip' && !car.ignitionOff
  const cameAlive = !wasRunning && (!report.ignitionOff || movedM > 0 || hasRolled(car, report))
  car.unlockSeen ||= car.openUnlock !== null && (!report.locked || cameAlive)
}

const takeReadings = (car: TrackedCar, { ms, fuelPct, odometerKm, locked, doorsClosed, ignitionOff }: Report): void => {
  Object.assign(car, { reportedMs: ms, silent: false, fuelPct, locked, doorsClosed, ignitionOff })
  car.odometerKm = odometerKm ?? car.odometerKm
  car.lowestFuelPct = Math.min(car.lowestFuelPct, fuelPct)
  if (!ignitionOff) {
    car.runCount += 1
    car.ranMs = ms
  }
}

/** Brings a car's row up to date with its newest report. Returns how many metres the car moved. */
export const takeReport = (car: TrackedCar, report: Report, zones: ZoneMap): number => {
  const { lat, lng, fuelPct } = car
  const movedM = takePosition(car, report)
  watchBorder(car, report, zones)
  watchOpenUnlock(car, report, movedM)
  takeReadings(car, report)
  if (car.lat !== lat || car.lng !== lng || car.fuelPct !== fuelPct) {
    car.updatedAt = new Date(report.ms)
  }
  return movedM
}
