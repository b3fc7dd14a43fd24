import type { driverApi, Operator } from '@hvilina/types'
import * as BonusService from '../../services/billing/BonusService'
import * as BlockService from '../../services/people/BlockService'
import * as DriverFileService from '../../services/people/DriverFileService'
import * as GoodwillService from '../../services/people/GoodwillService'
import * as PhoneChangeService from '../../services/people/PhoneChangeService'
import type { Controller } from '../controller'

export const list: Controller<typeof driverApi.list> = (ctx, { query }) => DriverFileService.list(ctx, query)

export const file: Controller<typeof driverApi.file> = (ctx, { params }) => DriverFileService.find(ctx, params.id)

export const bonuses: Controller<typeof driverApi.bonuses> = (ctx, { params, query }) => BonusService.list(ctx, params.id, query.cursor)

export const credit: Controller<typeof driverApi.credit, Operator> = (ctx, { caller, params, body }) =>
  GoodwillService.credit(ctx, caller, params.id, body)

export const writeOff: Controller<typeof driverApi.writeOff, Operator> = (ctx, { caller, params, body }) =>
  GoodwillService.writeOff(ctx, caller, params.id, body.reason)

export const block: Controller<typeof driverApi.block, Operator> = (ctx, { caller, params, body }) =>
  BlockService.block(ctx, caller, params.id, body.reason)

export const unblock: Controller<typeof driverApi.unblock, Operator> = (ctx, { caller, params, body }) =>
  BlockService.unblock(ctx, caller, params.id, body.reason)

export const changePhone: Controller<typeof driverApi.changePhone, Operator> = (ctx, { caller, params, body }) =>
  PhoneChangeService.change(ctx, caller, params.id, body)
