import { isActive, isBooking } from '@hvilina/rules'
import * as rentalModel from '../../models/rentals/rentalModel'
import AppError from '../../utils/AppError'
import type { Tx } from '../context'
import * as closing from './closing'
import { holdRental, requireAllowed, save, tellDriver } from './held'
import { arrive } from './transitions'

// What staff may do to a rental. The caller puts the operator and the reason on record in the same transaction.

/** Closes a rental without the phone or the car. A car that is left open or outside the zone goes to service. */
export const close = async (tx: Tx, rentalId: string, { at, free }: { at?: Date, free?: boolean } = {}): Promise<void> => {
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
  await tellDriver(tx, held, 'closed_by_staff', { time: rental.endedAt, amount: rental.costTotal })
  await save(tx, held)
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
