import { DAY_MS } from '@hvilina/rules'
import {
  type AgedDebt, type ChargeListRow, type ChargeQuery, type Country, DEBT_AGE_DAYS, type DebtAge, type DebtQuery, type Page,
  type RefundListRow, type RefundQuery,
} from '@hvilina/types'
import { type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely'
import receiptNumber from '../../utils/receiptNumber'
import type { Db, Tables } from '../database'
import { listPage, withinPeriod } from '../lists'
import { renterIn, renterMatches } from './renters'

const IN_DEBT = sql<SqlBool>`charges.status IN ('failed', 'debt')`

const ageAt = (now: Date): RawBuilder<DebtAge> => {
  const days = sql`floor(extract(epoch FROM ${now} - charges.created_at) * 1000 / ${DAY_MS})`
  const cases = Object.entries(DEBT_AGE_DAYS).map(([age, most]) => sql`WHEN ${days} <= ${most} THEN ${age}`)
  return sql`CASE ${sql.join(cases, sql` `)} ELSE 'older' END`
}

interface StoredCharge extends Omit<ChargeListRow, 'receiptNumber' | 'createdAt' | 'retryAt'> {
  number: number
  createdAt: Date
  retryAt: Date | null
}

type Charges = SelectQueryBuilder<Tables, 'charges' | 'rentals' | 'receipts', StoredCharge>

const chargesOf = (db: Db, driver: string | undefined, region: string): Charges => db
  .selectFrom('charges')
  .innerJoin('rentals', 'rentals.id', 'charges.rentalId')
  .innerJoin('receipts', (join) => join.onRef('receipts.chargeId', '=', 'charges.id').onRef('receipts.kind', '=', 'charges.kind'))
  .select(['charges.id', 'charges.kind', 'receipts.number', 'createdAt', 'billed', 'credited', 'owed', 'writtenOff', 'status', 'retryAt'])
  .select([sql<number>`bonus_spent - bonus_returned`.as('byBonus'), sql<number>`captured - refunded`.as('byCard')])
  .select(['rentalId', 'rentals.number as rentalNumber', renterIn('charges.userId')])
  .where(renterMatches('charges.userId', driver, region))

const toChargePage = ({ items, next }: Page<StoredCharge>): Page<ChargeListRow> => ({
  items: items.map(({ number, createdAt, retryAt, ...row }) => (
    { ...row, receiptNumber: receiptNumber(number), createdAt: createdAt.toISOString(), retryAt: retryAt?.toISOString() ?? null }
  )),
  next,
})

export const listCharges = async (db: Db, query: ChargeQuery, { region, timeZone }: Country): Promise<Page<ChargeListRow>> => {
  const charges = chargesOf(db, query.driver, region)
    .where((where) => where.and({ status: query.status, 'charges.kind': query.kind }))
    .where(withinPeriod('createdAt', query, timeZone))
  return toChargePage(await listPage(charges, query, { createdAt: ['createdAt', 'seq'], billed: ['billed', 'seq'] }))
}

export const listDebts = async (db: Db, query: DebtQuery, { region }: Country, now: Date): Promise<Page<ChargeListRow>> => {
  const debts = chargesOf(db, query.driver, region).where(IN_DEBT)
  const ofAge = query.age ? debts.where(ageAt(now), '=', query.age) : debts
  return toChargePage(await listPage(ofAge, query, { createdAt: ['createdAt', 'seq'], owed: ['owed', 'seq'] }))
}

/** An age with no debt has no row. */
export const sumDebtByAge = (db: Db, now: Date): Promise<AgedDebt[]> => db
  .selectFrom('charges')
  .select(({ fn }) => [ageAt(now).as('age'), fn.sum<number>('owed').as('owed'), fn.count<number>('userId').distinct().as('drivers')])
  .where(IN_DEBT)
  .groupBy('age')
  .execute()

export const listRefunds = async (db: Db, query: RefundQuery, { region, timeZone }: Country): Promise<Page<RefundListRow>> => {
  const refunds = db.selectFrom('refunds')
    .innerJoin('charges', 'charges.id', 'refunds.chargeId')
    .innerJoin('rentals', 'rentals.id', 'charges.rentalId')
    .innerJoin('receipts', 'receipts.number', 'refunds.creditNote')
    .innerJoin('operators', 'operators.id', 'receipts.operatorId')
    .leftJoin('receiptReasons', 'receiptReasons.number', 'refunds.creditNote')
    .select(['refunds.id', 'creditNote', 'refunds.createdAt', 'refunds.amount', 'refunds.status', 'operators.name as operator', 'reason'])
    .select(['rentalId', 'rentals.number as rentalNumber', renterIn('charges.userId')])
    .where(withinPeriod('refunds.createdAt', query, timeZone))
    .where(renterMatches('charges.userId', query.driver, region))
  const { items, next } = await listPage(refunds, query, {
    createdAt: ['refunds.createdAt', 'creditNote'],
    amount: ['refunds.amount', 'creditNote'],
  })
  return {
    items: items.map((row) => ({ ...row, creditNote: receiptNumber(row.creditNote), createdAt: row.createdAt.toISOString() })),
    next,
  }
}
