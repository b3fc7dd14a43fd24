import * as baseMapModel from '@hvilina/backend/models/upkeep/baseMapModel'
import type { Context } from '@hvilina/backend/services/context'
import toMapLayer from '@hvilina/backend/services/upkeep/geo/toMapLayer'
import { MAP_LAYER_KINDS } from '@hvilina/types'
import type { City } from '../city/city'
import { madeUpCars } from './cars'
import { PLACES, TARIFFS, zonesOf } from './catalogue'

/** Gives an empty database its zones, tariffs, places, cars and map, and says whether it was empty. */
const seedCity = (ctx: Context, city: City): Promise<boolean> => ctx.db.transaction().execute(async (db) => {
  if (await db.selectFrom('tariffs').select('id').limit(1).executeTakeFirst()) {
    return false
  }
  await db.insertInto('zones').values(zonesOf(city)).execute()
  await db.insertInto('tariffs').values(TARIFFS).execute()
  await db.insertInto('places').values(PLACES).execute()
  await db.insertInto('cars').values(madeUpCars(ctx, city)).execute()
  for (const kind of MAP_LAYER_KINDS.filter((name) => city[name].features.length > 0)) {
    await baseMapModel.saveLayer(db, toMapLayer(kind, city[kind], ctx.config.country.centre))
  }
  return true
})

export default seedCity
