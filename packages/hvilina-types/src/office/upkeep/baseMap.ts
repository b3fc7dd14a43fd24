import { z } from 'zod'
import { textSchema } from '../../common'
import type { Api } from '../../endpoint'
import { reasonedSchema } from '../roles'

export const MAP_LAYER_KINDS = ['roads', 'water', 'green', 'metro'] as const
export type MapLayerKind = typeof MAP_LAYER_KINDS[number]

/** `[lng, lat]` */
const positionSchema = z.tuple([z.number(), z.number()])
export type Position = z.infer<typeof positionSchema>

const lineSchema = z.array(positionSchema)

const shapeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('MultiPoint'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(lineSchema)) }),
])
export type Shape = z.infer<typeof shapeSchema>

const mapLayerSchema = z.object({
  kind: z.enum(MAP_LAYER_KINDS),
  /** The credit that its file carried. */
  attribution: z.string().nullable(),
  data: z.object({
    type: z.literal('FeatureCollection'),
    features: z.array(z.object({ type: z.literal('Feature'), properties: z.record(z.string(), z.string()), geometry: shapeSchema })),
  }),
})
export type MapLayer = z.infer<typeof mapLayerSchema>

/** The back office may load images only over HTTPS, and Leaflet throws on any other blank. */
const TILE_URL = /^(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})https:\/\/(?:[^\s{}]|\{(?:[sxyzr]|-y)\})+$/

export const mapSourceSchema = z.object({
  /** Tiles are drawn in place of the layers. */
  tileUrl: textSchema(300).regex(TILE_URL).nullable(),
  /** In place of the credit that the layers' files carry. */
  attribution: textSchema(200).nullable(),
})
export type MapSource = z.infer<typeof mapSourceSchema>

const baseMapSchema = mapSourceSchema.extend({ layers: z.array(mapLayerSchema) }).meta({ id: 'BaseMap' })
export type StoredBaseMap = z.infer<typeof baseMapSchema>

const ofLayer = { method: 'post', params: mapLayerSchema.pick({ kind: true }) } as const

export const baseMapApi = {
  read: { method: 'get', path: '/office/base-map', summary: 'What the back office draws its maps on', reply: baseMapSchema },
  setSource: {
    method: 'put',
    path: '/office/base-map/source',
    summary: 'Name a tile server and the credit of the map',
    body: mapSourceSchema.extend(reasonedSchema.shape),
  },
  uploadLayer: {
    ...ofLayer,
    path: '/office/base-map/layers/:kind',
    summary: 'Put a GeoJSON file in place of a layer',
    query: reasonedSchema,
    uploadBytes: 4 * 1024 * 1024,
  },
  removeLayer: { ...ofLayer, path: '/office/base-map/layers/:kind/removal', summary: 'Delete a layer', body: reasonedSchema },
} as const satisfies Api
