import { happened, stateAt } from '@hvilina/rules'
import * as rentalModel from '../../models/rentals/rentalModel'
import { type Context, inTransaction, type Tx } from '../context'
import { close } from './closing'
import { deadlinesOf } from './deadlines'
import { type HeldRental, holdRental, save, tellDriver } from './held'

/** Of the deadlines that have passed, only the last still matters. */
const keep = async (tx: Tx, held: HeldRental): Promise<void> => {
  const { rental, car } = held
  const now = tx.clock.now()
  const deadline = deadlinesOf(rental, now).findLast(({ dueMs }) => dueMs <= now.getTime())
  // The claim saw the rental as it was before its lock was held.
  if (!deadline || !rental.dueAt || rental.dueAt > now || car.commandInFlight !== null) {
    return
  }
  const { kind } = deadline
  const time = new Date(deadline.aboutMs)

  if (kind === 'auto_cancel') {
    close(tx, held, { at: time, by: 'timeout' })
    await tellDriver(tx, held, 'booking_cancelled', { time, amount: rental.costTotal })
  } else {
    rental.state = stateAt(rental, now.getTime())
    const isMoot = kind === 'free_wait_ending' && happened(rental.events, 'unlock_asked')
    if (kind !== 'paid_wait' && !isMoot) {
      await tellDriver(tx, held, kind, { time, amount: rental.terms.parkRate })
    }
  }
  await save(tx, held)
}

/** Each rental gets a transaction of its own and one try a sweep, so one that fails holds up no other. */
export const keepDue = async (ctx: Context): Promise<void> => {
  const tried: string[] = []
  for (let round = 0; round === tried.length; round += 1) {
    await inTransaction(ctx, async (tx) => {
      const due = await rentalModel.claimDue(tx.db, tx.clock.now(), tried)
      if (due) {
        tried.push(due.id)
        await keep(tx, await holdRental(tx, due.id))
      }
    }).catch((error: unknown) => ctx.log.error('A deadline could not be kept', { rentalId: tried[round], error }))
  }
}
