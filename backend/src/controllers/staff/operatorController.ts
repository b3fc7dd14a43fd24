import type { auditApi, Operator, operatorApi } from '@hvilina/types'
import * as AuditService from '../../services/staff/AuditService'
import * as OperatorService from '../../services/staff/OperatorService'
import type { Controller } from '../controller'

export const list: Controller<typeof operatorApi.list> = OperatorService.list

export const invite: Controller<typeof operatorApi.invite, Operator> = (ctx, { caller, body }) => OperatorService.invite(ctx, caller, body)

export const setRole: Controller<typeof operatorApi.setRole, Operator> = (ctx, { caller, params, body }) =>
  OperatorService.setRole(ctx, caller, params.id, body)

export const setDisabled: Controller<typeof operatorApi.setDisabled, Operator> = (ctx, { caller, params, body }) =>
  OperatorService.setDisabled(ctx, caller, params.id, body)

export const reset: Controller<typeof operatorApi.reset, Operator> = (ctx, { caller, params, body }) =>
  OperatorService.reset(ctx, caller, params.id, body.reason)

export const auditLog: Controller<typeof auditApi.list> = (ctx, { query }) => AuditService.list(ctx, query)
