import type { Operator, operatorApi, ParsedOf, StaffMember } from '@hvilina/types'
import * as operatorModel from '../../models/staff/operatorModel'
import * as operatorSessionModel from '../../models/staff/operatorSessionModel'
import type { OperatorRow } from '../../models/staff/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import { type Context, inTransaction } from '../context'
import * as AuditService from './AuditService'
import * as InvitationService from './InvitationService'
import toOperator from './toOperator'

type Body<Name extends 'invite' | 'setRole' | 'setDisabled'> = ParsedOf<typeof operatorApi[Name]>['body']

const statusOf = ({ disabled, passwordHash }: OperatorRow): StaffMember['status'] => {
  if (disabled) {
    return 'disabled'
  }
  return passwordHash ? 'active' : 'invited'
}

export const list = async (ctx: Context): Promise<StaffMember[]> => (await operatorModel.list(ctx.db))
  .map((row) => ({ ...toOperator(row), status: statusOf(row), signedInAt: row.signedInAt?.toISOString() ?? null }))

export const invite = (ctx: Context, admin: Operator, { reason, ...invitee }: Body<'invite'>): Promise<{ path: string }> =>
  inTransaction(ctx, async (tx) => {
    const { path, columns } = InvitationService.draw(tx.vault)
    const subject = { kind: 'operator', id: newId() } as const
    if (!await operatorModel.insert(tx.db, { ...invitee, ...columns, id: subject.id })) {
      throw new AppError('email_taken')
    }
    await AuditService.record(tx, admin, { action: 'operator.invite', subject, reason, details: { role: invitee.role } })
    return { path }
  })

/** No change may leave the company without an administrator who can sign in. */
const change = (ctx: Context, admin: Operator, id: string, changes: operatorModel.Changes, deed: AuditService.Deed): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await operatorModel.lockStaff(tx.db)
    const changed = orNotFound(await operatorModel.update(tx.db, { id }, changes))
    if (!(await list(tx)).some(({ role, status }) => role === 'admin' && status === 'active')) {
      throw new AppError('last_admin')
    }
    if (statusOf(changed) !== 'active') {
      await operatorSessionModel.remove(tx.db, { operatorId: id })
    }
    await AuditService.record(tx, admin, { ...deed, subject: { kind: 'operator', id } })
  })

export const setRole = (ctx: Context, admin: Operator, id: string, { role, reason }: Body<'setRole'>): Promise<void> =>
  change(ctx, admin, id, { role }, { action: 'operator.change_role', reason, details: { role } })

export const setDisabled = (ctx: Context, admin: Operator, id: string, { disabled, reason }: Body<'setDisabled'>): Promise<void> =>
  change(ctx, admin, id, { disabled }, { action: disabled ? 'operator.disable' : 'operator.enable', reason })

export const reset = async (ctx: Context, admin: Operator, id: string, reason: string): Promise<{ path: string }> => {
  const { path, columns } = InvitationService.draw(ctx.vault)
  await change(ctx, admin, id, columns, { action: 'operator.reset', reason })
  return { path }
}
