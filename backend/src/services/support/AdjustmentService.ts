import { billOf, meterEvent } from '@hvilina/rules'
import type { CorrectionOrder, Credit, CreditNote, FineOrder, Operator, Repricing } from '@hvilina/types'
import * as chargeModel from '../../models/billing/chargeModel'
import type { ChargeRow } from '../../models/billing/tables'
import * as rentalModel from '../../models/rentals/rentalModel'
import AppError, { orNotFound } from '../../utils/AppError'
import * as CorrectionService from '../billing/CorrectionService'
import * as FineService from '../billing/FineService'
import { type Context, inTransaction, type Tx } from '../context'
import * as RentalViewService from '../rentals/RentalViewService'
import * as AuditService from '../staff/AuditService'

type Signer = Pick<Operator, 'id'>

const asIfEnded = async (ctx: Context, charge: ChargeRow, at: number): Promise<CorrectionService.Correction> => {
  const { events, bookedAt, startedAt, endedAt, ...rental } = await RentalViewService.find(ctx, charge.rentalId)
  if (charge.kind !== 'trip' || at < Date.parse(startedAt ?? bookedAt) || at >= Date.parse(endedAt ?? bookedAt)) {
    throw new AppError('bad_repricing_time')
  }
  const bill = billOf({ ...rental, events: events.map((event) => (event.kind === 'closed' ? meterEvent('closed', at) : event)) }, at)
  return { chargeId: charge.id, newTotal: bill.costTotal, passMinUsed: bill.passMinUsed }
}

const toCorrection = async (ctx: Context, charge: ChargeRow, repricing: Repricing): Promise<CorrectionService.Correction> => {
  switch (repricing.by) {
    case 'time':
      return asIfEnded(ctx, charge, Date.parse(repricing.endedAt))
    case 'amount':
      return { chargeId: charge.id, newTotal: repricing.newTotal }
    case 'all':
      return { chargeId: charge.id, newTotal: 0, passMinUsed: 0 }
  }
}

export const preview = async (ctx: Context, chargeId: string, repricing: Repricing): Promise<Credit & { newTotal: number }> => {
  const correction = await toCorrection(ctx, orNotFound(await chargeModel.find(ctx.db, chargeId)), repricing)
  return { ...await CorrectionService.preview(ctx, correction), newTotal: correction.newTotal }
}

/** Lowers a charge on record, as a part of the caller's transaction. */
export const correctWithin = async (tx: Tx, operator: Signer, chargeId: string, order: CorrectionOrder): Promise<CreditNote> => {
  const { repricing, seenTotal, reason } = order
  const charge = orNotFound(await chargeModel.find(tx.db, chargeId))
  const correction = await toCorrection(tx, charge, repricing)
  const note = await CorrectionService.correct(tx, { ...correction, seenTotal, reason, operatorId: operator.id })
  await AuditService.record(tx, operator, {
    action: 'rental.correct',
    subject: { kind: 'rental', id: charge.rentalId },
    reason,
    details: { amount: -note.amount, time: repricing.by === 'time' ? repricing.endedAt : undefined },
  })
  return note
}

export const correct = (ctx: Context, operator: Signer, chargeId: string, order: CorrectionOrder): Promise<CreditNote> =>
  inTransaction(ctx, (tx) => correctWithin(tx, operator, chargeId, order))

export const fine = (ctx: Context, operator: Signer, rentalId: string, order: FineOrder): ReturnType<typeof FineService.add> =>
  inTransaction(ctx, async (tx) => {
    const { amount, reason, seenFines } = order
    await rentalModel.lock(tx.db, rentalId)
    const { payment } = await RentalViewService.find(tx, rentalId)
    if (payment && payment.fines.length !== seenFines) {
      throw new AppError('fined_meanwhile')
    }
    await AuditService.record(tx, operator, {
      action: 'rental.fine', subject: { kind: 'rental', id: rentalId }, reason, details: { amount },
    })
    return FineService.add(tx, { rentalId, amount, reason, operatorId: operator.id })
  })
