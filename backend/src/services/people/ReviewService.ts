import { LIMITS } from '@hvilina/rules'
import type { Applicant, ApplicantQuery, Decision, Operator, Page } from '@hvilina/types'
import * as driverModel from '../../models/accounts/driverModel'
import * as licenceModel from '../../models/accounts/licenceModel'
import type { UserRow } from '../../models/accounts/tables'
import * as userModel from '../../models/accounts/userModel'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import * as NoticeService from '../accounts/NoticeService'
import * as BonusService from '../billing/BonusService'
import { type Context, inTransaction, type Tx } from '../context'
import * as AuditService from '../staff/AuditService'

export const listQueue = async (ctx: Context, query: ApplicantQuery): Promise<Page<Applicant>> => {
  const { items, next } = await driverModel.listApplicants(ctx.db, query)
  return { items: items.map((applicant) => ({ ...applicant, appliedAt: applicant.appliedAt.toISOString() })), next }
}

/** Refuses unless the application still waits, and is still the one that the operator saw. */
const lockApplicant = async (tx: Tx, id: string, revision: number): Promise<UserRow> => {
  const user = orNotFound(await userModel.lock(tx.db, id))
  if (user.status !== 'pending') {
    throw new AppError('already_decided')
  }
  if (user.revision !== revision) {
    throw new AppError('application_changed')
  }
  return user
}

export const approve = (ctx: Context, operator: Operator, id: string, { revision, reason }: Decision): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const user = await lockApplicant(tx, id, revision)
    const licence = await licenceModel.lock(tx.db, orNotFound(user.licenceHash))
    if (licence.blocked) {
      throw new AppError('licence_blocked')
    }
    if (await licenceModel.isHeldByAnother(tx.db, licence, id)) {
      throw new AppError('licence_taken')
    }

    const personId = licence.personId ?? user.personId
    await licenceModel.update(tx.db, licence.hash, { personId })
    await userModel.update(tx.db, id, { status: 'approved', personId, firstApprovedAt: user.firstApprovedAt ?? tx.clock.now() })
    if (!licence.personId && !user.firstApprovedAt) {
      await BonusService.credit(tx, { userId: id, amount: LIMITS.welcomeBonus, reason: 'welcome', source: newId() })
    }
    await NoticeService.notify(tx, { userId: id, kind: 'approved' })
    await AuditService.record(tx, operator, { action: 'applicant.approve', subject: { kind: 'driver', id }, reason })
  })

export const reject = (ctx: Context, operator: Operator, id: string, { revision, reason }: Decision): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await lockApplicant(tx, id, revision)
    await userModel.update(tx.db, id, { status: 'rejected', rejectReason: reason })
    await NoticeService.notify(tx, { userId: id, kind: 'rejected', blanks: { reason } })
    await AuditService.record(tx, operator, { action: 'applicant.reject', subject: { kind: 'driver', id }, reason })
  })
