import type { Context } from '@hvilina/backend/services/context'
import * as AdjustmentService from '@hvilina/backend/services/support/AdjustmentService'
import * as DisputeService from '@hvilina/backend/services/support/DisputeService'
import { TEST_OPERATORS } from '../../testLogins'
import type { PastRental } from './pastRental'

/** Something that follows from a trip some hours after it. */
type Case = (ctx: Context, trip: PastRental) => Promise<unknown>

const dispute = (text: string) => (ctx: Context, { userId, rental }: PastRental): Promise<{ id: string }> =>
  DisputeService.open(ctx, userId, rental.id, { text })

const answered = (text: string, answer: string, shareReturned: number): Case => async (ctx, trip) => {
  const { id } = await dispute(text)(ctx, trip)
  const seenTotal = trip.rental.costTotal
  const repricing = shareReturned > 0 ? { by: 'amount', newTotal: Math.floor(seenTotal * (1 - shareReturned)) } as const : { by: 'none' } as const
  return DisputeService.resolve(ctx, TEST_OPERATORS.support, id, { answer, seenTotal, repricing })
}

const fine = (amount: number, reason: string): Case => (ctx, { rental }) =>
  AdjustmentService.fine(ctx, TEST_OPERATORS.support, rental.id, { amount, reason, seenFines: 0 })

/** By how many trips before the end of the history each happens. */
const CASES: Partial<Record<number, Case>> = {
  480: answered('The barrier of the car park stayed down, and I paid while I waited.', 'Sorry about that. We have returned half.', 0.5),
  390: fine(2100, 'Speed camera on the ring road, 14 km/h over the limit'),
  300: answered('This trip seems dearer than my usual one.', 'The trip took longer than usual, and the rate was the same.', 0),
  170: answered('The car was dirty inside.', 'You are right: the photos show it. This trip is free.', 1),
  110: fine(4200, 'Driving in a bus lane'),
  60: answered('I had to stop to add washer fluid.', 'Thank you for doing that. We have taken those minutes off.', 0.25),
  24: dispute('I spent ten minutes looking for a place to leave the car. Could you take them off?'),
  11: dispute('I am sure that I ended the trip earlier than the receipt says.'),
  3: dispute('A tyre warning came on, and I stopped to check the wheels. I would rather not pay for that.'),
}

export default CASES
