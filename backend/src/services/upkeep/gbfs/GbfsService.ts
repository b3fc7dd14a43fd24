import { SECOND_MS } from '@hvilina/rules'
import { GBFS_FILES, type GbfsData, type GbfsFile, LANGUAGES } from '@hvilina/types'
import { type PackedJson, packJson } from '../../../utils/packedJson'
import type { Context } from '../../context'
import { geofencingZones } from './geofencing'
import { pricingPlans } from './plans'
import translated from './translated'
import { vehicleStatus, vehicleTypes } from './vehicles'

const discovery = ({ config }: Context): GbfsData<'gbfs'> => ({
  feeds: GBFS_FILES.filter((name) => name !== 'gbfs').map((name) => ({ name, url: `${config.publicUrl}/gbfs/${name}.json` })),
})

const systemInformation = (ctx: Context): GbfsData<'system_information'> => {
  const { country, seller } = ctx.config
  return {
    system_id: `hvilina_${country.region.toLowerCase()}`,
    languages: [...LANGUAGES],
    name: translated(ctx, () => 'Hvilina'),
    operator: translated(ctx, () => seller.name),
    opening_hours: '24/7',
    phone_number: country.supportPhone,
    feed_contact_email: seller.email,
    timezone: country.timeZone,
  }
}

/** `ttl` is how many seconds a reader may keep the file. */
const FILES: { [File in GbfsFile]: { ttl: number, build: (ctx: Context) => GbfsData<File> | Promise<GbfsData<File>> } } = {
  gbfs: { ttl: 3600, build: discovery },
  system_information: { ttl: 3600, build: systemInformation },
  vehicle_types: { ttl: 10, build: vehicleTypes },
  vehicle_status: { ttl: 10, build: vehicleStatus },
  system_pricing_plans: { ttl: 60, build: pricingPlans },
  geofencing_zones: { ttl: 60, build: geofencingZones },
}

export const read = (ctx: Context, file: GbfsFile): Promise<PackedJson> => {
  const { ttl, build } = FILES[file]
  // A tenth, so that a reader who keeps to the ttl holds nothing much older than that.
  return ctx.memo.get(`gbfs ${file}`, ttl * SECOND_MS / 10, async () =>
    packJson({ last_updated: ctx.clock.now().toISOString(), ttl, version: '3.0', data: await build(ctx) }))
}
