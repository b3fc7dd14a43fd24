import { type CreditSplit, splitCredit } from '@hvilina/rules'
import type { Credit, CreditNote } from '@hvilina/types'
import * as chargeModel from '../../models/billing/chargeModel'
import * as passModel from '../../models/billing/passModel'
import type { ChargeRow } from '../../models/billing/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import * as NoticeService from '../accounts/NoticeService'
import type { Context, Tx } from '../context'
import * as BonusService from './BonusService'
import * as ChargeService from './ChargeService'
import * as PassService from './PassService'
import * as ReceiptService from './ReceiptService'
import * as RefundService from './RefundService'

/** What a trip or a fine should have cost. */
export interface Correction {
  chargeId: string
  newTotal: number
  /** The Pass minutes that the trip should have used. Left out, they stay as they are. */
  passMinUsed?: number
}

type Plan = CreditSplit & { passMinutes: number }

const plan = async (ctx: Context, charge: ChargeRow, { newTotal, passMinUsed = Infinity }: Correction): Promise<Plan> => {
  const total = charge.billed - charge.credited
  const minutesTaken = charge.kind === 'trip' ? passModel.totalOf(await passModel.listUsed(ctx.db, charge.rentalId)) : 0
  const passMinutes = Math.max(0, minutesTaken - passMinUsed)
  if (newTotal > total || (newTotal === total && passMinutes === 0)) {
    throw new AppError('not_lower', { amount: total })
  }
  return { ...splitCredit({ ...charge, total, bonus: charge.bonusSpent - charge.bonusReturned }, newTotal), passMinutes }
}

/** What `correct` would give back as things stand. */
export const preview = async (ctx: Context, correction: Correction): Promise<Credit> => {
  const charge = orNotFound(await chargeModel.find(ctx.db, correction.chargeId))
  const { credited, offDebt, offWriteOff, ...credit } = await plan(ctx, charge, correction)
  return { ...credit, amount: credited, offDebt: offDebt + offWriteOff }
}

const giveBack = async (tx: Tx, charge: chargeModel.DriverCharge, credit: Plan, creditNote: number): Promise<void> => {
  const { id: chargeId, userId, rentalId } = charge
  await chargeModel.post(
    tx.db,
    { chargeId, creditNote, createdAt: tx.clock.now() },
    { credited: credit.credited, bonusReturned: credit.toBonus, refunded: credit.toCard, writtenOff: -credit.offWriteOff },
  )
  await BonusService.credit(tx, { userId, amount: credit.toBonus, reason: 'correction', source: String(creditNote) })
  await PassService.giveBack(tx, rentalId, credit.passMinutes)
  if (credit.toCard > 0) {
    await RefundService.order(tx, { chargeId, userId, creditNote, amount: credit.toCard })
  }
}

/**
 * Lowers a charge with a credit note, and tells the driver. `seenTotal` is the total that the operator was looking at:
 * of two who correct one charge at once, the second is refused.
 */
export const correct = async (tx: Tx, order: Correction & ReceiptService.Signature & { seenTotal: number }): Promise<CreditNote> => {
  const charge = await ChargeService.lockForStaff(tx, orNotFound(await chargeModel.find(tx.db, order.chargeId)))
  const total = charge.billed - charge.credited
  if (total !== order.seenTotal) {
    throw new AppError('charge_changed', { amount: total })
  }
  await ChargeService.refuseWhilePending(tx, { chargeId: charge.id })

  const credit = await plan(tx, charge, order)
  const figures = { amount: credit.credited, bonus: credit.toBonus, refund: credit.toCard, passMinutes: credit.passMinutes }
  const note = await ReceiptService.issueCreditNote(tx, charge, figures, order)
  await giveBack(tx, charge, credit, note.number)
  const blanks = { amount: order.newTotal, reason: order.reason }
  await NoticeService.notify(tx, { userId: charge.userId, kind: 'corrected', rentalId: charge.rentalId, blanks })
  return ReceiptService.toCreditNote(note)
}
