import type { officeCarApi, Operator } from '@hvilina/types'
import * as CarCareService from '../../services/upkeep/CarCareService'
import * as CustodyService from '../../services/upkeep/CustodyService'
import * as FleetService from '../../services/upkeep/FleetService'
import { type Controller, sendPacked } from '../controller'

export const list: Controller<typeof officeCarApi.list> = (ctx, { query }) => FleetService.list(ctx, query)

export const spots: Controller<typeof officeCarApi.spots> = async (ctx) => sendPacked(await FleetService.spots(ctx))

export const read: Controller<typeof officeCarApi.read> = (ctx, { params }) => FleetService.read(ctx, params.id)

export const add: Controller<typeof officeCarApi.add, Operator> = (ctx, { caller, body: { reason, ...papers } }) =>
  FleetService.save(ctx, caller, papers, reason)

export const edit: Controller<typeof officeCarApi.edit, Operator> = (ctx, { caller, params, body: { reason, ...papers } }) =>
  FleetService.save(ctx, caller, papers, reason, params.id)

export const hold: Controller<typeof officeCarApi.hold, Operator> = (ctx, { caller, params, body }) =>
  CarCareService.hold(ctx, caller, params.id, body)

export const command: Controller<typeof officeCarApi.command, Operator> = async (ctx, { caller, params, body, voice }) => {
  const verdict = await CarCareService.command(ctx, caller, params.id, body)
  return { ...verdict, message: verdict.reason && voice.say(`refusal.${verdict.reason}`) }
}

export const custody: Controller<typeof officeCarApi.custody> = (ctx, { params, query }) =>
  CustodyService.around(ctx, params.id, new Date(query.at))
