import { LIMITS } from '@hvilina/rules'
import * as chargeModel from '../../models/billing/chargeModel'
import AppError from '../../utils/AppError'
import receiptNumber from '../../utils/receiptNumber'
import * as NoticeService from '../accounts/NoticeService'
import type { Tx } from '../context'
import * as ChargeService from './ChargeService'
import * as ReceiptService from './ReceiptService'

type Fine = ReceiptService.Signature & { rentalId: string, amount: number }

/** Bills the driver of a rental that has its receipt for something more, and tells them why. Bonuses pay none of it. */
export const add = async (tx: Tx, { rentalId, amount, ...signature }: Fine): Promise<{ chargeId: string, receiptNumber: string }> => {
  if (amount > LIMITS.largestFine) {
    throw new AppError('fine_too_large', { amount: LIMITS.largestFine })
  }
  const trip = await chargeModel.findOfTrip(tx.db, rentalId)
  if (!trip) {
    throw new AppError('wrong_state')
  }
  const { userId } = await ChargeService.lockForStaff(tx, trip)
  await NoticeService.notify(tx, { userId, kind: 'extra_charge', rentalId, blanks: { amount, reason: signature.reason } })
  const charge = await ChargeService.open(tx, { kind: 'fine', rentalId, userId, billed: amount, bonusSpent: 0 })
  const receipt = await ReceiptService.issueForFine(tx, charge, signature)
  return { chargeId: charge.id, receiptNumber: receiptNumber(receipt.number) }
}
