import type { officeZoneApi, Operator } from '@hvilina/types'
import * as ZoneService from '../../services/upkeep/ZoneService'
import type { Controller } from '../controller'

export const add: Controller<typeof officeZoneApi.add, Operator> = (ctx, { caller, body: { reason, ...draft } }) =>
  ZoneService.save(ctx, caller, draft, reason)

export const edit: Controller<typeof officeZoneApi.edit, Operator> = (ctx, { caller, params, body: { reason, ...draft } }) =>
  ZoneService.save(ctx, caller, draft, reason, params.id)

export const remove: Controller<typeof officeZoneApi.remove, Operator> = (ctx, { caller, params, body }) =>
  ZoneService.remove(ctx, caller, params.id, body.reason)

export const preview: Controller<typeof officeZoneApi.preview> = (ctx, { file, voice }) => ZoneService.preview(ctx, file, voice.language)

export const importAll: Controller<typeof officeZoneApi.import, Operator> = async (ctx, { caller, file, query, voice }) => {
  const found = await ZoneService.preview(ctx, file, voice.language)
  await ZoneService.importAll(ctx, caller, found, query)
  return found
}

export const exportAll: Controller<typeof officeZoneApi.export> = async (ctx) => {
  const file = await ZoneService.exportAll(ctx)
  return (res) => res.attachment('hvilina-zones.geojson').send(file)
}
