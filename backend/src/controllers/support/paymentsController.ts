import type { Operator, paymentsApi } from '@hvilina/types'
import * as paymentListModel from '../../models/support/paymentListModel'
import * as ExportService from '../../services/support/ExportService'
import type { Controller } from '../controller'

type Serves<Name extends keyof typeof paymentsApi> = Controller<typeof paymentsApi[Name], Operator>

export const charges: Serves<'charges'> = (ctx, { query }) => paymentListModel.listCharges(ctx.db, query, ctx.config.country)

export const refunds: Serves<'refunds'> = (ctx, { query }) => paymentListModel.listRefunds(ctx.db, query, ctx.config.country)

export const debts: Serves<'debts'> = (ctx, { query }) => paymentListModel.listDebts(ctx.db, query, ctx.config.country, ctx.clock.now())

export const debtByAge: Serves<'debtByAge'> = (ctx) => paymentListModel.sumDebtByAge(ctx.db, ctx.clock.now())

export const exportCsv: Serves<'export'> = (ctx, { caller, query }) => (res) =>
  ExportService.write(ctx, caller, query, res.attachment(`hvilina-payments-${query.from}-${query.to}.csv`))
