import type { AuditAction, AuditDetails, AuditSubject, Help, Language, Operator } from '@hvilina/types'
import type { Generated, Selectable } from 'kysely'

interface OperatorsTable extends Operator {
  disabled: Generated<boolean>
  /** Null until the invitation is accepted. */
  passwordHash: string | null
  totpSealed: string
  /** The 30-second step of the last code that was accepted. */
  totpStep: Generated<number>
  invitationHash: string | null
  invitedAt: Date | null
  signedInAt: Date | null
}

interface AuditLogTable {
  id: Generated<number>
  at: Date
  /** Null for what was done from the server's command line. */
  operatorId: string | null
  action: AuditAction
  subjectKind: AuditSubject['kind'] | null
  subjectId: string | null
  /** The driver whom the entry is about. When their account goes, the reason goes with it. */
  userId: string | null
  reason: string | null
  details: AuditDetails
}

export interface StaffTables {
  operators: OperatorsTable
  operatorSessions: { tokenHash: string, operatorId: string, createdAt: Date, activeAt: Date }
  auditLog: AuditLogTable
  helpTexts: { topic: keyof Help, texts: Record<Language, string> }
}

export type OperatorRow = Selectable<OperatorsTable>
