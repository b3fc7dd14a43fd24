import { z } from 'zod'
import { byIdSchema, countSchema, textSchema } from '../../common'
import { areaSchema, zoneKindSchema, zoneSchema } from '../../driver/fleet'
import type { Api } from '../../endpoint'
import { reasonedSchema } from '../roles'

/** Every phone downloads the zones, so a zone, and a file of them, may have only so many corners. */
export const ZONE_LIMITS = { bytes: 4 * 1024 * 1024, corners: 20_000, nameLength: 100 }

export const zoneDraftSchema = z.object({ kind: zoneKindSchema, name: textSchema(ZONE_LIMITS.nameLength).min(1), polygon: areaSchema })
export type ZoneDraft = z.infer<typeof zoneDraftSchema>

const zoneFileQuerySchema = z.object({
  /** For the areas that have no property `zone_kind` of their own, as exported ones do. */
  kind: zoneKindSchema,
})

const zoneFileSchema = z.object({
  zones: z.array(zoneDraftSchema),
  /** Points and lines, which can't be zones. */
  skipped: countSchema,
})
export type ZoneFile = z.infer<typeof zoneFileSchema>

const saving = { body: zoneDraftSchema.extend(reasonedSchema.shape), bodyBytes: ZONE_LIMITS.bytes, reply: zoneSchema } as const
const upload = { method: 'post', uploadBytes: ZONE_LIMITS.bytes, reply: zoneFileSchema } as const

export const officeZoneApi = {
  add: { ...saving, method: 'post', path: '/office/zones', summary: 'Add a zone' },
  edit: { ...saving, method: 'put', path: '/office/zones/:id', summary: 'Change a zone', params: byIdSchema },
  remove: { method: 'post', path: '/office/zones/:id/removal', summary: 'Delete a zone', params: byIdSchema, body: reasonedSchema },
  preview: { ...upload, path: '/office/zone-import/preview', summary: 'The zones in a GeoJSON file', query: zoneFileQuerySchema },
  import: {
    ...upload,
    path: '/office/zone-import',
    summary: 'Add the zones of a GeoJSON file, or put them in place of all zones of their kinds',
    query: zoneFileQuerySchema.extend({ ...reasonedSchema.shape, mode: z.enum(['add', 'replace']).default('add') }),
  },
  export: { method: 'get', path: '/office/zone-export', summary: 'All zones as a GeoJSON file', download: 'application/geo+json' },
} as const satisfies Api
