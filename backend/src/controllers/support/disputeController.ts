import type { disputeApi, officeDisputeApi, Operator } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as disputeModel from '../../models/support/disputeModel'
import * as DisputeService from '../../services/support/DisputeService'
import type { Controller } from '../controller'

export const listOwn: Controller<typeof disputeApi.list, Driver> = (ctx, { caller, params }) =>
  DisputeService.listOwn(ctx, caller.id, params.id)

export const open: Controller<typeof disputeApi.open, Driver> = (ctx, { caller, params, body }) =>
  DisputeService.open(ctx, caller.id, params.id, body)

export const list: Controller<typeof officeDisputeApi.list> = (ctx, { query }) => disputeModel.list(ctx.db, query, ctx.config.country)

export const count: Controller<typeof officeDisputeApi.count> = (ctx) => disputeModel.countOpen(ctx.db)

export const resolve: Controller<typeof officeDisputeApi.resolve, Operator> = (ctx, { caller, params, body }) =>
  DisputeService.resolve(ctx, caller, params.id, body)
