import type { baseMapApi, Operator } from '@hvilina/types'
import * as BaseMapService from '../../services/upkeep/BaseMapService'
import { type Controller, sendPacked } from '../controller'

export const read: Controller<typeof baseMapApi.read> = async (ctx) => sendPacked(await BaseMapService.read(ctx))

export const setSource: Controller<typeof baseMapApi.setSource, Operator> = (ctx, { caller, body: { reason, ...source } }) =>
  BaseMapService.setSource(ctx, caller, source, reason)

export const uploadLayer: Controller<typeof baseMapApi.uploadLayer, Operator> = (ctx, { caller, params, query, file }) =>
  BaseMapService.setLayer(ctx, caller, params.kind, file, query.reason)

export const removeLayer: Controller<typeof baseMapApi.removeLayer, Operator> = (ctx, { caller, params, body }) =>
  BaseMapService.removeLayer(ctx, caller, params.kind, body.reason)
