import type { accountApi } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as AccountService from '../../services/accounts/AccountService'
import type { Controller } from '../controller'

export const me: Controller<typeof accountApi.me, Driver> = (ctx, { caller }) => AccountService.find(ctx, caller.id)

export const setPreferences: Controller<typeof accountApi.setPreferences, Driver> = (ctx, { caller, body }) =>
  AccountService.setPreferences(ctx, caller.id, body)
