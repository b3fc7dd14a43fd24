import type { Charge } from '@hvilina/types'
import { sql } from 'kysely'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import type { Db } from '../database'
import { anyOf, prepareRows } from '../prepared'
import type { ReasonedReceipt } from './receiptModel'
import type { ChargeRow } from './tables'

export type PaperFigures = Pick<ReasonedReceipt, 'number' | 'amount' | 'bonus' | 'refund' | 'passMinutes' | 'reason' | 'issuedAt'>

/** A receipt or a credit note, with the present state of its charge. */
export type PaymentRow = PaperFigures
  & Pick<ReasonedReceipt, 'kind' | 'chargeId'>
  & Pick<ChargeRow, 'rentalId' | 'status' | 'credited' | 'owed' | 'writtenOff'>
  & { card: Charge['card'], loyaltyBonus: number | null }

export const listOfRentals: (db: Db, rentalIds: string[]) => Promise<PaymentRow[]> = prepareRows((db: Db, rentalIds: string[]) => db
  .selectFrom('charges')
  .innerJoin('receipts', 'receipts.chargeId', 'charges.id')
  .leftJoin('receiptReasons', 'receiptReasons.number', 'receipts.number')
  .select(['receipts.number', 'receipts.kind', 'chargeId', 'amount', 'bonus', 'refund', 'passMinutes', 'reason', 'issuedAt'])
  .select(['rentalId', 'status', 'credited', 'owed', 'writtenOff'])
  .select(({ selectFrom }) => [
    jsonObjectFrom(selectFrom('attempts')
      .innerJoin('cards', 'cards.id', 'cardId')
      .select(['brand', 'last4'])
      .whereRef('attempts.chargeId', '=', 'charges.id')
      .where('attempts.status', '=', sql.lit('captured'))).as('card'),
    selectFrom('bonusEntries')
      .select('bonusEntries.amount')
      .where('bonusEntries.reason', '=', sql.lit('loyalty'))
      .whereRef('source', '=', 'charges.id')
      .as('loyaltyBonus'),
  ])
  .where('rentalId', '=', anyOf(rentalIds))
  .orderBy('receipts.number'))
