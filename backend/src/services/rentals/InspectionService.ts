import { isWithin, LIMITS, metresBetween } from '@hvilina/rules'
import type { Inspection, Point, Rental } from '@hvilina/types'
import * as photoModel from '../../models/accounts/photoModel'
import * as rentalRecordModel from '../../models/rentals/rentalRecordModel'
import AppError from '../../utils/AppError'
import newId from '../../utils/newId'
import type { Context } from '../context'
import * as DamageService from '../upkeep/DamageService'
import { act, type OwnRental } from './act'
import { arrive } from './transitions'

export const confirmArrival = (ctx: Context, own: OwnRental, position: Point): Promise<Rental> => act(ctx, own, 'arrive', (tx, held) => {
  if (!isWithin(LIMITS.arrivalM, position, held.car)) {
    throw new AppError('too_far', { metres: Math.round(metresBetween(position, held.car)), limit: LIMITS.arrivalM })
  }
  arrive(tx, held)
})

/** The same photos sent again change nothing, and other photos are refused: an inspection is evidence. */
export const submit = (ctx: Context, own: OwnRental, inspection: Inspection): Promise<Rental> =>
  act(ctx, own, 'inspect', async (tx, { rental }) => {
    if (rental.inspected) {
      const stored = await rentalRecordModel.findInspection(tx.db, rental.id)
      if (stored?.photoIds.join() !== inspection.photoIds.join()) {
        throw new AppError('wrong_state', { state: rental.state })
      }
      return
    }
    if (!await photoModel.attach(tx.db, rental.userId, inspection.photoIds.concat(inspection.damagePhotoId ?? []))) {
      throw new AppError('bad_photos')
    }
    await rentalRecordModel.insertInspection(tx.db, {
      ...inspection, damageNote: inspection.damageNote || null, id: newId(), rentalId: rental.id, createdAt: tx.clock.now(),
    })
    if (!inspection.noNewDamage || inspection.damageNote || inspection.damagePhotoId) {
      await DamageService.report(tx, rental, 'inspection')
    }
    rental.inspected = true
  })
