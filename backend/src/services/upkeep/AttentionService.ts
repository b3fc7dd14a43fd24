import { DAY_MS, HOUR_MS } from '@hvilina/rules'
import type { Attention, Operator } from '@hvilina/types'
import * as attentionModel from '../../models/upkeep/attentionModel'
import AppError from '../../utils/AppError'
import { type Context, inTransaction } from '../context'
import * as AuditService from '../staff/AuditService'

const MOST_ITEMS = 100
const LONG_TRIP_MS = DAY_MS
const UNKNOWN_CHARGE_MS = HOUR_MS

export const list = async (ctx: Context, carId?: string): Promise<Attention> => {
  const now = ctx.clock.now()
  const rows = await attentionModel.list(ctx.db, {
    carId,
    tripsStartedBy: new Date(now.getTime() - LONG_TRIP_MS),
    chargesAskedBy: new Date(now.getTime() - UNKNOWN_CHARGE_MS),
    limit: MOST_ITEMS,
  })
  return {
    items: rows.map(({ total, since, ...item }) => ({ ...item, since: since?.toISOString() ?? null })),
    total: rows[0]?.total ?? 0,
    serverTime: now.toISOString(),
  }
}

export const closeAlert = (ctx: Context, operator: Operator, id: string, reason: string): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const alert = await attentionModel.closeAlert(tx.db, id, tx.clock.now())
    if (!alert) {
      throw new AppError('alert_closed')
    }
    await AuditService.record(tx, operator, { action: 'alert.close', subject: { kind: 'car', id: alert.carId }, reason })
  })
