import { DAY_MS, happened, stateAt } from '@hvilina/rules'
import * as commandModel from '../../models/rentals/commandModel'
import * as quoteModel from '../../models/rentals/quoteModel'
import * as rentalModel from '../../models/rentals/rentalModel'
import * as trackModel from '../../models/rentals/trackModel'
import { type Context, inTransaction, type Tx } from '../context'
import { close } from './closing'
import { deadlinesOf } from './deadlines'
import { type HeldRental, holdRental, save, tellDriver } from './held'

const TRACK_DAYS = 90
const COMMAND_DAYS = 365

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

export const forgetOld = async ({ db, clock }: Context): Promise<void> => {
  const daysAgo = (days: number): Date => new Date(clock.now().getTime() - days * DAY_MS)
  await quoteModel.removeExpired(db, clock.now())
  await trackModel.removeOlder(db, daysAgo(TRACK_DAYS))
  await commandModel.removeOlder(db, daysAgo(COMMAND_DAYS))
}
