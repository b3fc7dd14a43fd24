import { OFFICE_COOKIE, type officeSessionApi, type Operator } from '@hvilina/types'
import { cookieOptions, readCookie } from '../../middlewares/cookies'
import * as OperatorSessionService from '../../services/staff/OperatorSessionService'
import type { Controller } from '../controller'

export const me: Controller<typeof officeSessionApi.me, Operator> = (_ctx, { caller }) => caller

export const signOut: Controller<typeof officeSessionApi.signOut> = async (ctx, { req, res }) => {
  await OperatorSessionService.close(ctx, await readCookie(req, OFFICE_COOKIE))
  res.clearCookie(OFFICE_COOKIE, cookieOptions(ctx))
}
