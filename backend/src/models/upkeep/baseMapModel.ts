import type { MapLayer, MapLayerKind, MapSource, StoredBaseMap } from '@hvilina/types'
import type { Db } from '../database'

export const read = async (db: Db): Promise<StoredBaseMap> => ({
  ...await db.selectFrom('mapSource').select(['tileUrl', 'attribution']).executeTakeFirstOrThrow(),
  layers: await db.selectFrom('mapLayers').selectAll().orderBy('kind').execute(),
})

export const saveSource = (db: Db, source: MapSource): Promise<unknown> => db.updateTable('mapSource').set(source).execute()

export const saveLayer = (db: Db, layer: MapLayer): Promise<unknown> => db.insertInto('mapLayers')
  .values(layer)
  .onConflict((conflict) => conflict.column('kind').doUpdateSet(({ ref }) => ({
    attribution: ref('excluded.attribution'),
    data: ref('excluded.data'),
  })))
  .execute()

export const removeLayer = (db: Db, kind: MapLayerKind): Promise<unknown> =>
  db.deleteFrom('mapLayers').where('kind', '=', kind).returning('kind').executeTakeFirst()
