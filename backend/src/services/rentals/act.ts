import type { RentalAction } from '@hvilina/rules'
import type { Rental } from '@hvilina/types'
import { type Context, inTransaction, type Tx } from '../context'
import { type HeldRental, holdRental, requireAllowed, save } from './held'
import * as RentalViewService from './RentalViewService'

/** A rental as its driver names it. */
export interface OwnRental {
  id: string
  userId: string
}

/** One action of a driver on their rental, in one transaction, if its state allows it. */
export const act = (
  ctx: Context,
  { id, userId }: OwnRental,
  action: RentalAction,
  change: (tx: Tx, held: HeldRental) => Promise<void> | void,
): Promise<Rental> => inTransaction(ctx, async (tx) => {
  const held = await holdRental(tx, id, userId)
  requireAllowed(held, action, tx.clock.now())
  await change(tx, held)
  await save(tx, held)
  return RentalViewService.showHeld(tx, held)
})
