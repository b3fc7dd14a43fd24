import type { BonusReason, CarClass, CardFace, ChargeKind, ChargeStatus, MovementKind, ReceiptTrip } from '@hvilina/types'
import type { Generated, GeneratedAlways, Selectable } from 'kysely'
import type { Seller } from '../../config/config'

// Wherever `userId` may be null, it is so once the driver has deleted their account.

interface CardsTable extends CardFace {
  id: string
  seq: GeneratedAlways<number>
  userId: string
  /** Both are null once the card is deleted. */
  tokenSealed: string | null
  tokenHash: string | null
  isDefault: boolean
}

interface PassesTable {
  id: string
  userId: string | null
  /** A keyed hash of the store's id of the purchase. */
  purchaseHash: string
  class: CarClass
  minutesTotal: number
  minutesLeft: number
  price: number
  createdAt: Date
  validUntil: Date
}

/** A charge's movements, added up by kind. */
export type Sums = Record<'billed' | 'credited' | 'bonusSpent' | 'bonusReturned' | 'captured' | 'refunded' | 'writtenOff', number>

interface ChargesTable extends Record<keyof Sums, Generated<number>> {
  id: string
  seq: GeneratedAlways<number>
  kind: ChargeKind
  rentalId: string
  userId: string | null
  earnsLoyalty: Generated<boolean>
  createdAt: Date
  owed: GeneratedAlways<number>
  /** A round tries each of the driver's cards once. */
  round: Generated<number>
  declined: Generated<boolean>
  /** When the first round ran out of cards. */
  debtSince: Date | null
  retryAt: Date | null
  status: GeneratedAlways<ChargeStatus>
}

/** Receipts and credit notes share one run of numbers. A charge has one receipt, of its own kind. */
interface ReceiptsTable {
  number: GeneratedAlways<number>
  kind: ChargeKind | 'credit'
  chargeId: string
  amount: number
  /** The part of the amount that bonuses paid, or that a credit note returns as bonuses. */
  bonus: Generated<number>
  /** What a credit note returns to the card, and to the Passes. */
  refund: Generated<number>
  passMinutes: Generated<number>
  trip: ReceiptTrip | null
  operatorId: string | null
  seller: Seller
  currency: string
  vatPct: number
  issuedAt: Date
}

interface MovementsTable {
  id: GeneratedAlways<number>
  chargeId: string
  kind: MovementKind
  /** Above zero, except where a credit note takes back a part of a write-off. */
  amount: number
  creditNote: number | null
  createdAt: Date
}

/** A request to the payment provider. It is stored before it is sent, and its id is its idempotency key. */
interface ProviderRequest<Answer> {
  id: string
  chargeId: string
  amount: number
  status: Generated<'pending' | Answer>
  createdAt: Date
  /** When it was last sent. */
  askedAt: Date
  answeredAt: Date | null
}

interface BonusEntriesTable {
  id: GeneratedAlways<number>
  userId: string | null
  reason: BonusReason
  /** The cause: the charge for `spend` and `loyalty`, the credit note for `correction`. */
  source: string
  amount: number
  createdAt: Date
}

interface PromoCodesTable {
  id: string
  code: string
  /** What is equal between all spellings of the code. */
  codeKey: string
  amount: number
  startsAt: Date
  /** The first instant at which it no longer works. */
  endsAt: Date | null
  maxUses: number | null
  useCount: Generated<number>
  createdAt: Date
}

export interface BillingTables {
  cards: CardsTable
  passes: PassesTable
  /** Minutes that a credit note gave back are negative. */
  passUses: { id: GeneratedAlways<number>, passId: string, rentalId: string, minutes: number }
  charges: ChargesTable
  /** One row, which the database keeps: all open debt, and how many drivers have any. */
  debtTotal: { owed: GeneratedAlways<number>, drivers: GeneratedAlways<number> }
  receipts: ReceiptsTable
  receiptReasons: { number: number, userId: string, reason: string }
  movements: MovementsTable
  attempts: ProviderRequest<'captured' | 'declined'> & { seq: GeneratedAlways<number>, cardId: string | null, round: number }
  refunds: ProviderRequest<'refunded'> & { creditNote: number, attemptId: string, userId: string | null }
  bonusEntries: BonusEntriesTable
  promoCodes: PromoCodesTable
  promoUses: { personId: string, promoId: string }
}

export type PassRow = Selectable<PassesTable>
export type ChargeRow = Selectable<ChargesTable>
export type ReceiptRow = Selectable<ReceiptsTable>
export type BonusEntryRow = Selectable<BonusEntriesTable>
export type PromoRow = Selectable<PromoCodesTable>
