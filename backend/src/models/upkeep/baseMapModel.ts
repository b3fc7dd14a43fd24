import type { MapLayer, MapLayerKind, MapSource } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'

// A layer is megabytes of GeoJSON, which pass through the server as text.

export type LayerAsText = Omit<MapLayer, 'data'> & { data: string }

const STORED_BASE_MAP = sql<string>`json_build_object(
  'tileUrl', tile_url,
  'attribution', attribution,
  'layers', ARRAY(SELECT map_layers FROM map_layers ORDER BY kind)
)::text`

export const readAsJson = async (db: Db): Promise<string> =>
  (await db.selectFrom('mapSource').select(STORED_BASE_MAP.as('json')).executeTakeFirstOrThrow()).json

export const saveSource = (db: Db, source: MapSource): Promise<unknown> => db.updateTable('mapSource').set(source).execute()

export const saveLayer = (db: Db, layer: LayerAsText): Promise<unknown> => db.insertInto('mapLayers')
  .values({ ...layer, data: sql`${layer.data}` })
  .onConflict((conflict) => conflict.column('kind').doUpdateSet(({ ref }) => ({
    attribution: ref('excluded.attribution'),
    data: ref('excluded.data'),
  })))
  .execute()

export const removeLayer = (db: Db, kind: MapLayerKind): Promise<unknown> =>
  db.deleteFrom('mapLayers').where('kind', '=', kind).returning('kind').executeTakeFirst()
