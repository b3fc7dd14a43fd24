import { polygonsOf } from '@hvilina/rules'
import type { Language, Operator, Zone, ZoneDraft, ZoneFile, ZoneImport } from '@hvilina/types'
import * as catalogueModel from '../../models/fleet/catalogueModel'
import * as zoneModel from '../../models/upkeep/zoneModel'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import handOff from '../chores/handOff'
import type { Context } from '../context'
import publish from '../staff/publish'
import { checkPlace } from './geo/checkPlace'
import { checkCornerCount } from './geo/soundZone'
import { writeZoneFile } from './geo/zoneFile'

/** No change may leave running trips with nowhere to end. */
const changeZones: typeof publish = (ctx, operator, change) => publish(ctx, operator, async (tx) => {
  await zoneModel.lockAll(tx.db)
  const tripsCouldEnd = await zoneModel.hasKind(tx.db, 'start_finish')
  const deed = await change(tx)
  if (tripsCouldEnd && !await zoneModel.hasKind(tx.db, 'start_finish')) {
    throw new AppError('last_finish_zone')
  }
  return deed
})

/** Adds a zone, or with an `id` changes one. */
export const save = async (ctx: Context, operator: Operator, draft: ZoneDraft, reason: string, id?: string): Promise<Zone> => {
  checkCornerCount([draft])
  checkPlace(polygonsOf(draft.polygon).flat(2), ctx.config.country.centre)
  const zone = { ...await handOff(ctx, 'soundZone', draft), id: id ?? newId() }
  await changeZones(ctx, operator, async ({ db }) => {
    await (id ? zoneModel.update(db, zone).then(orNotFound) : zoneModel.insert(db, [zone]))
    return { action: id ? 'zone.edit' : 'zone.add', reason, details: { name: zone.name } }
  })
  return zone
}

export const remove = (ctx: Context, operator: Operator, id: string, reason: string): Promise<void> =>
  changeZones(ctx, operator, async ({ db }) => {
    const { name } = orNotFound(await zoneModel.remove(db, id))
    return { action: 'zone.delete', reason, details: { name } }
  })

export const preview = (ctx: Context, file: Buffer, language: Language): Promise<ZoneFile> =>
  handOff(ctx, 'readZoneFile', file, language, ctx.config.country)

/** Stores the zones that `preview` found: beside the others, or in place of all zones of their kinds. */
export const importAll = (ctx: Context, operator: Operator, file: ZoneFile, { kind, mode, reason }: ZoneImport): Promise<void> =>
  changeZones(ctx, operator, async ({ db }) => {
    const zones = file.zones.map((zone) => ({ ...zone, kind: zone.kind ?? kind, id: newId() }))
    if (mode === 'replace') {
      await zoneModel.removeKinds(db, zones.map((zone) => zone.kind))
    }
    await zoneModel.insert(db, zones)
    return { action: 'zone.import', reason, details: { count: zones.length } }
  })

export const exportAll = async (ctx: Context): Promise<string> => writeZoneFile(await catalogueModel.listZones(ctx.db))
