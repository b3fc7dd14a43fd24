import type { Operator } from '@hvilina/types'
import { type Context, inTransaction, type Tx } from '../context'
import * as AuditService from './AuditService'

/** Changes tariffs, places, zones or the base map on record, and serves them anew. */
const publish = async (ctx: Context, operator: Operator, change: (tx: Tx) => Promise<AuditService.Deed>): Promise<void> => {
  await inTransaction(ctx, async (tx) => AuditService.record(tx, operator, await change(tx)))
  ctx.memo.clear()
}

export default publish
