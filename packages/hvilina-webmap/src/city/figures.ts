import type { MapLayerKind } from '@hvilina/types'
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson'
import L from 'leaflet'
import { type Pen, PENS, ROAD_PENS } from './pens'

export interface CityLayer {
  kind: MapLayerKind
  /** Roads are told apart by the property `class` or `highway`. A station may have a `name`. */
  data: FeatureCollection
}

interface Part {
  form: 'point' | 'line' | 'area'
  paths: Position[][]
}

/** One thing to paint, projected once: coordinates are pixels at zoom 0. */
export interface Figure {
  form: Part['form']
  paths: L.Point[][]
  bounds: L.Bounds
  name: string
}

export type FiguresByPen = Map<Pen, Figure[]>

const partsOf = (geometry: Geometry): Part[] => {
  switch (geometry.type) {
    case 'Point': return [{ form: 'point', paths: [[geometry.coordinates]] }]
    case 'MultiPoint': return geometry.coordinates.map((position) => ({ form: 'point', paths: [[position]] }))
    case 'LineString': return [{ form: 'line', paths: [geometry.coordinates] }]
    case 'MultiLineString': return geometry.coordinates.map((line) => ({ form: 'line', paths: [line] }))
    case 'Polygon': return [{ form: 'area', paths: geometry.coordinates }]
    case 'MultiPolygon': return geometry.coordinates.map((paths) => ({ form: 'area', paths }))
    case 'GeometryCollection': return geometry.geometries.flatMap(partsOf)
  }
}

const penOf = (kind: MapLayerKind, { properties }: Feature): Pen => {
  switch (kind) {
    case 'green': return PENS.green
    case 'water': return properties?.kind === 'canal' ? PENS.stream : PENS.water
    case 'roads': return ROAD_PENS[properties?.class ?? properties?.highway] ?? PENS.lane
    case 'metro': return PENS.station
  }
}

const project = ([lng = 0, lat = 0]: Position): L.Point => L.CRS.EPSG3857.latLngToPoint({ lat, lng }, 0)

export const figuresOf = (layers: CityLayer[]): FiguresByPen => {
  const figures: FiguresByPen = new Map(Object.values(PENS).map((pen) => [pen, []]))
  for (const { kind, data } of layers) {
    for (const feature of data.features) {
      for (const { form, paths: positions } of partsOf(feature.geometry)) {
        const paths = positions.map((path) => path.map(project))
        figures.get(penOf(kind, feature))?.push({ form, paths, bounds: L.bounds(paths.flat()), name: feature.properties?.name ?? '' })
      }
    }
  }
  return figures
}
