import type { correctionApi, Operator } from '@hvilina/types'
import * as AdjustmentService from '../../services/support/AdjustmentService'
import type { Controller } from '../controller'

export const preview: Controller<typeof correctionApi.preview> = (ctx, { params, body }) => AdjustmentService.preview(ctx, params.id, body)

export const correct: Controller<typeof correctionApi.correct, Operator> = (ctx, { caller, params, body }) =>
  AdjustmentService.correct(ctx, caller, params.id, body)
