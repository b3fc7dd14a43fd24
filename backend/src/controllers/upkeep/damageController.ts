import type { damageApi, helpApi, Operator } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as DamageService from '../../services/upkeep/DamageService'
import type { Controller } from '../controller'

export const listForDriver: Controller<typeof helpApi.knownDamage, Driver> = (ctx, { caller, params }) =>
  DamageService.listForDriver(ctx, caller.id, params.id)

export const list: Controller<typeof damageApi.list> = (ctx, { params }) => DamageService.listOfCar(ctx, params.id)

export const record: Controller<typeof damageApi.record, Operator> = (ctx, { caller, params, body }) =>
  DamageService.record(ctx, caller, params.id, body.note)

export const accept: Controller<typeof damageApi.accept, Operator> = (ctx, { caller, params, body }) =>
  DamageService.decide(ctx, caller, params.id, 'known', body.note)

export const dismiss: Controller<typeof damageApi.dismiss, Operator> = (ctx, { caller, params, body }) =>
  DamageService.decide(ctx, caller, params.id, 'dismissed', body.reason)

export const repair: Controller<typeof damageApi.repair, Operator> = (ctx, { caller, params, body }) =>
  DamageService.decide(ctx, caller, params.id, 'repaired', body.reason)
