import { bonusShare, LIMITS } from '@hvilina/rules'
import type { Charge, Payment } from '@hvilina/types'
import * as bonusModel from '../../models/billing/bonusModel'
import * as paymentModel from '../../models/billing/paymentModel'
import type { RentalRow } from '../../models/rentals/tables'
import { orNotFound } from '../../utils/AppError'
import receiptNumber from '../../utils/receiptNumber'
import type { Context, Tx } from '../context'
import * as ChargeService from './ChargeService'
import * as PassService from './PassService'
import * as ReceiptService from './ReceiptService'

/**
 * Takes the Pass minutes and the bonuses of a rental that was just stored as closed, opens its charge and issues its receipt.
 * The caller holds the locks of the driver, the rental and the car. A booking that was cancelled free leaves no trace here.
 */
export const settle = async (tx: Tx, rental: RentalRow): Promise<void> => {
  const isTrip = rental.state === 'finished'
  if (!isTrip && rental.costTotal === 0) {
    return
  }
  const userId = orNotFound(rental.userId)
  await PassService.drain(tx, userId, rental)
  const charge = await ChargeService.open(tx, {
    kind: 'trip',
    rentalId: rental.id,
    userId,
    billed: rental.costTotal,
    bonusSpent: bonusShare(rental.costTotal, await bonusModel.balanceOf(tx.db, userId)),
    earnsLoyalty: isTrip && await bonusModel.countLoyaltyTrips(tx.db, userId, rental.endedAt ?? tx.clock.now()) >= LIMITS.loyaltyTrips,
  })
  await ReceiptService.issueForTrip(tx, charge, rental)
}

const toCharge = (receipt: paymentModel.PaymentRow, papers: paymentModel.PaymentRow[]): Charge => ({
  chargeId: receipt.chargeId,
  chargeStatus: receipt.status,
  amount: receipt.amount,
  bonusUsed: receipt.bonus,
  cash: receipt.amount - receipt.bonus,
  total: receipt.amount - receipt.credited,
  owed: receipt.owed,
  writtenOff: receipt.writtenOff,
  card: receipt.card,
  receiptNumber: receiptNumber(receipt.number),
  reason: receipt.reason,
  issuedAt: receipt.issuedAt.toISOString(),
  creditNotes: papers.filter(({ kind, chargeId }) => kind === 'credit' && chargeId === receipt.chargeId).map(ReceiptService.toCreditNote),
})

/** By rental id. A rental that is active, or was cancelled free, has none. */
export const paymentsOf = async (ctx: Context, rentalIds: string[]): Promise<Map<string, Payment>> => {
  const papers = rentalIds.length > 0 ? await paymentModel.listOfRentals(ctx.db, rentalIds) : []
  return new Map(papers.filter(({ kind }) => kind === 'trip').map((trip) => [trip.rentalId, {
    ...toCharge(trip, papers),
    loyaltyBonus: trip.loyaltyBonus ?? 0,
    fines: papers.filter(({ kind, rentalId }) => kind === 'fine' && rentalId === trip.rentalId).map((fine) => toCharge(fine, papers)),
  }]))
}
