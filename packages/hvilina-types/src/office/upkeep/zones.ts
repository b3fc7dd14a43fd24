import { z } from 'zod'
import { byIdSchema, countSchema, textSchema } from '../../common'
import { areaSchema, zoneKindSchema, zoneSchema } from '../../driver/fleet'
import type { Api } from '../../endpoint'
import { reasonedSchema } from '../roles'

/** Every phone downloads the zones, so a zone, and a file of them, may have only so many corners. */
export const ZONE_LIMITS = { bytes: 4 * 1024 * 1024, corners: 20_000, nameLength: 100 }

export const zoneDraftSchema = z.object({ kind: zoneKindSchema, name: textSchema(ZONE_LIMITS.nameLength).min(1), polygon: areaSchema })
export type ZoneDraft = z.infer<typeof zoneDraftSchema>

const zoneImportSchema = reasonedSchema.extend({
  /** For the zones that name no kind of their own. */
  kind: zoneKindSchema,
  mode: z.enum(['add', 'replace']).default('add'),
})
export type ZoneImport = z.infer<typeof zoneImportSchema>

const zoneFileSchema = z.object({
  /** The kind comes from the property `zone_kind`, which exported files have. */
  zones: z.array(zoneDraftSchema.extend({ kind: zoneKindSchema.nullable() })),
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
  preview: { ...upload, path: '/office/zone-import/preview', summary: 'The zones in a GeoJSON file' },
  import: {
    ...upload,
    path: '/office/zone-import',
    summary: 'Add the zones of a GeoJSON file, or put them in place of all zones of their kinds',
    query: zoneImportSchema,
  },
  export: { method: 'get', path: '/office/zone-export', summary: 'All zones as a GeoJSON file', download: 'application/geo+json' },
} as const satisfies Api
