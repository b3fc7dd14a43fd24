import { allows, isActive, type RentalAction, stateAt } from '@hvilina/rules'
import type { NoticeKind } from '@hvilina/types'
import * as carModel from '../../models/fleet/carModel'
import * as carStatusModel from '../../models/fleet/carStatusModel'
import type { CarRow } from '../../models/fleet/tables'
import * as alertModel from '../../models/rentals/alertModel'
import * as rentalModel from '../../models/rentals/rentalModel'
import type { OwnedRentalRow } from '../../models/rentals/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import * as NoticeService from '../accounts/NoticeService'
import * as SettlementService from '../billing/SettlementService'
import { reviewIfIdle } from '../cars/carStates'
import type { Tx } from '../context'
import { nextDueAt } from './deadlines'

// A use case holds a rental and its car under lock, changes the two rows in memory, and saves them once.

export interface HeldRental {
  rental: OwnedRentalRow
  car: CarRow
}

export type HeldCar = HeldRental | { rental: null, car: CarRow }

export const hasActiveRental = (held: HeldCar): held is HeldRental => held.rental !== null && isActive(held.rental.state)

const lockRental = async (tx: Tx, id: string): Promise<OwnedRentalRow | null> => {
  const rental = await rentalModel.lock(tx.db, id)
  return rental?.userId ? { ...rental, userId: rental.userId } : null
}

/** With `userId`, another driver's rental is not found. */
export const holdRental = async (tx: Tx, id: string, userId?: string): Promise<HeldRental> => {
  const rental = await lockRental(tx, id)
  if (!rental || (userId !== undefined && rental.userId !== userId)) {
    throw new AppError('not_found')
  }
  return { rental, car: orNotFound(await carModel.lock(tx.db, rental.carId)) }
}

/** The rental is held only if it is still active. */
export const holdCar = async (tx: Tx, carId: string, rentalId: string | null): Promise<HeldCar> => {
  const rental = rentalId === null ? null : await lockRental(tx, rentalId)
  const car = orNotFound(await carModel.lock(tx.db, carId))
  return rental && isActive(rental.state) ? { rental, car } : { rental: null, car }
}

export const requireAllowed = ({ rental }: HeldRental, action: RentalAction, now: Date): void => {
  const state = stateAt(rental, now.getTime())
  if (!allows(state, action)) {
    throw new AppError('wrong_state', { state })
  }
}

/** A rental that was closed while held is paid for here, so its price, receipt, charge and the car's release commit together. */
export const save = async (tx: Tx, { rental, car }: HeldCar): Promise<void> => {
  reviewIfIdle(tx, car)
  await carStatusModel.save(tx.db, [car])
  if (!rental) {
    return
  }
  await rentalModel.save(tx.db, { ...rental, dueAt: nextDueAt(rental, tx.clock.now()) })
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
