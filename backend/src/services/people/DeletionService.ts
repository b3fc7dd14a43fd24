import * as userModel from '../../models/accounts/userModel'
import * as rentalErasureModel from '../../models/rentals/rentalErasureModel'
import { orNotFound } from '../../utils/AppError'
import * as AccountService from '../accounts/AccountService'
import * as PhotoService from '../accounts/PhotoService'
import * as WalletService from '../billing/WalletService'
import { type Context, inTransaction, type Tx } from '../context'

/**
 * Foreign keys do most of it: what is personal goes with the user's row, and what is kept loses its link to it.
 * The caller holds the user's lock.
 */
export const erase = async (tx: Tx, id: string): Promise<void> => {
  await AccountService.refuseDuringRental(tx, id)
  await WalletService.close(tx, id)
  await rentalErasureModel.erase(tx.db, id)
  await userModel.remove(tx.db, id)
  tx.afterCommit('Removing the photos of a deleted account', PhotoService.sweepOwnerless)
}

export const deleteAccount = (ctx: Context, id: string): Promise<void> => inTransaction(ctx, async (tx) => {
  orNotFound(await userModel.lock(tx.db, id))
  await erase(tx, id)
})
