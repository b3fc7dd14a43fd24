import { allows, isActive, type RentalAction, stateAt } from '@hvilina/rules'
import type { NoticeKind } from '@hvilina/types'
import * as carModel from '../../models/fleet/carModel'
import type { CarRow } from '../../models/fleet/tables'
import * as alertModel from '../../models/rentals/alertModel'
import * as heldModel from '../../models/rentals/heldModel'
import type { CommandRow, OwnedRentalRow, RentalRow } from '../../models/rentals/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import * as NoticeService from '../accounts/NoticeService'
import * as SettlementService from '../billing/SettlementService'
import { reviewIfIdle } from '../cars/carStates'
import type { Tx } from '../context'
import { nextDueAt } from './deadlines'

// A use case holds a rental and its car under lock, changes the rows in memory, and saves them once.

interface Held<Rental> {
  rental: Rental
  car: CarRow
  /** A command of the car's that came to an outcome meanwhile. */
  landed?: CommandRow
}

export type HeldRental = Held<OwnedRentalRow>
export type HeldCar = HeldRental | Held<null>

export const hasActiveRental = (held: HeldCar): held is HeldRental => held.rental !== null && isActive(held.rental.state)

const isOwned = (held: Held<RentalRow>): held is HeldRental => held.rental.userId !== null

/** With `userId`, another driver's rental is not found. */
export const holdRental = async (tx: Tx, id: string, userId?: string): Promise<HeldRental> => {
  const held = await heldModel.lock(tx.db, id)
  if (!held || !isOwned(held) || (userId !== undefined && held.rental.userId !== userId)) {
    throw new AppError('not_found')
  }
  return held
}

/** The rental, which must be one of this car's, is held only if it is still active. */
export const holdCar = async (tx: Tx, carId: string, rentalId: string | null): Promise<HeldCar> => {
  const held = rentalId !== null && await heldModel.lock(tx.db, rentalId)
  if (!held) {
    return { rental: null, car: orNotFound(await carModel.lock(tx.db, carId)) }
  }
  return isOwned(held) && isActive(held.rental.state) ? held : { rental: null, car: held.car }
}

export const requireAllowed = ({ rental }: HeldRental, action: RentalAction, now: Date): void => {
  const state = stateAt(rental, now.getTime())
  if (!allows(state, action)) {
    throw new AppError('wrong_state', { state })
  }
}

/** A rental that was closed while held is paid for here, so its price, receipt, charge and the car's release commit together. */
export const save = async (tx: Tx, { rental, car, landed }: HeldCar): Promise<void> => {
  reviewIfIdle(tx, car)
  await heldModel.save(tx.db, car, rental && { ...rental, dueAt: nextDueAt(rental, tx.clock.now()) }, landed)
  if (!rental) {
    return
  }
  if (rental.state === 'finished') {
    await alertModel.closeOfRental(tx.db, rental.id, ['abroad', 'end_unanswered'], tx.clock.now())
  }
  if (!isActive(rental.state)) {
    await SettlementService.settle(tx, rental)
  }
}

interface Blanks {
  time?: Date | null
  amount?: number
}

export const tellDriver = (tx: Tx, { rental, car }: HeldRental, kind: NoticeKind, { time, amount }: Blanks = {}): Promise<void> =>
  NoticeService.notify(tx, {
    userId: rental.userId, kind, rentalId: rental.id, blanks: { plate: car.plate, time: time?.toISOString(), amount },
  })
