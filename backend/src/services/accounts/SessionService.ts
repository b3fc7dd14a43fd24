import * as sessionModel from '../../models/accounts/sessionModel'
import newId from '../../utils/newId'
import { hashToken, newToken } from '../../utils/vault'
import type { Context } from '../context'

/** Resolves to the session's token, of which only a hash is kept. */
export const open = async (ctx: Context, userId: string): Promise<string> => {
  const token = newToken()
  await sessionModel.insert(ctx.db, { id: newId(), userId, tokenHash: hashToken(token), createdAt: ctx.clock.now() })
  return token
}

export const findDriver = (ctx: Context, token: string): Promise<sessionModel.Driver | undefined> =>
  sessionModel.findDriver(ctx.db, hashToken(token))
