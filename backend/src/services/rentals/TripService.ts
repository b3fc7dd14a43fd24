import { LIMITS } from '@hvilina/rules'
import type { Rating, Rental } from '@hvilina/types'
import * as rentalRecordModel from '../../models/rentals/rentalRecordModel'
import AppError from '../../utils/AppError'
import { type Context, inTransaction } from '../context'
import { act, type OwnRental } from './act'
import { holdRental, requireAllowed } from './held'
import * as RentalViewService from './RentalViewService'
import { recordOnce } from './transitions'

export const insure = (ctx: Context, own: OwnRental): Promise<Rental> =>
  act(ctx, own, 'insure', (tx, { rental }) => recordOnce(rental, 'insured', tx.clock.now()))

export const revealFuelPin = (ctx: Context, { id, userId }: OwnRental): Promise<string> => inTransaction(ctx, async (tx) => {
  const held = await holdRental(tx, id, userId)
  const { lowestFuelPct, fuelPinSealed } = held.car
  requireAllowed(held, 'refuel', tx.clock.now())
  // By the trip's lowest level: a driver who pays after filling up needs the PIN with a full tank.
  if (lowestFuelPct >= LIMITS.refuelBelowPct) {
    throw new AppError('enough_fuel', { limit: LIMITS.refuelBelowPct })
  }
  if (!fuelPinSealed) {
    throw new AppError('no_fuel_card')
  }
  await rentalRecordModel.insertFuelCardView(tx.db, { rentalId: id, at: tx.clock.now() })
  return tx.vault.open(fuelPinSealed)
})

export const rate = (ctx: Context, { id, userId }: OwnRental, { stars, comment }: Rating): Promise<Rental> =>
  inTransaction(ctx, async (tx) => {
    requireAllowed(await holdRental(tx, id, userId), 'rate', tx.clock.now())
    await rentalRecordModel.saveRating(tx.db, { rentalId: id, stars, comment: comment || null })
    return RentalViewService.find(tx, id)
  })
