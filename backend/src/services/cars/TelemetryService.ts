import { setTimeout as sleep } from 'node:timers/promises'
import { isTrip } from '@hvilina/rules'
import type { Telemetry } from '@hvilina/types'
import * as carStatusModel from '../../models/fleet/carStatusModel'
import * as alertModel from '../../models/rentals/alertModel'
import * as rentalModel from '../../models/rentals/rentalModel'
import * as trackModel from '../../models/rentals/trackModel'
import { type Context, inTransaction, type Tx } from '../context'
import { forgetOpenUnlock, isRented, release } from './carStates'
import * as ReactionService from './ReactionService'
import { type HeardReport, takeReport } from './report'

const MAX_QUEUED_REPORTS = 100_000
const STORE_TRIES = 6
const RETRY_MS = 500

export const hear = (ctx: Context, telematicsId: string, telemetry: Telemetry): void => {
  if (ctx.telemetry.size() >= MAX_QUEUED_REPORTS) {
    throw new Error('Too many reports are waiting for the database')
  }
  // A report from the future would outrank every true one after it.
  ctx.telemetry.add({ telematicsId, ms: Math.min(Date.parse(telemetry.at), ctx.clock.now().getTime()), ...telemetry })
}

/** The rentals are only read: whatever changes one needs its driver's lock first, and so a transaction of its own. */
const lockCars = async (tx: Tx, reports: HeardReport[]): Promise<Map<string, ReactionService.Watched>> => {
  const cars = await carStatusModel.lockByTelematicsIds(tx.db, [...new Set(reports.map(({ telematicsId }) => telematicsId))])
  const rentedIds = cars.filter(isRented).map(({ id }) => id)
  const rentals = rentedIds.length > 0 ? await rentalModel.listWatched(tx.db, rentedIds) : []
  const rentalOf = new Map(rentals.map((rental) => [rental.carId, rental]))
  return new Map(cars.map((car) => [car.telematicsId, { car, rental: rentalOf.get(car.id) ?? null }]))
}

const storeBatch = async (tx: Tx, reports: HeardReport[]): Promise<ReactionService.Watched[]> => {
  const fleet = await lockCars(tx, reports)
  const track: trackModel.TrackPoint[] = []
  const strays = new Set<string>()

  for (const report of reports) {
    const { car, rental } = fleet.get(report.telematicsId) ?? {}
    if (!car || report.ms < car.reportedMs) {
      continue
    }
    const moved = takeReport(car, report, tx.zones) > 0
    if (moved && rental && isTrip(rental.state)) {
      track.push({ rentalId: rental.id, ms: report.ms, lat: report.lat, lng: report.lng })
    } else if (moved && car.hold === null && !(rental && car.unlockSeen)) {
      strays.add(car.id)
    }
    if (!isRented(car)) {
      if (report.locked && car.commandInFlight === null && report.ms >= car.unlockLapsedMs) {
        forgetOpenUnlock(car)
      }
      release(tx, car)
    }
  }

  await carStatusModel.save(tx.db, [...fleet.values()].map(({ car }) => car))
  if (track.length > 0) {
    await trackModel.insert(tx.db, track)
  }
  for (const carId of strays) {
    await alertModel.raise(tx.db, { kind: 'moving_unrented', carId, rentalId: null }, tx.clock.now())
  }
  return [...fleet.values()]
}

/** Stores a batch of reports in one transaction, and then draws their consequences for rentals. Never rejects. */
export const store = async (ctx: Context, reports: HeardReport[]): Promise<void> => {
  for (let tries = 1; tries <= STORE_TRIES; tries += 1) {
    try {
      return await ReactionService.reactTo(ctx, await inTransaction(ctx, (tx) => storeBatch(tx, reports)))
    } catch (error) {
      ctx.log.error('Telemetry could not be stored', { reports: reports.length, tries, error })
      await sleep(RETRY_MS)
    }
  }
}
