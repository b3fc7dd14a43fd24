import type { Area, Point } from '@hvilina/types'
import type { FeatureCollection, LineString, MultiLineString, MultiPoint, Position } from 'geojson'

/** One GeoJSON file of a city's folder for each field. */
export interface City {
  /** Where trips start and finish. */
  boundary: FeatureCollection<Area>
  /** Where cars may travel. */
  border: FeatureCollection<Area>
  /** Lines that share a position meet there. Properties: `class`, and `oneway` for a line that runs only in its own order. */
  roads: FeatureCollection<LineString | MultiLineString> & { attribution?: string }
  parking: FeatureCollection<MultiPoint>
  water: FeatureCollection
  green: FeatureCollection
  metro: FeatureCollection
}

export const toPoint = ([lng = 0, lat = 0]: Position): Point => ({ lat, lng })
