import { HOUR_MS, MINUTE_MS } from '@hvilina/rules'
import type { Operator } from '@hvilina/types'
import * as operatorSessionModel from '../../models/staff/operatorSessionModel'
import { hashToken, newToken } from '../../utils/vault'
import type { Context } from '../context'

// These are time-outs, so they run on real time.
const IDLE_MS = HOUR_MS
const LONGEST_MS = 12 * HOUR_MS

/** Resolves to the session's token, of which only a hash is kept. */
export const open = async (ctx: Context, operatorId: string): Promise<string> => {
  const token = newToken()
  await operatorSessionModel.insert(ctx.db, { tokenHash: hashToken(token), operatorId, createdAt: new Date(), activeAt: new Date() })
  return token
}

/** The operator of a session that is still alive. A request that someone attends keeps it so. */
export const resume = async (ctx: Context, token: string, attended: boolean): Promise<Operator | null> => {
  const session = await operatorSessionModel.find(ctx.db, hashToken(token))
  if (!session) {
    return null
  }
  const { createdAt, activeAt, ...operator } = session
  const idleMs = Date.now() - activeAt.getTime()
  if (idleMs > IDLE_MS || Date.now() - createdAt.getTime() > LONGEST_MS) {
    return null
  }
  if (attended && idleMs > MINUTE_MS) {
    await operatorSessionModel.touch(ctx.db, hashToken(token), new Date())
  }
  return operator
}

export const close = (ctx: Context, token: string): Promise<unknown> => operatorSessionModel.remove(ctx.db, { tokenHash: hashToken(token) })

export const sweep = (ctx: Context): Promise<unknown> => operatorSessionModel.removeIdleSince(ctx.db, new Date(Date.now() - IDLE_MS))
