import { isActive, isBooking } from '@hvilina/rules'
import * as rentalModel from '../../models/rentals/rentalModel'
import type { RentalRow } from '../../models/rentals/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import type { Tx } from '../context'
import * as closing from './closing'
import { type HeldRental, holdRental, requireAllowed, save, tellDriver } from './held'
import { arrive } from './transitions'

// What staff may do to a rental. The caller puts the operator and the reason on record in the same transaction.

interface StaffClosing {
  at?: Date
  free?: boolean
}

const holdClosed = async (tx: Tx, rentalId: string, { at, free }: StaffClosing): Promise<HeldRental> => {
  const held = await holdRental(tx, rentalId)
  const { rental } = held
  const now = tx.clock.now()
  if (!isActive(rental.state)) {
    throw new AppError('wrong_state', { state: rental.state })
  }
  if (at && (at > now || at < (rental.startedAt ?? rental.bookedAt))) {
    throw new AppError('bad_end_time')
  }
  closing.close(tx, held, { at: at ?? now, by: 'staff', free })
  return held
}

/** The rental as `close` would leave it, with nothing saved. */
export const previewClose = async (tx: Tx, rentalId: string, options: StaffClosing): Promise<RentalRow> =>
  (await holdClosed(tx, rentalId, options)).rental

/** Closes a rental without the phone or the car. A car that is left open or outside the zone goes to service. */
export const close = async (tx: Tx, rentalId: string, options: StaffClosing = {}): Promise<void> => {
  const held = await holdClosed(tx, rentalId, options)
  await tellDriver(tx, held, 'closed_by_staff', { time: held.rental.endedAt, amount: held.rental.costTotal })
  await save(tx, held)
}

/** Decides a problem report that is under review. The bill of a closed rental changes only by a correction. */
export const decideProblem = async (tx: Tx, rentalId: string, outcome: 'free' | 'noted'): Promise<void> => {
  const { problem, state } = orNotFound(await rentalModel.lock(tx.db, rentalId))
  if (problem?.outcome !== 'review') {
    throw new AppError('wrong_state', { state })
  }
  await rentalModel.saveProblem(tx.db, rentalId, { ...problem, outcome })
}

/** Lets the driver go on to the inspection without the check of their position. */
export const waiveArrival = async (tx: Tx, rentalId: string): Promise<void> => {
  const held = await holdRental(tx, rentalId)
  requireAllowed(held, 'arrive', tx.clock.now())
  arrive(tx, held)
  await save(tx, held)
}

/** Cancels a driver's unstarted booking for free, if they have one. The caller holds the driver's lock. */
export const cancelBookingOf = async (tx: Tx, userId: string): Promise<void> => {
  const rental = await rentalModel.findActive(tx.db, { userId })
  if (rental && isBooking(rental.state)) {
    await close(tx, rental.id, { free: true })
  }
}
