import { DAY_MS } from '@hvilina/rules'
import { OFFICE_COOKIE, type officeSessionApi, type Operator } from '@hvilina/types'
import type { Response } from 'express'
import addressOf from '../../middlewares/addressOf'
import { cookieOptions, readCookie } from '../../middlewares/cookies'
import type { Context } from '../../services/context'
import * as InvitationService from '../../services/staff/InvitationService'
import * as OperatorSessionService from '../../services/staff/OperatorSessionService'
import * as OperatorSignInService from '../../services/staff/OperatorSignInService'
import type { Controller } from '../controller'

/** One for each operator, since shifts share desks. */
const markCookieOf = (ctx: Context, email: string): string => `hvilina_browser_${ctx.vault.fingerprint(email).slice(0, 8)}`

const letIn = (ctx: Context, res: Response, { operator, sessionToken, browserMark }: OperatorSignInService.Admission): Operator => {
  res.cookie(OFFICE_COOKIE, sessionToken, cookieOptions(ctx))
  res.cookie(markCookieOf(ctx, operator.email), browserMark, { ...cookieOptions(ctx), path: '/office/auth', maxAge: 365 * DAY_MS })
  return operator
}

export const signIn: Controller<typeof officeSessionApi.signIn> = async (ctx, { body, req, res }) => {
  const visitor = { address: addressOf(req), browserMark: await readCookie(req, markCookieOf(ctx, body.email)) }
  return letIn(ctx, res, await OperatorSignInService.signIn(ctx, body, visitor))
}

export const invitation: Controller<typeof officeSessionApi.invitation> = (ctx, { body }) => InvitationService.read(ctx, body.token)

export const join: Controller<typeof officeSessionApi.join> = async (ctx, { body, res }) =>
  letIn(ctx, res, await InvitationService.accept(ctx, body))

export const me: Controller<typeof officeSessionApi.me, Operator> = (_ctx, { caller }) => caller

export const signOut: Controller<typeof officeSessionApi.signOut> = async (ctx, { req, res }) => {
  await OperatorSessionService.close(ctx, await readCookie(req, OFFICE_COOKIE))
  res.clearCookie(OFFICE_COOKIE, cookieOptions(ctx))
}
