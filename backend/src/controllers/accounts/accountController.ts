import type { accountApi } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as AccountService from '../../services/accounts/AccountService'
import * as ApplicationService from '../../services/people/ApplicationService'
import * as DeletionService from '../../services/people/DeletionService'
import type { Controller } from '../controller'

export const me: Controller<typeof accountApi.me, Driver> = (ctx, { caller }) => AccountService.find(ctx, caller.id)

export const setPreferences: Controller<typeof accountApi.setPreferences, Driver> = (ctx, { caller, body }) =>
  AccountService.setPreferences(ctx, caller.id, body)

export const apply: Controller<typeof accountApi.apply, Driver> = (ctx, { caller, body }) => ApplicationService.submit(ctx, caller.id, body)

export const remove: Controller<typeof accountApi.remove, Driver> = (ctx, { caller }) => DeletionService.deleteAccount(ctx, caller.id)
