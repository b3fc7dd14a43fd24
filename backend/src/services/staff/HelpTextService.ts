import type { Help, Operator } from '@hvilina/types'
import * as pricingModel from '../../models/staff/pricingModel'
import { type Context, inTransaction } from '../context'
import * as AuditService from './AuditService'

export const read = async ({ db }: Context): Promise<Help> =>
  ({ insurance: (await pricingModel.findHelpText(db, 'insurance'))?.texts ?? { en: '', ru: '', be: '' } })

export const setInsurance = (ctx: Context, operator: Operator, texts: Help['insurance'], reason: string): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await pricingModel.saveHelpText(tx.db, { topic: 'insurance', texts })
    await AuditService.record(tx, operator, { action: 'insurance.edit', reason })
  })
