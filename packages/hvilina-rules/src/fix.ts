import type { FixPrice, Point } from '@hvilina/types'
import { isWithin, metresBetween } from './geo'
import { LIMITS } from './limits'

/** The Fix price for a straight line of this length. */
export const fixPriceFor = (metres: number, driveRate: number): FixPrice => {
  // Whole metres keep a float's last digit from costing a minute.
  const roadM = Math.round(metres * LIMITS.fixRoadFactor)
  const quotedMin = Math.max(LIMITS.fixShortestMin, Math.ceil(roadM * 60 / (LIMITS.fixSpeedKmh * 1000)) + LIMITS.fixSpareMin)
  return { quotedMin, price: quotedMin * driveRate }
}

export const quoteFix = (car: Point, pin: Point, driveRate: number): FixPrice => fixPriceFor(metresBetween(car, pin), driveRate)

/** The longest trip, in minutes, that still costs the quoted price. */
export const fixAllowanceMin = (quotedMin: number): number => Math.floor(quotedMin * (100 + LIMITS.fixOverrunPct) / 100)

export const isAtPin = (car: Point, pin: Point): boolean => isWithin(LIMITS.fixPinM, car, pin)
