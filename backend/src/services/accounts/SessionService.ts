import type { Session } from '@hvilina/types'
import { addDays } from 'date-fns/addDays'
import * as sessionModel from '../../models/accounts/sessionModel'
import newId from '../../utils/newId'
import { hashToken, newToken } from '../../utils/vault'
import type { Context } from '../context'

/** A session ends once it has gone unused for this long. */
const IDLE_DAYS = 180

/** Resolves to the session's token, of which only a hash is kept. */
export const open = async (ctx: Context, userId: string, deviceName: string | null = null): Promise<string> => {
  const token = newToken()
  const createdAt = ctx.clock.now()
  const expiresAt = addDays(createdAt, IDLE_DAYS)
  await sessionModel.insert(ctx.db, { id: newId(), userId, tokenHash: hashToken(token), deviceName, createdAt, expiresAt })
  return token
}

/** Use prolongs a session, at the cost of one write a day. */
export const findDriver = async (ctx: Context, token: string): Promise<sessionModel.Driver | undefined> => {
  const now = ctx.clock.now()
  const driver = await sessionModel.findDriver(ctx.db, hashToken(token), now)
  if (driver && driver.expiresAt < addDays(now, IDLE_DAYS - 1)) {
    await sessionModel.prolong(ctx.db, driver.sessionId, addDays(now, IDLE_DAYS))
  }
  return driver
}

export const list = async (ctx: Context, driver: sessionModel.Driver): Promise<Session[]> =>
  (await sessionModel.listLive(ctx.db, driver.id, ctx.clock.now()))
    .map(({ id, deviceName, createdAt }) => ({ id, deviceName, current: id === driver.sessionId, createdAt: createdAt.toISOString() }))

export const end = async (ctx: Context, driver: sessionModel.Driver): Promise<void> => {
  await sessionModel.remove(ctx.db, driver.sessionId)
}

export const endOthers = async (ctx: Context, driver: sessionModel.Driver): Promise<void> => {
  await sessionModel.removeOthers(ctx.db, driver)
}
