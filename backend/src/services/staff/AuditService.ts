import type { AuditAction, AuditDetails, AuditEntry, AuditQuery, AuditSubject, Operator, Page } from '@hvilina/types'
import * as auditModel from '../../models/staff/auditModel'
import type { Context, Tx } from '../context'

export interface Deed {
  action: AuditAction
  subject?: AuditSubject
  reason: string
  details?: AuditDetails
}

/** Puts an action on record, in the transaction that does it. */
export const record = async (tx: Tx, operator: Pick<Operator, 'id'>, { action, subject, reason, details = {} }: Deed): Promise<void> => {
  await auditModel.insert(tx.db, { at: tx.clock.now(), operatorId: operator.id, action, reason, details }, subject)
}

const toEntry = ({ at, operatorId, userId, subjectKind: kind, subjectId: id, label, ...entry }: auditModel.ListedEntry): AuditEntry =>
  ({ ...entry, at: at.toISOString(), subject: kind && id && label ? { kind, id, label } : null })

export const list = async (ctx: Context, query: AuditQuery): Promise<Page<AuditEntry>> => {
  const { items, next } = await auditModel.list(ctx.db, query, ctx.config.country.timeZone)
  return { items: items.map(toEntry), next }
}
