import { DAY_MS } from '@hvilina/rules'
import {
  type AgedDebt, type ChargeListRow, type ChargeQuery, type Country, DEBT_AGE_DAYS, type DebtAge, debtAgeSchema, type DebtQuery,
  type Page, type RefundListRow, type RefundQuery,
} from '@hvilina/types'
import { type RawBuilder, sql, type SqlBool } from 'kysely'
import receiptNumber from '../../utils/receiptNumber'
import { IN_DEBT } from '../billing/standingModel'
import type { Db } from '../database'
import { fillPage, listPage, withinPeriod } from '../lists'
import { namesDriver } from '../staff/driverSearch'
import { renterIn } from './renters'

/** Whole days since a debt was billed: more than the first figure, and at most the second. */
const AGE_SPANS: Record<DebtAge, [number | null, number | null]> = {
  week: [null, DEBT_AGE_DAYS.week],
  month: [DEBT_AGE_DAYS.week, DEBT_AGE_DAYS.month],
  quarter: [DEBT_AGE_DAYS.month, DEBT_AGE_DAYS.quarter],
  older: [DEBT_AGE_DAYS.quarter, null],
}

const isOfAge = (age: DebtAge, now: Date): RawBuilder<SqlBool> => {
  const [newest, oldest] = AGE_SPANS[age].map((days) => days && new Date(now.getTime() - (days + 1) * DAY_MS))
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
  const charges = db.selectFrom('charges')
    .select('seq as key')
    .where((where) => where.and({ status: query.status, kind: query.kind }))
    .where(withinPeriod('createdAt', query, timeZone))
    .where(await namesDriver(db, 'userId', query.driver, region))
  return fillCharges(db, await listPage(charges, query, { createdAt: ['createdAt', 'seq'], billed: ['billed', 'seq'] }))
}

export const listDebts = async (db: Db, query: DebtQuery, { region }: Country, now: Date): Promise<Page<ChargeListRow>> => {
  const debts = db.selectFrom('charges')
    .select('seq as key')
    .where(IN_DEBT)
    .where(query.age ? isOfAge(query.age, now) : sql.lit(true))
    .where(await namesDriver(db, 'userId', query.driver, region))
  return fillCharges(db, await listPage(debts, query, { createdAt: ['createdAt', 'seq'], owed: ['owed', 'seq'] }))
}

/** An age with no debt has no row. */
export const sumDebtByAge = (db: Db, now: Date): Promise<AgedDebt[]> => db
  .selectFrom('charges')
  .select(sql<DebtAge>`CASE ${sql.join(debtAgeSchema.options.map((age) => sql`WHEN ${isOfAge(age, now)} THEN ${age}`), sql` `)} END`.as('age'))
  .select(({ fn }) => [fn.sum<number>('owed').as('owed'), fn.count<number>('userId').distinct().as('drivers')])
  .where(IN_DEBT)
  .groupBy('age')
  .execute()

export const listRefunds = async (db: Db, query: RefundQuery, { region, timeZone }: Country): Promise<Page<RefundListRow>> => {
  // A credit note's reason names its driver, and is far sooner found than the note among all of that driver's charges.
  const driversNotes = db.selectFrom('receiptReasons').select('number').where(await namesDriver(db, 'userId', query.driver, region))
  const matching = db.selectFrom('refunds')
    .select('creditNote as key')
    .where(withinPeriod('createdAt', query, timeZone))
    .$if(Boolean(query.driver), (refunds) => refunds.where('creditNote', 'in', driversNotes))
  const rows = db.selectFrom('refunds')
    .innerJoin('charges', 'charges.id', 'refunds.chargeId')
    .innerJoin('rentals', 'rentals.id', 'charges.rentalId')
    .innerJoin('receipts', 'receipts.number', 'refunds.creditNote')
    .innerJoin('operators', 'operators.id', 'receipts.operatorId')
    .leftJoin('receiptReasons', 'receiptReasons.number', 'refunds.creditNote')
    .select(['refunds.id', 'creditNote', 'refunds.createdAt', 'refunds.amount', 'refunds.status', 'operators.name as operator', 'reason'])
    .select(['rentalId', 'rentals.number as rentalNumber', renterIn('charges.userId')])
  const page = await listPage(matching, query, { createdAt: ['createdAt', 'creditNote'], amount: ['amount', 'creditNote'] })
  const { items, next } = await fillPage(page, rows, 'creditNote')
  return {
    items: items.map((row) => ({ ...row, creditNote: receiptNumber(row.creditNote), createdAt: row.createdAt.toISOString() })),
    next,
  }
}
