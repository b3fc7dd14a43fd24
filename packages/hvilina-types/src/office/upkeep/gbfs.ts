import { z } from 'zod'
import { countSchema, instantSchema, languageSchema } from '../../common'
import { areaSchema } from '../../driver/fleet'
import type { Api } from '../../endpoint'

// The fields of GBFS 3.0 that Hvilina publishes.

const translatedSchema = z.array(z.object({ text: z.string(), language: languageSchema }))
const rulesSchema = z.array(z.object({ ride_start_allowed: z.boolean(), ride_end_allowed: z.boolean(), ride_through_allowed: z.boolean() }))

const DATA_SCHEMAS = {
  gbfs: z.object({ feeds: z.array(z.object({ name: z.string(), url: z.string() })) }),
  system_information: z.object({
    system_id: z.string(),
    languages: z.array(languageSchema),
    name: translatedSchema,
    operator: translatedSchema,
    opening_hours: z.string(),
    phone_number: z.string(),
    feed_contact_email: z.string(),
    timezone: z.string(),
  }),
  vehicle_types: z.object({
    vehicle_types: z.array(z.object({
      vehicle_type_id: z.string(),
      name: translatedSchema,
      form_factor: z.literal('car'),
      propulsion_type: z.literal('combustion'),
      max_range_meters: countSchema,
      vehicle_accessories: z.array(z.literal('automatic')),
      return_constraint: z.literal('free_floating'),
      default_reserve_time: countSchema.optional(),
      default_pricing_plan_id: z.string().optional(),
      pricing_plan_ids: z.array(z.string()),
    })),
  }),
  vehicle_status: z.object({
    vehicles: z.array(z.object({
      vehicle_id: z.string(),
      vehicle_type_id: z.string(),
      lat: z.number(),
      lon: z.number(),
      is_reserved: z.boolean(),
      is_disabled: z.boolean(),
      current_range_meters: countSchema,
      current_fuel_percent: z.number().min(0).max(1),
    })),
  }),
  system_pricing_plans: z.object({
    plans: z.array(z.object({
      plan_id: z.string(),
      name: translatedSchema,
      description: translatedSchema,
      currency: z.string(),
      price: z.number(),
      is_taxable: z.boolean(),
      per_min_pricing: z.array(z.object({ start: countSchema, rate: z.number(), interval: countSchema })),
    })),
  }),
  geofencing_zones: z.object({
    geofencing_zones: z.object({
      type: z.literal('FeatureCollection'),
      features: z.array(z.object({
        type: z.literal('Feature'),
        properties: z.object({ name: translatedSchema, rules: rulesSchema }),
        geometry: areaSchema,
      })),
    }),
    global_rules: rulesSchema,
  }),
}

export type GbfsFile = keyof typeof DATA_SCHEMAS
export type GbfsData<File extends GbfsFile> = z.infer<typeof DATA_SCHEMAS[File]>

export const GBFS_FILES = Object.keys(DATA_SCHEMAS) as GbfsFile[]

export const gbfsApi = Object.fromEntries(GBFS_FILES.map((file) => [file, {
  method: 'get',
  path: `/gbfs/${file}.json`,
  summary: `The file ${file} of the GBFS 3.0 feed`,
  reply: z.object({ last_updated: instantSchema, ttl: countSchema, version: z.literal('3.0'), data: DATA_SCHEMAS[file] }),
} as const])) as Api as Record<GbfsFile, Api[string]>
