import { bookingObstacle, LIMITS, meterEvent, MINUTE_MS } from '@hvilina/rules'
import type { BookingRequest, Rental } from '@hvilina/types'
import * as userModel from '../../models/accounts/userModel'
import * as standingModel from '../../models/billing/standingModel'
import * as carModel from '../../models/fleet/carModel'
import * as catalogueModel from '../../models/fleet/catalogueModel'
import type { CarRow } from '../../models/fleet/tables'
import * as heldModel from '../../models/rentals/heldModel'
import * as quoteModel from '../../models/rentals/quoteModel'
import * as rentalModel from '../../models/rentals/rentalModel'
import type { RentalRow } from '../../models/rentals/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import { type Context, inTransaction, type Tx } from '../context'
import { act, type OwnRental } from './act'
import { close } from './closing'
import { nextDueAt } from './deadlines'
import * as RentalViewService from './RentalViewService'
import { passMinutesFor } from './transitions'

/** Keeps one driver from holding a car all day by booking it again and again. */
const requireNoCooldown = async (tx: Tx, userId: string, carId: string, now: Date): Promise<void> => {
  const windowMs = LIMITS.letGoWindowMin * MINUTE_MS
  const cooldownMs = LIMITS.letGoCooldownMin * MINUTE_MS
  const letGo = await rentalModel.listLetGo(tx.db, userId, carId, new Date(now.getTime() - windowMs - cooldownMs))
  const times = letGo.map(({ endedAt }) => Number(endedAt))
  const [last = 0] = times
  if (now.getTime() < last + cooldownMs && times.filter((time) => time >= last - windowMs).length >= LIMITS.letGoCount) {
    throw new AppError('car_cooldown', { time: new Date(last + cooldownMs).toISOString() })
  }
}

const termsFor = async (tx: Tx, userId: string, car: CarRow, request: BookingRequest): Promise<Pick<RentalRow, 'terms' | 'fixPin'>> => {
  const tariff = await catalogueModel.findTariff(tx.db, { id: request.tariffId })
  if (tariff?.class !== car.class) {
    throw new AppError('wrong_tariff')
  }
  const { id: tariffId, passPrice, passMinutes, passDays, ...rates } = tariff
  if (rates.kind !== 'fix') {
    return { terms: { ...rates, fix: null }, fixPin: null }
  }
  if (!request.quoteId) {
    throw new AppError('quote_needed')
  }
  const quote = await quoteModel.findValid(tx.db, { id: request.quoteId, userId, carId: car.id, tariffId }, tx.clock.now())
  if (!quote) {
    throw new AppError('quote_expired')
  }
  const { price, quotedMin, lat, lng } = quote
  return { terms: { ...rates, fix: { price, quotedMin } }, fixPin: { lat, lng } }
}

const reserve = async (tx: Tx, userId: string, car: CarRow, request: BookingRequest): Promise<RentalRow> => {
  const now = tx.clock.now()
  await requireNoCooldown(tx, userId, car.id, now)
  const { terms, fixPin } = await termsFor(tx, userId, car, request)
  const passMinutes = await passMinutesFor(tx, userId, terms, now)
  if (terms.kind === 'pass' && passMinutes === 0) {
    throw new AppError('no_pass')
  }

  await heldModel.save(tx.db, { ...car, state: 'booked', rentalCount: car.rentalCount + 1, updatedAt: now }, null)
  const events = (request.extInsurance ? ['booked', 'insured'] as const : ['booked'] as const).map((kind) => meterEvent(kind, now.getTime()))
  const booking = { state: 'booked', terms, events } as const
  const { carId, tariffId } = request
  return rentalModel.insert(tx.db, {
    ...booking, id: newId(), userId, carId, tariffId, fixPin, passMinutes, bookedAt: now, dueAt: nextDueAt(booking, now),
  })
}

/** A driver who books their own car again, say after a lost reply, gets the booking that they have. */
export const book = (ctx: Context, userId: string, request: BookingRequest): Promise<Rental> => inTransaction(ctx, async (tx) => {
  const user = await userModel.lock(tx.db, userId)
  const standing = await standingModel.find(tx.db, userId)
  const active = await rentalModel.findActive(tx.db, { userId })
  const found = await carModel.lock(tx.db, request.carId)

  const obstacle = active?.carId !== request.carId && bookingObstacle({
    driver: user ? { status: user.status, ...standing } : null,
    hasActiveRental: active !== undefined,
    carIsFree: !found || found.state === 'free',
  })
  if (obstacle) {
    throw new AppError(obstacle, obstacle === 'debt_open' ? { amount: standing.debt } : undefined)
  }
  const car = orNotFound(found)
  return RentalViewService.showHeld(tx, { rental: { ...active ?? await reserve(tx, userId, car, request), userId }, car })
})

export const cancel = (ctx: Context, own: OwnRental): Promise<Rental> => {
  const at = ctx.clock.now()
  return act(ctx, own, 'cancel', (tx, held) => {
    if (held.car.commandInFlight !== null) {
      throw new AppError('car_busy')
    }
    close(tx, held, { at, by: 'driver' })
  })
}
