import { type Point, type Zone, type ZoneFile, type ZoneKind, zoneKindSchema } from '@hvilina/types'
import type { Voice } from '../../../lang/i18n'
import AppError from '../../../utils/AppError'
import { type GeoFeature, parseJsonFile, propertyOf, toGeoDocument } from './geoJson'
import { checkCornerCount, soundZone } from './soundZone'

const kindOf = (feature: GeoFeature, name: string): ZoneKind | null => {
  const written = propertyOf(feature, 'zone_kind')
  const { data: kind = null } = zoneKindSchema.safeParse(written.toLowerCase())
  if (written && !kind) {
    throw new AppError('unknown_zone_kind', { name, written, kinds: zoneKindSchema.options.join(', ') })
  }
  return kind
}

export const readZoneFile = (file: Uint8Array, capital: Point, voice: Voice): ZoneFile => {
  const { features } = toGeoDocument(parseJsonFile(file), capital)
  const drafts = features.flatMap((feature, index) => {
    const polygon = feature.shape
    const name = propertyOf(feature, 'name') || voice.say('zoneFile.unnamed', { number: index + 1 })
    return polygon.type === 'MultiPolygon' ? [{ kind: kindOf(feature, name), name, polygon }] : []
  })
  if (drafts.length === 0) {
    throw new AppError('no_areas')
  }
  checkCornerCount(drafts)
  return { zones: drafts.map(soundZone), skipped: features.length - drafts.length }
}

export const writeZoneFile = (zones: Zone[]): string => JSON.stringify({
  type: 'FeatureCollection',
  features: zones.map(({ kind, name, polygon }) => ({ type: 'Feature', properties: { name, zone_kind: kind }, geometry: polygon })),
})
