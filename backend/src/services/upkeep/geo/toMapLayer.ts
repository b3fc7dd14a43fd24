import type { MapLayer, MapLayerKind, Point } from '@hvilina/types'
import type { LayerAsText } from '../../../models/upkeep/baseMapModel'
import { propertyOf, toGeoDocument } from './geoJson'

/** What the map draws by. All other properties are dropped. */
const DRAWN_BY: Record<MapLayerKind, string[]> = { roads: ['class', 'highway'], water: ['kind'], green: [], metro: ['name'] }

/** Checks parsed GeoJSON, and pares it down to what the map needs. */
const toMapLayer = (kind: MapLayerKind, json: unknown, capital: Point): LayerAsText => {
  const { features, attribution } = toGeoDocument(json, capital)
  return {
    kind,
    attribution,
    data: JSON.stringify({
      type: 'FeatureCollection',
      features: features.map((feature) => ({
        type: 'Feature',
        properties: Object.fromEntries(DRAWN_BY[kind].map((key) => [key, propertyOf(feature, key)]).filter(([, value]) => value)),
        geometry: feature.shape,
      })),
    } satisfies MapLayer['data']),
  }
}

export default toMapLayer
