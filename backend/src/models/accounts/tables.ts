import type { Language, NoticeKind, NotificationSettings, UserStatus } from '@hvilina/types'
import type { Generated, GeneratedAlways, Selectable } from 'kysely'

interface UsersTable {
  id: string
  authId: Generated<string>
  /** What "once per person" counts by. It outlives the account: one that is approved with a known licence takes it over. */
  personId: Generated<string>
  phone: string
  fullName: string | null
  birthDate: string | null
  licenceSealed: string | null
  licenceHash: string | null
  licenceIssued: string | null
  status: Generated<UserStatus>
  statusBeforeBlock: UserStatus | null
  rejectReason: string | null
  /** Counts the applications, so that a decision names the one that the operator saw. */
  revision: Generated<number>
  appliedAt: Date | null
  firstApprovedAt: Date | null
  bonusBalance: Generated<number>
  /** The database keeps these two from the driver's charges. */
  debt: GeneratedAlways<number>
  oldestDebtAt: GeneratedAlways<Date | null>
  language: Generated<Language>
  notifications: Generated<NotificationSettings>
  createdAt: Date
}

/** All that is remembered of a person once their account is deleted. */
interface LicencesTable {
  hash: string
  /** Set by the first approval with this licence. */
  personId: string | null
  blocked: Generated<boolean>
}

interface NoticesTable {
  id: Generated<number>
  userId: string
  kind: NoticeKind
  /** What fills the blanks of the kind's message, in whichever language it is read. */
  blanks: Record<string, unknown>
  rentalId: string | null
  carId: string | null
  /** It shows in the inbox and is not pushed. */
  muted: Generated<boolean>
  read: Generated<boolean>
  /** When to try to text it. Null once that is done or given up. */
  smsDueAt: Date | null
  /** Null for the account's own number. */
  smsTo: string | null
  createdAt: Date
}

export type DocumentKind = 'licence' | 'selfie'

export interface AccountTables {
  users: UsersTable
  licences: LicencesTable
  signInCodes: { phoneHash: string, codeHash: string, triesLeft: number, expiresAt: Date }
  sessions: { id: string, userId: string, tokenHash: string, deviceName: string | null, createdAt: Date, expiresAt: Date }
  /** A photo with no user waits to be removed from the store. */
  photos: { id: string, userId: string | null, createdAt: Date, attached: Generated<boolean> }
  /** A document has the id of its photo. */
  documents: { id: string, userId: string, kind: DocumentKind }
  notices: NoticesTable
}

export type UserRow = Selectable<UsersTable>
export type LicenceRow = Selectable<LicencesTable>
export type NoticeRow = Selectable<NoticesTable>
