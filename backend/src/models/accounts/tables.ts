import type { Language, NoticeKind, UserStatus } from '@hvilina/types'
import type { Generated, Selectable } from 'kysely'

interface UsersTable {
  id: string
  authId: Generated<string>
  phone: string
  fullName: string | null
  birthDate: string | null
  licenceSealed: string | null
  licenceHash: string | null
  licenceIssued: string | null
  status: Generated<UserStatus>
  rejectReason: string | null
  bonusBalance: Generated<number>
  language: Generated<Language>
  createdAt: Date
}

interface NoticesTable {
  id: Generated<number>
  userId: string
  kind: NoticeKind
  /** What fills the blanks of the kind's message, in whichever language it is read. */
  blanks: Record<string, unknown>
  rentalId: string | null
  carId: string | null
  createdAt: Date
}

export interface AccountTables {
  users: UsersTable
  sessions: { id: string, userId: string, tokenHash: string, createdAt: Date }
  photos: { id: string, userId: string | null, createdAt: Date, attached: Generated<boolean> }
  notices: NoticesTable
}

export type UserRow = Selectable<UsersTable>
