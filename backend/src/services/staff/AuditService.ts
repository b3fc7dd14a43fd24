import type { AuditAction, AuditDetails, AuditSubject, Operator } from '@hvilina/types'
import * as auditModel from '../../models/staff/auditModel'
import type { Tx } from '../context'

export interface Deed {
  action: AuditAction
  subject?: AuditSubject
  reason: string
  details?: AuditDetails
}

/** Puts an action on record, in the transaction that does it. With no operator, it was done from the server's command line. */
export const record = async (tx: Tx, operator: Pick<Operator, 'id'> | null, { action, subject, reason, details = {} }: Deed): Promise<void> => {
  await auditModel.insert(tx.db, { at: tx.clock.now(), operatorId: operator?.id, action, reason, details }, subject)
}
