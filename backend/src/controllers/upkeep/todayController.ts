import type { Operator, todayApi } from '@hvilina/types'
import * as AttentionService from '../../services/upkeep/AttentionService'
import * as TodayService from '../../services/upkeep/TodayService'
import type { Controller } from '../controller'

export const figures: Controller<typeof todayApi.figures> = (ctx) => TodayService.figures(ctx)

export const attention: Controller<typeof todayApi.attention> = (ctx, { query }) => AttentionService.list(ctx, query.carId)

export const attentionCount: Controller<typeof todayApi.attentionCount> = async (ctx) =>
  ({ count: (await AttentionService.list(ctx)).total })

export const closeAlert: Controller<typeof todayApi.closeAlert, Operator> = (ctx, { caller, params, body }) =>
  AttentionService.closeAlert(ctx, caller, params.id, body.reason)
