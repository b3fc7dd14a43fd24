import type { applicantApi, Operator } from '@hvilina/types'
import * as driverModel from '../../models/accounts/driverModel'
import * as ReviewService from '../../services/people/ReviewService'
import type { Controller } from '../controller'

export const list: Controller<typeof applicantApi.list> = (ctx, { query }) => ReviewService.listQueue(ctx, query)

export const count: Controller<typeof applicantApi.count> = (ctx) => driverModel.countApplicants(ctx.db)

export const approve: Controller<typeof applicantApi.approve, Operator> = (ctx, { caller, params, body }) =>
  ReviewService.approve(ctx, caller, params.id, body)

export const reject: Controller<typeof applicantApi.reject, Operator> = (ctx, { caller, params, body }) =>
  ReviewService.reject(ctx, caller, params.id, body)
