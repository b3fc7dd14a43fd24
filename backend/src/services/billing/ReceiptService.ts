import { vatIn } from '@hvilina/rules'
import type { CreditNote, LaterPaper, Paper, Receipt } from '@hvilina/types'
import type { DriverCharge } from '../../models/billing/chargeModel'
import type { PaperFigures } from '../../models/billing/paymentModel'
import * as receiptModel from '../../models/billing/receiptModel'
import type { ReceiptRow } from '../../models/billing/tables'
import type { RentalRow } from '../../models/rentals/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import receiptNumber from '../../utils/receiptNumber'
import type { Context, Tx } from '../context'

/** Who issues a paper by hand, and why. The driver reads the reason. */
export interface Signature {
  operatorId: string
  reason: string
}

const letterhead = ({ config, clock }: Context): Pick<ReceiptRow, 'seller' | 'currency' | 'vatPct' | 'issuedAt'> =>
  ({ seller: config.seller, currency: config.country.currency, vatPct: config.vatPct, issuedAt: clock.now() })

/** A charge's own receipt is the first of its papers. */
const receiptOf = (papers: ReceiptRow[], chargeId: string): ReceiptRow => orNotFound(papers.find((paper) => paper.chargeId === chargeId))

export const issueForTrip = async (tx: Tx, charge: DriverCharge, rental: RentalRow): Promise<void> => {
  const trip = {
    ...await receiptModel.findCar(tx.db, rental.carId),
    rentalNumber: rental.number,
    bookedAt: rental.bookedAt.toISOString(),
    startedAt: rental.startedAt?.toISOString() ?? null,
    endedAt: rental.endedAt?.toISOString() ?? null,
    lockedAt: rental.lockedAt?.toISOString() ?? null,
    distanceKm: rental.distanceKm,
    lines: rental.lines,
  }
  const { id: chargeId, billed: amount, bonusSpent: bonus } = charge
  await receiptModel.insert(tx.db, { ...letterhead(tx), kind: 'trip', chargeId, amount, bonus, trip })
}

type Figures = Pick<ReceiptRow, 'amount'> & Partial<Pick<ReceiptRow, 'bonus' | 'refund' | 'passMinutes'>>

const issueSigned = async (
  tx: Tx,
  charge: DriverCharge,
  paper: Figures & Pick<ReceiptRow, 'kind' | 'vatPct'>,
  { operatorId, reason }: Signature,
): Promise<receiptModel.ReasonedReceipt> => {
  const row = await receiptModel.insert(tx.db, { ...letterhead(tx), ...paper, chargeId: charge.id, operatorId })
  await receiptModel.insertReason(tx.db, { number: row.number, userId: charge.userId, reason })
  return { ...row, reason }
}

/** A fine is passed on, not sold, so it carries no VAT. */
export const issueForFine = (tx: Tx, charge: DriverCharge, signature: Signature): Promise<receiptModel.ReasonedReceipt> =>
  issueSigned(tx, charge, { kind: 'fine', amount: charge.billed, vatPct: 0 }, signature)

/** A credit note keeps the VAT rate of the receipt that it corrects. */
export const issueCreditNote = async (
  tx: Tx,
  charge: DriverCharge,
  figures: Figures,
  signature: Signature,
): Promise<receiptModel.ReasonedReceipt> => {
  const { vatPct } = receiptOf(await receiptModel.listOfRental(tx.db, charge.rentalId), charge.id)
  return issueSigned(tx, charge, { ...figures, kind: 'credit', vatPct }, signature)
}

export const toCreditNote = ({ number, amount, bonus, refund, passMinutes, reason, issuedAt }: PaperFigures): CreditNote => ({
  number: receiptNumber(number),
  amount,
  toBonus: bonus,
  toCard: refund,
  offDebt: amount - bonus - refund,
  passMinutes,
  reason,
  issuedAt: issuedAt.toISOString(),
})

const toPaper = ({ number, issuedAt, seller, currency, vatPct, amount }: ReceiptRow): Paper =>
  ({ number: receiptNumber(number), issuedAt: issuedAt.toISOString(), seller, currency, vatPct, vat: vatIn(amount, vatPct) })

const toLaterPaper = (row: receiptModel.ReasonedReceipt, papers: ReceiptRow[]): LaterPaper => (row.kind === 'credit'
  ? { ...toPaper(row), ...toCreditNote(row), kind: 'credit', corrects: receiptNumber(receiptOf(papers, row.chargeId).number) }
  : { ...toPaper(row), kind: 'fine', amount: row.amount, reason: row.reason })

/** With `userId`, only if the rental is that driver's. */
export const read = async (ctx: Context, rentalId: string, userId?: string): Promise<Receipt> => {
  const papers = await receiptModel.listOfRental(ctx.db, rentalId, userId)
  const [receipt, ...later] = papers
  if (!receipt?.trip) {
    throw new AppError('no_receipt')
  }
  return {
    ...toPaper(receipt),
    ...receipt.trip,
    costTotal: receipt.amount,
    bonusUsed: receipt.bonus,
    cash: receipt.amount - receipt.bonus,
    later: later.map((row) => toLaterPaper(row, papers)),
  }
}
