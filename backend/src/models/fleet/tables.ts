import type { CarBody, CarClass, CarHold, CarState, Place, Point, ServiceReason, Tariff, Zone } from '@hvilina/types'
import type { Generated, Selectable } from 'kysely'

/** What staff enter. */
interface CarPapers {
  id: string
  plate: string
  plateKey: string
  model: string
  class: CarClass
  body: CarBody
  telematicsId: string
  fullRangeKm: number
  fuelPinSealed: string | null
}

/** What rentals, commands and telemetry keep up to date. A new car is silent, and so in service, until it first reports. */
export interface CarStatus {
  state: CarState
  serviceReason: ServiceReason | null
  hold: CarHold | null
  silent: boolean
  rentalCount: number

  fuelPct: number
  /** Since the last trip began. */
  lowestFuelPct: number
  odometerKm: number | null
  /** The length of all its movements by GPS, which stands in for a missing odometer. */
  trackedKm: number
  locked: boolean
  doorsClosed: boolean
  ignitionOff: boolean
  /** The time of its newest report, and of the newest position that was believed, in milliseconds since the epoch. */
  reportedMs: number
  placedMs: number
  /** A position too far off to believe until the next report agrees. */
  jump: Point & { ms: number } | null
  /** How many reports have shown the engine running, and the time of the last. The count orders reports of equal time. */
  runCount: number
  ranMs: number
  abroad: boolean
  /** Reports in a row that contradict `abroad`. */
  crossingCount: number

  commandInFlight: number | null
  /** An unlock that the car may have obeyed without saying so, and whether telemetry has since shown that it did. */
  openUnlock: number | null
  unlockSeen: boolean
  /** When the last unlock was given up on. Only a report made since can show that it left the car locked. */
  unlockLapsedMs: number
}

type CarsTable = CarPapers & Point & { [Column in keyof CarStatus]: Generated<CarStatus[Column]> } & {
  /** When its position, fuel or state last changed. */
  updatedAt: Date
}

export interface FleetTables {
  cars: CarsTable
  zones: Zone
  tariffs: Tariff & { retiredAt: Date | null }
  places: Place
}

export type CarRow = Selectable<CarsTable>

/** As much of a car as telemetry works on. `updatedAt` is there once it has changed. */
export type TrackedCar = CarStatus & Pick<CarRow, 'id' | 'telematicsId' | 'lat' | 'lng'> & { updatedAt?: Date }
