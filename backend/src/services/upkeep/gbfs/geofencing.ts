import { polygonsOf } from '@hvilina/rules'
import type { Area, GbfsData, ZoneKind } from '@hvilina/types'
import { rewind } from '@turf/rewind'
import * as catalogueModel from '../../../models/fleet/catalogueModel'
import type { Context } from '../../context'
import translated from './translated'

type Geofencing = GbfsData<'geofencing_zones'>

/** Where zones overlap, readers obey the earlier one. */
const PRECEDENCE: ZoneKind[] = ['no_parking', 'start_finish', 'travel']

const rulesOf = (mayPark: boolean, mayDrive: boolean): Geofencing['global_rules'] =>
  [{ ride_start_allowed: mayPark, ride_end_allowed: mayPark, ride_through_allowed: mayDrive }]

export const geofencingZones = async (ctx: Context): Promise<Geofencing> => {
  const zones = await catalogueModel.listZones(ctx.db)
  return {
    geofencing_zones: {
      type: 'FeatureCollection',
      features: PRECEDENCE.flatMap((kind) => zones.filter((zone) => zone.kind === kind)).map(({ kind, name, polygon }) => ({
        type: 'Feature',
        properties: { name: translated(ctx, () => name), rules: rulesOf(kind === 'start_finish', true) },
        geometry: rewind({ type: 'MultiPolygon', coordinates: polygonsOf(polygon) }) as Area,
      })),
    },
    // With no travel zone drawn, a car may go anywhere.
    global_rules: rulesOf(false, !zones.some(({ kind }) => kind === 'travel')),
  }
}
