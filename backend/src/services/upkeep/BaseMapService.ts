import { MINUTE_MS } from '@hvilina/rules'
import type { MapLayerKind, MapSource, Operator } from '@hvilina/types'
import type { Db } from '../../models/database'
import * as baseMapModel from '../../models/upkeep/baseMapModel'
import { orNotFound } from '../../utils/AppError'
import { type PackedJson, packJsonText } from '../../utils/packedJson'
import handOff from '../chores/handOff'
import type { Context } from '../context'
import publish from '../staff/publish'

const changeMap = (ctx: Context, operator: Operator, reason: string, change: (db: Db) => Promise<unknown>): Promise<void> =>
  publish(ctx, operator, async ({ db }) => {
    await change(db)
    return { action: 'map.edit', reason }
  })

export const read = (ctx: Context): Promise<PackedJson> =>
  ctx.memo.get('base map', MINUTE_MS, async () => packJsonText(await baseMapModel.readAsJson(ctx.db)))

export const setSource = (ctx: Context, operator: Operator, source: MapSource, reason: string): Promise<void> =>
  changeMap(ctx, operator, reason, (db) => baseMapModel.saveSource(db, source))

export const setLayer = async (ctx: Context, operator: Operator, kind: MapLayerKind, file: Buffer, reason: string): Promise<void> => {
  const layer = await handOff(ctx, 'readMapLayer', file, kind, ctx.config.country.centre)
  await changeMap(ctx, operator, reason, (db) => baseMapModel.saveLayer(db, layer))
}

export const removeLayer = (ctx: Context, operator: Operator, kind: MapLayerKind, reason: string): Promise<void> =>
  changeMap(ctx, operator, reason, (db) => baseMapModel.removeLayer(db, kind).then(orNotFound))
