import type { bonusApi } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as BonusService from '../../services/billing/BonusService'
import * as PromoService from '../../services/billing/PromoService'
import type { Controller } from '../controller'

export const list: Controller<typeof bonusApi.list, Driver> = (ctx, { caller, query }) => BonusService.list(ctx, caller.id, query.cursor)

export const redeem: Controller<typeof bonusApi.redeem, Driver> = async (ctx, { caller, body }) =>
  ({ credited: await PromoService.redeem(ctx, caller.id, body.code), ...await BonusService.list(ctx, caller.id) })
