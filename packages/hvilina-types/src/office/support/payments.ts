import { z } from 'zod'
import { countSchema, idSchema, instantSchema, kopecksSchema, languageSchema, pageSchema } from '../../common'
import { chargeKindSchema, chargeStatusSchema } from '../../driver/billing'
import type { Api } from '../../endpoint'
import { listQuerySchema } from '../lists'
import { periodSchema } from '../staff'
import { ofRentalSchema, renterFilterSchema } from './parties'

const chargeListRowSchema = ofRentalSchema.extend({
  id: idSchema,
  kind: chargeKindSchema,
  receiptNumber: z.string(),
  createdAt: instantSchema,
  billed: kopecksSchema,
  credited: kopecksSchema,
  /** What bonuses and cards have paid, less what went back to them. */
  byBonus: kopecksSchema,
  byCard: kopecksSchema,
  owed: kopecksSchema,
  writtenOff: kopecksSchema,
  status: chargeStatusSchema,
  /** When a debt is next tried by itself. */
  retryAt: instantSchema.nullable(),
})
export type ChargeListRow = z.infer<typeof chargeListRowSchema>

const refundListRowSchema = ofRentalSchema.extend({
  id: idSchema,
  creditNote: z.string(),
  createdAt: instantSchema,
  amount: kopecksSchema,
  status: z.enum(['pending', 'refunded']),
  operator: z.string(),
  reason: z.string().nullable(),
})
export type RefundListRow = z.infer<typeof refundListRowSchema>

export const debtAgeSchema = z.enum(['week', 'month', 'quarter', 'older'])
export type DebtAge = z.infer<typeof debtAgeSchema>

/** The most whole days since it was billed that a debt of each age has. */
export const DEBT_AGE_DAYS = { week: 7, month: 30, quarter: 90 } as const

const agedDebtSchema = z.object({ age: debtAgeSchema, owed: countSchema, drivers: countSchema })
export type AgedDebt = z.infer<typeof agedDebtSchema>

const filters = { ...periodSchema.shape, ...renterFilterSchema.shape }

const chargeQuerySchema = listQuerySchema(['createdAt', 'billed'])
  .extend({ ...filters, status: chargeStatusSchema.optional(), kind: chargeKindSchema.optional() })
export type ChargeQuery = z.infer<typeof chargeQuerySchema>

const refundQuerySchema = listQuerySchema(['createdAt', 'amount']).extend(filters)
export type RefundQuery = z.infer<typeof refundQuerySchema>

const debtQuerySchema = listQuerySchema(['createdAt', 'owed'], 'asc').extend({ ...renterFilterSchema.shape, age: debtAgeSchema.optional() })
export type DebtQuery = z.infer<typeof debtQuerySchema>

/** A download is asked for by the browser itself, whose `Accept-Language` may not be the operator's choice. */
const exportQuerySchema = periodSchema.required().extend({ language: languageSchema.default('en') })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before `from`' })
export type ExportQuery = z.infer<typeof exportQuerySchema>

export const paymentsApi = {
  charges: {
    method: 'get',
    path: '/office/payments/charges',
    summary: 'The charges for trips and fines',
    query: chargeQuerySchema,
    reply: pageSchema(chargeListRowSchema),
  },
  refunds: {
    method: 'get',
    path: '/office/payments/refunds',
    summary: 'What went back to cards',
    query: refundQuerySchema,
    reply: pageSchema(refundListRowSchema),
  },
  debts: {
    method: 'get',
    path: '/office/payments/debts',
    summary: 'The charges that cards declined',
    query: debtQuerySchema,
    reply: pageSchema(chargeListRowSchema),
  },
  debtByAge: { method: 'get', path: '/office/payments/debt-by-age', summary: 'Open debt, by its age', reply: z.array(agedDebtSchema) },
  export: {
    method: 'get',
    path: '/office/payments/export',
    summary: 'Every movement of money in a period, for a spreadsheet',
    query: exportQuerySchema,
    download: 'text/csv',
  },
} as const satisfies Api
