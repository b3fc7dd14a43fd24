import { DAY_MS } from '@hvilina/rules'
import {
  type AgedDebt, type ChargeListRow, type ChargeQuery, type Country, DEBT_AGE_DAYS, type DebtAge, debtAgeSchema, type DebtQuery,
  type Page, type RefundListRow, type RefundQuery,
} from '@hvilina/types'
import { type RawBuilder, sql, type SqlBool } from 'kysely'
import receiptNumber from '../../utils/receiptNumber'
import { IN_DEBT } from '../billing/standingModel'
import type { Db } from '../database'
import { fillPage, listPage, pastEarlierLeast, withinPeriod } from '../lists'
import { driverFilter } from '../staff/driverSearch'
import { renterIn } from './renters'

/** Whole days since a debt was billed: more than the first figure, and at most the second. */
const AGE_SPANS: Record<DebtAge, [number | null, number | null]> = {
  week: [null, DEBT_AGE_DAYS.week],
  month: [DEBT_AGE_DAYS.week, DEBT_AGE_DAYS.month],
  quarter: [DEBT_AGE_DAYS.month, DEBT_AGE_DAYS.quarter],
  older: [DEBT_AGE_DAYS.quarter, null],
}

/** The last instant that lies more than so many whole days back. */
const billedBefore = (days: number, now: Date): Date => new Date(now.getTime() - (days + 1) * DAY_MS)

const isOfAge = (age: DebtAge, now: Date): RawBuilder<SqlBool> => {
  const [newest, oldest] = AGE_SPANS[age].map((days) => days && billedBefore(days, now))
  return sql`created_at <= ${newest ?? 'infinity'} AND created_at > ${oldest ?? '-infinity'}`
}

const fillCharges = async (db: Db, page: Page<{ key: number }>): Promise<Page<ChargeListRow>> => {
  const rows = db.selectFrom('charges')
    .innerJoin('rentals', 'rentals.id', 'charges.rentalId')
    .innerJoin('receipts', (join) => join.onRef('receipts.chargeId', '=', 'charges.id').onRef('receipts.kind', '=', 'charges.kind'))
    .select(['charges.id', 'charges.kind', 'receipts.number', 'createdAt', 'billed', 'credited', 'owed', 'writtenOff', 'status', 'retryAt'])
    .select([sql<number>`bonus_spent - bonus_returned`.as('byBonus'), sql<number>`captured - refunded`.as('byCard')])
    .select(['rentalId', 'rentals.number as rentalNumber', renterIn('charges.userId')])
  const { items, next } = await fillPage(page, rows, 'seq')
  return {
    items: items.map(({ number, createdAt, retryAt, ...row }) => (
      { ...row, receiptNumber: receiptNumber(number), createdAt: createdAt.toISOString(), retryAt: retryAt?.toISOString() ?? null }
    )),
    next,
  }
}

export const listCharges = async (db: Db, query: ChargeQuery, { region, timeZone }: Country): Promise<Page<ChargeListRow>> => {
  const drivers = await driverFilter(db, query.driver, region)
  const charges = db.selectFrom('charges')
    .select('seq as key')
    .where((where) => where.and({ status: query.status, kind: query.kind }))
    .where(withinPeriod('createdAt', query, timeZone))
    .$if(query.sort === 'billed', (all) => all.where(pastEarlierLeast('charges', 'billed', 'createdAt', query, timeZone)))
    .where(drivers.namedIn('userId'))
  return fillCharges(db, await listPage(charges, { ...query, gather: drivers.areFew }, {
    createdAt: ['createdAt', 'seq'],
    billed: ['billed', 'createdAt', 'seq'],
  }))
}

export const listDebts = async (db: Db, query: DebtQuery, { region }: Country, now: Date): Promise<Page<ChargeListRow>> => {
  const drivers = await driverFilter(db, query.driver, region)
  const debts = db.selectFrom('charges')
    .select('seq as key')
    .where(IN_DEBT)
    .where(query.age ? isOfAge(query.age, now) : sql.lit(true))
    .where(drivers.namedIn('userId'))
  return fillCharges(db, await listPage(debts, { ...query, gather: drivers.areFew }, { createdAt: ['createdAt', 'seq'], owed: ['owed', 'seq'] }))
}

/** An age with no debt has no row. The oldest debts only pile up, so they are not read: they are the total less the others. */
export const sumDebtByAge = async (db: Db, now: Date): Promise<AgedDebt[]> => {
  const recent = billedBefore(DEBT_AGE_DAYS.quarter, now)
  const ageOfCharge = sql`CASE ${sql.join(debtAgeSchema.options.map((age) => sql`WHEN ${isOfAge(age, now)} THEN ${age}`), sql` `)} END`
  const { rows } = await sql<AgedDebt>`
    WITH owing AS (
      SELECT ${ageOfCharge} AS age, sum(owed) AS owed FROM charges WHERE ${IN_DEBT} AND created_at > ${recent} GROUP BY age, user_id
    )
    SELECT age, sum(owed) AS owed, count(*) AS drivers FROM owing GROUP BY age
    UNION ALL
    SELECT 'older', owed - (SELECT coalesce(sum(owed), 0) FROM owing), drivers - (SELECT count(*) FROM users WHERE oldest_debt_at > ${recent})
    FROM debt_total
  `.execute(db)
  return rows.filter(({ owed }) => owed > 0)
}

export const listRefunds = async (db: Db, query: RefundQuery, { region, timeZone }: Country): Promise<Page<RefundListRow>> => {
  const drivers = await driverFilter(db, query.driver, region)
  const matching = db.selectFrom('refunds')
    .select('creditNote as key')
    .where(withinPeriod('createdAt', query, timeZone))
    .where(drivers.namedIn('userId'))
  const rows = db.selectFrom('refunds')
    .innerJoin('charges', 'charges.id', 'refunds.chargeId')
    .innerJoin('rentals', 'rentals.id', 'charges.rentalId')
    .innerJoin('receipts', 'receipts.number', 'refunds.creditNote')
    .innerJoin('operators', 'operators.id', 'receipts.operatorId')
    .leftJoin('receiptReasons', 'receiptReasons.number', 'refunds.creditNote')
    .select(['refunds.id', 'creditNote', 'refunds.createdAt', 'refunds.amount', 'refunds.status', 'operators.name as operator', 'reason'])
    .select(['rentalId', 'rentals.number as rentalNumber', renterIn('charges.userId')])
  const page = await listPage(matching, { ...query, gather: drivers.areFew }, {
    createdAt: ['createdAt', 'creditNote'],
    amount: ['amount', 'creditNote'],
  })
  const { items, next } = await fillPage(page, rows, 'creditNote')
  return {
    items: items.map((row) => ({ ...row, creditNote: receiptNumber(row.creditNote), createdAt: row.createdAt.toISOString() })),
    next,
  }
}
