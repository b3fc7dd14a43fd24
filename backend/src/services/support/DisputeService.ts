import { isActive } from '@hvilina/rules'
import { chargesOf, type Dispute, type NewDispute, type Operator, type Rental, type Resolution } from '@hvilina/types'
import * as userModel from '../../models/accounts/userModel'
import * as disputeModel from '../../models/support/disputeModel'
import type { StoredDispute } from '../../models/support/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import * as NoticeService from '../accounts/NoticeService'
import { type Context, inTransaction } from '../context'
import * as RentalViewService from '../rentals/RentalViewService'
import * as AuditService from '../staff/AuditService'
import * as AdjustmentService from './AdjustmentService'

const toDispute = ({ seq, userId, createdAt, resolvedAt, creditNote, ...dispute }: StoredDispute, rental: Rental): Dispute => ({
  ...dispute,
  createdAt: createdAt.toISOString(),
  resolvedAt: resolvedAt?.toISOString() ?? null,
  creditNote: chargesOf(rental).flatMap(({ creditNotes }) => creditNotes).find(({ number }) => Number(number) === creditNote) ?? null,
})

const subjectOf = (rental: Rental, chargeId: NewDispute['chargeId']): Pick<Dispute, 'about' | 'chargeId'> => {
  const charge = chargeId ? orNotFound(chargesOf(rental).find((candidate) => candidate.chargeId === chargeId)) : rental.payment
  return { about: charge === rental.payment ? 'trip' : 'fine', chargeId: charge?.chargeId ?? null }
}

export const listOf = async (ctx: Context, rental: Rental): Promise<Dispute[]> =>
  (await disputeModel.listOfRental(ctx.db, rental.id)).map((dispute) => toDispute(dispute, rental))

export const listOwn = async (ctx: Context, userId: string, rentalId: string): Promise<Dispute[]> =>
  listOf(ctx, await RentalViewService.find(ctx, rentalId, userId))

/** A trip and each of its fines have one open dispute at most. The same text again, as after a lost reply, is that same dispute. */
export const open = (ctx: Context, userId: string, rentalId: string, { text, chargeId }: NewDispute): Promise<Dispute> =>
  inTransaction(ctx, async (tx) => {
    await userModel.lock(tx.db, userId)
    const rental = await RentalViewService.find(tx, rentalId, userId)
    if (isActive(rental.state)) {
      throw new AppError('wrong_state', { state: rental.state })
    }
    const subject = subjectOf(rental, chargeId)
    const waiting = (await listOf(tx, rental)).find((dispute) => !dispute.resolvedAt && dispute.chargeId === subject.chargeId)
    if (waiting && waiting.text !== text) {
      throw new AppError('dispute_open')
    }
    const dispute = { ...subject, id: newId(), userId, rentalId, text, createdAt: tx.clock.now() }
    return waiting ?? toDispute(await disputeModel.insert(tx.db, dispute), rental)
  })

/** The answer, its correction and its notice commit together. Of two operators who answer at once, the second is refused. */
export const resolve = (ctx: Context, operator: Pick<Operator, 'id'>, id: string, resolution: Resolution): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const { answer, repricing, seenTotal } = resolution
    const { userId } = orNotFound(await disputeModel.find(tx.db, id))
    const { language } = orNotFound(await userModel.lock(tx.db, userId))
    const { rentalId, chargeId, createdAt, resolvedAt } = orNotFound(await disputeModel.find(tx.db, id))
    if (resolvedAt) {
      throw new AppError('dispute_resolved')
    }

    await AuditService.record(tx, operator, { action: 'dispute.resolve', subject: { kind: 'rental', id: rentalId }, reason: answer })
    if (repricing.by !== 'none') {
      const voice = tx.voices[language]
      const reason = voice.say('dispute.creditReason', { date: voice.date(createdAt) })
      await AdjustmentService.correctWithin(tx, operator, orNotFound(chargeId), { repricing, seenTotal, reason })
    }
    await disputeModel.resolve(tx.db, id, answer, tx.clock.now())
    await NoticeService.notify(tx, { userId, kind: 'dispute_answered', rentalId, blanks: { answer } })
  })
