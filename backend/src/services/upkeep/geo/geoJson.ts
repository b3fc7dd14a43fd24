import { type Point, type Position, type Shape, textSchema, ZONE_LIMITS } from '@hvilina/types'
import { z } from 'zod'
import AppError from '../../../utils/AppError'
import decodeFile from '../decodeFile'
import { checkPlace } from './checkPlace'

export interface GeoFeature {
  properties: Record<string, unknown>
  shape: Shape
}

interface GeoDocument {
  features: GeoFeature[]
  attribution: string | null
}

/** Six decimals of a degree are about 10 cm. */
const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6

/** A height, which many editors add, is dropped. */
const position = z.tuple([z.number(), z.number()], z.unknown()).transform(([lng, lat]): Position => [rounded(lng), rounded(lat)])
const line = z.array(position)
const lines = z.array(line)

const geometryOf = <Coordinates>(type: string, schema: z.ZodType<Coordinates>, toShape: (coordinates: Coordinates) => Shape) =>
  z.object({ type: z.literal(type), coordinates: schema }).transform(({ coordinates }): GeoFeature[] =>
    [{ properties: {}, shape: toShape(coordinates) }])

const plainGeometry = z.discriminatedUnion('type', [
  geometryOf('Point', position, (point) => ({ type: 'MultiPoint', coordinates: [point] })),
  geometryOf('MultiPoint', line, (coordinates) => ({ type: 'MultiPoint', coordinates })),
  geometryOf('LineString', line, (path) => ({ type: 'MultiLineString', coordinates: [path] })),
  geometryOf('MultiLineString', lines, (coordinates) => ({ type: 'MultiLineString', coordinates })),
  geometryOf('Polygon', lines, (rings) => ({ type: 'MultiPolygon', coordinates: [rings] })),
  geometryOf('MultiPolygon', z.array(lines), (coordinates) => ({ type: 'MultiPolygon', coordinates })),
])

const geometry = z.discriminatedUnion('type', [
  plainGeometry,
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(plainGeometry) }).transform(({ geometries }) => geometries.flat()),
])

const feature = z
  .object({ type: z.literal('Feature'), geometry: geometry.nullish(), properties: z.record(z.string(), z.unknown()).catch({}) })
  .transform(({ geometry: parts, properties }) => (parts ?? []).map(({ shape }) => ({ properties, shape })))

const geoJsonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), features: z.array(feature) }).transform(({ features }) => features.flat()),
  feature,
  geometry,
])

/** Not in the standard, but exports from OpenStreetMap carry their credit in one of these. */
const creditSchema = z.object({ attribution: textSchema(200), copyright: textSchema(200) }).partial().catch({})

/** A property as one line of text. Shapefiles and KML spell the keys in other cases. */
export const propertyOf = ({ properties }: GeoFeature, key: string): string => {
  const value = Object.entries(properties).find(([candidate]) => candidate.toLowerCase() === key)?.[1]
  return typeof value === 'string' || typeof value === 'number'
    ? String(value).normalize().slice(0, ZONE_LIMITS.nameLength).replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim()
    : ''
}

const positionsOf = (shape: Shape): Position[] => {
  switch (shape.type) {
    case 'MultiPoint': return shape.coordinates
    case 'MultiLineString': return shape.coordinates.flat()
    case 'MultiPolygon': return shape.coordinates.flat(2)
  }
}

/** Any GeoJSON (a collection, one feature or a bare geometry) as a flat list of features that lie where the country is. */
export const toGeoDocument = (json: unknown, capital: Point): GeoDocument => {
  const { data, error } = geoJsonSchema.safeParse(json)
  if (error) {
    throw new AppError('not_geojson', { problem: z.core.toDotPath(error.issues[0]?.path ?? []) || 'type' })
  }
  const features = data.filter(({ shape }) => positionsOf(shape).length > 0)
  if (features.length === 0) {
    throw new AppError('no_shapes')
  }
  features.forEach(({ shape }) => checkPlace(positionsOf(shape), capital))
  const { attribution, copyright } = creditSchema.parse(json)
  return { features, attribution: attribution || copyright || null }
}

export const parseJsonFile = (file: Uint8Array): unknown => {
  const text = decodeFile(file)
  try {
    return JSON.parse(text)
  } catch (error) {
    throw new AppError('not_geojson', { problem: (error as SyntaxError).message })
  }
}
