import type { passApi } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as PassService from '../../services/billing/PassService'
import type { Controller } from '../controller'

export const list: Controller<typeof passApi.list, Driver> = (ctx, { caller }) => PassService.list(ctx, caller.id)

export const redeem: Controller<typeof passApi.redeem, Driver> = (ctx, { caller, body }) => PassService.redeem(ctx, caller.id, body)
