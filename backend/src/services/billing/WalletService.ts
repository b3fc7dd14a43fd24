import * as bonusModel from '../../models/billing/bonusModel'
import * as chargeModel from '../../models/billing/chargeModel'
import AppError from '../../utils/AppError'
import newId from '../../utils/newId'
import type { Tx } from '../context'
import * as BonusService from './BonusService'
import * as CardService from './CardService'
import * as DebtService from './DebtService'

/**
 * Readies a driver's money for the deletion of their row, or refuses while any is unpaid. The caller holds the user's lock.
 * The deletion itself then removes the cards and the free text, and cuts every other row's link to the person.
 */
export const close = async (tx: Tx, userId: string): Promise<void> => {
  await DebtService.refuseWhileInDebt(tx, userId)
  if ((await chargeModel.listUnpaid(tx.db, userId)).length > 0) {
    throw new AppError('charge_pending')
  }
  await BonusService.debit(tx, { userId, amount: await bonusModel.balanceOf(tx.db, userId), reason: 'forfeit', source: newId() })
  await CardService.forgetTokens(tx, { userId })
}
