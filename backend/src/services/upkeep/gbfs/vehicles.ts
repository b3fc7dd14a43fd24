import { hash } from 'node:crypto'
import { rangeKmOf } from '@hvilina/rules'
import type { Car, GbfsData } from '@hvilina/types'
import * as feedModel from '../../../models/upkeep/feedModel'
import type { Context } from '../../context'
import { listPublishedTariffs, planIdOf } from './plans'
import translated from './translated'

/** GBFS ids are ASCII with no spaces, and a model's name is anything that staff typed. */
const typeIdOf = (car: Pick<Car, 'class' | 'model'>): string => `${car.class}_${hash('sha1', car.model).slice(0, 8)}`

export const vehicleTypes = async (ctx: Context): Promise<GbfsData<'vehicle_types'>> => {
  const [models, tariffs] = await Promise.all([feedModel.listModels(ctx.db), listPublishedTariffs(ctx)])
  return {
    vehicle_types: models.map((car) => {
      const offered = tariffs.filter((tariff) => tariff.class === car.class)
      const usual = offered.find(({ kind }) => kind === 'minute') ?? offered[0]
      return {
        vehicle_type_id: typeIdOf(car),
        name: translated(ctx, () => car.model),
        form_factor: 'car',
        propulsion_type: 'combustion',
        max_range_meters: car.fullRangeKm * 1000,
        vehicle_accessories: ['automatic'],
        return_constraint: 'free_floating',
        default_reserve_time: usual?.freeWaitMin,
        default_pricing_plan_id: usual && planIdOf(usual),
        pricing_plan_ids: offered.map(planIdOf),
      }
    }),
  }
}

/** Nobody may follow a car from one trip to the next: its id here changes with each rental, and the list is in the order of those ids. */
export const vehicleStatus = async (ctx: Context): Promise<GbfsData<'vehicle_status'>> => {
  const vehicles = (await feedModel.listFreeCars(ctx.db)).map((car) => ({
    vehicle_id: ctx.vault.fingerprint(`gbfs ${car.id} ${car.rentalCount}`).slice(0, 16),
    vehicle_type_id: typeIdOf(car),
    lat: car.lat,
    lon: car.lng,
    is_reserved: false,
    is_disabled: false,
    current_range_meters: rangeKmOf(car) * 1000,
    current_fuel_percent: car.fuelPct / 100,
  }))
  return { vehicles: vehicles.sort((a, b) => (a.vehicle_id < b.vehicle_id ? -1 : 1)) }
}
