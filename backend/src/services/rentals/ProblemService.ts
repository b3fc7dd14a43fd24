import { DAY_MS, isBooking, LIMITS, MINUTE_MS } from '@hvilina/rules'
import type { Problem, ProblemOutcome, Rental } from '@hvilina/types'
import * as photoModel from '../../models/accounts/photoModel'
import * as alertModel from '../../models/rentals/alertModel'
import * as rentalModel from '../../models/rentals/rentalModel'
import AppError from '../../utils/AppError'
import type { Context, Tx } from '../context'
import * as DamageService from '../upkeep/DamageService'
import { act, type OwnRental } from './act'
import { close } from './closing'
import type { HeldRental } from './held'
import { hasStayedWithin } from './readings'

const WEEK_MS = 7 * DAY_MS

const outcomeOf = async (tx: Tx, { rental, car }: HeldRental, nowMs: number): Promise<ProblemOutcome> => {
  const start = rental.startReading
  if (start && (nowMs - start.ms > LIMITS.problemMin * MINUTE_MS || !hasStayedWithin(LIMITS.problemM, car, start))) {
    return 'noted'
  }
  const earlier = await rentalModel.listProblems(tx.db, rental.userId, new Date(nowMs - WEEK_MS))
  return earlier.filter(({ outcome }) => outcome !== 'noted').length + 1 >= LIMITS.problemReviewCount ? 'review' : 'free'
}

/** A booking is cancelled at once. A trip goes on until the driver ends it, because the car is open and must be locked. */
export const report = (ctx: Context, own: OwnRental, problem: Problem): Promise<Rental> => act(ctx, own, 'report', async (tx, held) => {
  const { rental, car } = held
  const now = tx.clock.now()
  if (rental.problem) {
    throw new AppError('wrong_state', { state: rental.state })
  }
  if (problem.photoId && !await photoModel.attach(tx.db, rental.userId, [problem.photoId])) {
    throw new AppError('bad_photos')
  }

  const outcome = await outcomeOf(tx, held, now.getTime())
  rental.problem = { ...problem, outcome, ms: now.getTime() }
  if (outcome !== 'noted') {
    car.hold ??= 'problem'
  }
  await alertModel.raise(tx.db, { kind: 'problem', carId: car.id, rentalId: rental.id }, now)
  if (problem.kind === 'damaged') {
    await DamageService.report(tx, rental, 'problem')
  }
  if (isBooking(rental.state)) {
    close(tx, held, { at: now, by: 'problem' })
  }
})
