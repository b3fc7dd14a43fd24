import type { accountApi, sessionApi } from '@hvilina/types'
import addressOf from '../../middlewares/addressOf'
import type { Driver } from '../../models/accounts/sessionModel'
import * as SessionService from '../../services/accounts/SessionService'
import * as SignInService from '../../services/accounts/SignInService'
import type { Controller } from '../controller'

export const requestCode: Controller<typeof accountApi.requestCode> = (ctx, { voice, body, req }) =>
  SignInService.requestCode(ctx, voice, body.phone, addressOf(req))

export const verifyCode: Controller<typeof accountApi.verifyCode> = (ctx, { voice, body }) => SignInService.verifyCode(ctx, voice, body)

export const signOut: Controller<typeof accountApi.signOut, Driver> = (ctx, { caller }) => SessionService.end(ctx, caller)

export const list: Controller<typeof sessionApi.list, Driver> = (ctx, { caller }) => SessionService.list(ctx, caller)

export const endOthers: Controller<typeof sessionApi.endOthers, Driver> = (ctx, { caller }) => SessionService.endOthers(ctx, caller)
