import * as attemptModel from '../../models/billing/attemptModel'
import * as providerRequestModel from '../../models/billing/providerRequestModel'
import * as refundModel from '../../models/billing/refundModel'
import newId from '../../utils/newId'
import type { Context, Tx } from '../context'
import { askAgain, orUnknown } from './outsideCalls'

const send = async (ctx: Context, { id, attemptId, amount }: { id: string, attemptId: string, amount: number }): Promise<boolean> =>
  await orUnknown(ctx, id, ctx.payments.refund({ key: id, chargeKey: attemptId, amount })) !== 'unknown'
  && providerRequestModel.answer(ctx.db, 'refunds', id, 'refunded', ctx.clock.now())

/** Stores a refund to the card that paid a charge. It is sent once the transaction has committed, and again until it is answered. */
export const order = async (tx: Tx, cause: { chargeId: string, userId: string, creditNote: number, amount: number }): Promise<void> => {
  const attempt = await attemptModel.findCaptured(tx.db, cause.chargeId)
  const now = tx.clock.now()
  const refund = { ...cause, id: newId(), attemptId: attempt.id, createdAt: now, askedAt: now }
  await refundModel.insert(tx.db, refund)
  tx.afterCommit('Refunding a card', (ctx) => send(ctx, refund))
}

export const sendUnanswered = (ctx: Context): Promise<void> => askAgain(ctx, 'refunds', (refund) => send(ctx, refund))
