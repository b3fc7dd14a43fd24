import * as rentalModel from '@hvilina/backend/models/rentals/rentalModel'
import type { RentalRow } from '@hvilina/backend/models/rentals/tables'
import * as userModel from '@hvilina/backend/models/accounts/userModel'
import * as SettlementService from '@hvilina/backend/services/billing/SettlementService'
import { inTransaction } from '@hvilina/backend/services/context'
import { passMinutesFor } from '@hvilina/backend/services/rentals/transitions'
import newId from '@hvilina/backend/utils/newId'
import { billOf, meterEvent, quoteFix, SECOND_MS } from '@hvilina/rules'
import { type MeterEvent, pointSchema } from '@hvilina/types'
import { tariffOf } from '../catalogue'
import { backThen, type Services } from './backThen'
import type { PastTrip } from './timetable'

export const INSPECTION_MS = 80 * SECOND_MS
export const REPLY_MS = 900

export interface PastRental extends PastTrip {
  rental: RentalRow
}

const eventsOf = ({ insured, journey, bookedAt, startedAt, parkedMs, endedAt }: PastTrip): MeterEvent[] => {
  const halfway = startedAt + (journey?.arrival.at ?? 0) / 2
  const start = [meterEvent('arrived', startedAt - INSPECTION_MS), meterEvent('unlock_asked', startedAt - REPLY_MS), meterEvent('driving', startedAt)]
  return [
    meterEvent('booked', bookedAt),
    ...(insured ? [meterEvent('insured', bookedAt)] : []),
    ...(journey ? start : []),
    ...(parkedMs > 0 ? [meterEvent('parked', halfway), meterEvent('driving', halfway + parkedMs)] : []),
    meterEvent('closed', endedAt),
  ]
}

/** Stores a trip as closed, priced by the real rules, and has the real services settle and charge it. */
export const storeRental = (services: Services, trip: PastTrip): Promise<PastRental> =>
  inTransaction(backThen(services, trip.endedAt + REPLY_MS).ctx, async (tx) => {
    const { userId, car, journey } = trip
    const { id: tariffId, passPrice, passMinutes: _, passDays, ...rates } = tariffOf(car.class, trip.tariff)
    const fixPin = journey && trip.tariff === 'fix' ? pointSchema.parse(journey.arrival) : null
    const terms = { ...rates, fix: journey && fixPin && quoteFix(journey.milestoneAt(0), fixPin, rates.driveRate) }

    await userModel.lock(tx.db, userId)
    const meter = { terms, events: eventsOf(trip), passMinutes: await passMinutesFor(tx, userId, terms, new Date(trip.startedAt)) }
    const bill = billOf(meter, trip.endedAt)
    const rental = await rentalModel.insert(tx.db, {
      ...meter,
      ...bill,
      ...(journey && { startedAt: new Date(trip.startedAt), lockedAt: tx.clock.now(), distanceKm: Number(journey.arrival.km.toFixed(1)) }),
      id: newId(),
      userId,
      carId: car.id,
      tariffId,
      fixPin,
      lines: JSON.stringify(bill.lines),
      state: journey ? 'finished' : 'cancelled',
      inspected: journey !== null,
      bookedAt: new Date(trip.bookedAt),
      endedAt: new Date(trip.endedAt),
      releasedAt: tx.clock.now(),
      closedBy: 'driver',
    })
    await SettlementService.settle(tx, rental)
    return { ...trip, rental }
  })
