import { type Area, type Point, type Shape, type Zone, type ZoneFile, type ZoneKind, zoneKindSchema } from '@hvilina/types'
import type { Voice } from '../../../lang/i18n'
import AppError from '../../../utils/AppError'
import { type GeoFeature, parseJsonFile, propertyOf, toGeoDocument } from './geoJson'
import { checkCornerCount, samePosition, soundZone } from './soundZone'

/** A line that ends where it began was meant as an area: some editors save outlines so. */
const areaOf = (shape: Shape): Area | null => {
  if (shape.type === 'MultiLineString' && shape.coordinates.every((line) => line.length > 3 && samePosition(line[0], line.at(-1)))) {
    return { type: 'MultiPolygon', coordinates: shape.coordinates.map((ring) => [ring]) }
  }
  return shape.type === 'MultiPolygon' ? shape : null
}

const kindOf = (feature: GeoFeature, name: string, otherwise: ZoneKind): ZoneKind => {
  const written = propertyOf(feature, 'zone_kind')
  const { data: kind } = zoneKindSchema.safeParse(written.toLowerCase() || otherwise)
  if (!kind) {
    throw new AppError('unknown_zone_kind', { name, written, kinds: zoneKindSchema.options.join(', ') })
  }
  return kind
}

interface Reading {
  /** For the areas that name no kind of their own. */
  kind: ZoneKind
  capital: Point
  voice: Voice
}

export const readZoneFile = async (file: Buffer, { kind, capital, voice }: Reading): Promise<ZoneFile> => {
  const { features } = toGeoDocument(parseJsonFile(file), capital)
  const drafts = features.flatMap((feature, index) => {
    const polygon = areaOf(feature.shape)
    const name = propertyOf(feature, 'name') || voice.say('zoneFile.unnamed', { number: index + 1 })
    return polygon ? [{ kind: kindOf(feature, name, kind), name, polygon }] : []
  })
  if (drafts.length === 0) {
    throw new AppError('no_areas')
  }
  checkCornerCount(drafts)
  return { zones: await Promise.all(drafts.map(soundZone)), skipped: features.length - drafts.length }
}

export const writeZoneFile = (zones: Zone[]): string => JSON.stringify({
  type: 'FeatureCollection',
  features: zones.map(({ kind, name, polygon }) => ({ type: 'Feature', properties: { name, zone_kind: kind }, geometry: polygon })),
})
