import type { Request } from 'express'
import type { Driver } from '../models/accounts/sessionModel'
import * as SessionService from '../services/accounts/SessionService'
import type { Context } from '../services/context'
import AppError from '../utils/AppError'

/** Says who is calling, or refuses. No route is without one. */
export interface Guard<Caller> {
  /** Who gets through, in the words of the API's documentation. */
  admits: string
  /** The OpenAPI security scheme. */
  scheme: 'driverToken' | 'officeSession' | null
  identify: (ctx: Context, req: Request) => Caller | Promise<Caller>
}

export const anyone: Guard<null> = { admits: 'anyone', scheme: null, identify: () => null }

/** For what a driver who is blocked mid-trip must still be able to do: see the rental, lock, unlock, end and pay. */
export const evenIfBlocked: Guard<Driver> = {
  admits: 'a signed-in user, even a blocked one',
  scheme: 'driverToken',
  identify: async (ctx, req) => {
    const token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1]
    const driver = token && await SessionService.findDriver(ctx, token)
    if (!driver) {
      throw new AppError('not_signed_in')
    }
    return driver
  },
}

export const signedIn: Guard<Driver> = {
  admits: 'a signed-in user',
  scheme: 'driverToken',
  identify: async (ctx, req) => {
    const driver = await evenIfBlocked.identify(ctx, req)
    if (driver.status === 'blocked') {
      throw new AppError('user_blocked')
    }
    return driver
  },
}
