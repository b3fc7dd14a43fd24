import type { Goodwill, Operator } from '@hvilina/types'
import * as BonusService from '../billing/BonusService'
import * as DebtService from '../billing/DebtService'
import { type Context, inTransaction } from '../context'
import * as AuditService from '../staff/AuditService'

export const credit = (ctx: Context, operator: Operator, id: string, { amount, requestId, reason }: Goodwill): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    if (await BonusService.giveGoodwill(tx, { userId: id, amount, requestId })) {
      await AuditService.record(tx, operator, { action: 'driver.credit', subject: { kind: 'driver', id }, reason, details: { amount } })
    }
  })

export const writeOff = (ctx: Context, operator: Operator, id: string, reason: string): Promise<void> => inTransaction(ctx, async (tx) => {
  const amount = await DebtService.writeOff(tx, id)
  await AuditService.record(tx, operator, { action: 'driver.write_off', subject: { kind: 'driver', id }, reason, details: { amount } })
})
