import type {
  BillLine, CarReply, ClosedBy, CommandName, MeterEvent, Point, Problem, ProblemOutcome, Refusal, RentalState, Terms,
} from '@hvilina/types'
import type { Generated, Selectable } from 'kysely'
import type { JsonArray } from '../columns'
import type { CarRow } from '../fleet/tables'

/** Where a car stood and what its counters showed at a time, in milliseconds since the epoch. */
export type Reading = Pick<CarRow, 'lat' | 'lng' | 'odometerKm' | 'trackedKm' | 'runCount'> & { ms: number }

interface RentalsTable {
  id: string
  number: Generated<number>
  /** Null once the driver has deleted their account. */
  userId: string | null
  carId: string
  tariffId: string
  state: RentalState
  terms: Terms
  events: JsonArray<MeterEvent>
  passMinutes: Generated<number>
  fixPin: Point | null
  bookedAt: Date
  startedAt: Date | null
  /** The next deadline, for the job that keeps them. */
  dueAt: Date | null
  inspected: Generated<boolean>
  startReading: Reading | null
  /** The car's `runCount` when it was last parked. */
  parkedRunCount: Generated<number>
  unansweredEnd: Reading & { driverTold: boolean } | null
  warnedAbroad: Generated<boolean>
  refuelled: Generated<boolean>
  problem: Problem & { outcome: ProblemOutcome, ms: number } | null

  /** When the meter stopped. Null exactly while the rental is active, and the columns below are filled with it. */
  endedAt: Date | null
  /** When the driver ceased to have the car: later than `endedAt` if the end was backdated. */
  releasedAt: Date | null
  closedBy: ClosedBy | null
  lockedAt: Date | null
  distanceKm: Generated<number>
  driveMin: Generated<number>
  parkMin: Generated<number>
  waitPaidMin: Generated<number>
  passMinUsed: Generated<number>
  lines: JsonArray<BillLine, string | undefined>
  costTotal: Generated<number>
}

interface InspectionsTable {
  id: string
  rentalId: string
  /** Front, rear, left, right. */
  photoIds: string[]
  noNewDamage: boolean
  damageNote: string | null
  damagePhotoId: string | null
  createdAt: Date
}

interface CommandsTable {
  id: Generated<number>
  requestId: string
  carId: string
  rentalId: string | null
  command: CommandName
  byStaff: boolean
  /** A reply that came too late to apply is kept on a command that stays `unanswered`. */
  status: 'sent' | 'confirmed' | 'refused' | 'unanswered'
  /** The car's `runCount` when the command was sent. */
  runCount: number
  /** When the server received the request. */
  createdAt: Date
  /** By real time, whatever clock the server was handed. */
  givesUpAt: Date
  reply: CarReply | null
  refusal: Refusal | null
  answeredBy: 'reply' | 'telemetry' | null
  answeredAt: Date | null
}

export type AlertKind = 'moving_unrented' | 'abroad' | 'end_unanswered' | 'problem'

export interface RentalTables {
  quotes: Point & { id: string, userId: string, carId: string, tariffId: string, price: number, quotedMin: number, expiresAt: Date }
  rentals: RentalsTable
  inspections: InspectionsTable
  commands: CommandsTable
  trackPoints: Point & { rentalId: string, seq: Generated<number>, at: Date }
  ratings: { rentalId: string, stars: number, comment: string | null }
  fuelCardViews: { rentalId: string, at: Date }
  alerts: { id: string, kind: AlertKind, carId: string, rentalId: string | null, createdAt: Date, closedAt: Date | null }
}

export type RentalRow = Selectable<RentalsTable>
/** A rental whose driver still has an account, as every active one has. */
export type OwnedRentalRow = RentalRow & { userId: string }
export type CommandRow = Selectable<CommandsTable>
