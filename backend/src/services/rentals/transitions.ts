import { happened, meterEvent } from '@hvilina/rules'
import type { MeterEvent, Terms } from '@hvilina/types'
import * as passModel from '../../models/billing/passModel'
import type { RentalRow } from '../../models/rentals/tables'
import * as trackModel from '../../models/rentals/trackModel'
import type { Tx } from '../context'
import type { HeldRental } from './held'
import { readingOf } from './readings'

export const record = (rental: RentalRow, kind: MeterEvent['kind'], at: Date): void => {
  rental.events.push(meterEvent(kind, at.getTime()))
}

export const recordOnce = (rental: RentalRow, kind: MeterEvent['kind'], at: Date): void => {
  if (!happened(rental.events, kind)) {
    record(rental, kind, at)
  }
}

/** A Pass covers the minute and pass tariffs of its own class. */
export const passMinutesFor = async (tx: Tx, userId: string, terms: Terms, at: Date): Promise<number> =>
  (terms.kind === 'minute' || terms.kind === 'pass' ? passModel.minutesLeft(tx.db, userId, terms.class, at) : 0)

export const arrive = (tx: Tx, { rental }: HeldRental): void => {
  rental.state = 'inspecting'
  recordOnce(rental, 'arrived', tx.clock.now())
}

/** Waiting stops when the unlock was asked for and driving starts now, so the car's delay is billed as neither. */
export const startTrip = async (tx: Tx, { rental, car }: HeldRental, askedAt: Date): Promise<void> => {
  const now = tx.clock.now()
  recordOnce(rental, 'unlock_asked', askedAt)
  record(rental, 'driving', now)
  rental.state = 'driving'
  rental.startedAt = now
  rental.startReading = readingOf(car, now)
  rental.passMinutes = await passMinutesFor(tx, rental.userId, rental.terms, now)
  car.state = 'in_trip'
  car.lowestFuelPct = car.fuelPct
  await trackModel.insert(tx.db, [{ rentalId: rental.id, ms: now.getTime(), lat: car.lat, lng: car.lng }])
}

export const park = ({ rental, car }: HeldRental, at: Date): void => {
  if (rental.state === 'driving') {
    rental.state = 'parked'
    rental.parkedRunCount = car.runCount
    record(rental, 'parked', at)
  }
}

export const resumeDriving = (tx: Tx, { rental }: HeldRental): void => {
  if (rental.state === 'parked') {
    rental.state = 'driving'
    record(rental, 'driving', tx.clock.now())
  }
}
