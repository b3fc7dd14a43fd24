import { rangeKmOf } from '@hvilina/rules'
import type { Car } from '@hvilina/types'
import type { Db } from '../../models/database'
import * as carModel from '../../models/fleet/carModel'
import * as catalogueModel from '../../models/fleet/catalogueModel'
import { type PackedJson, packJson } from '../../utils/packedJson'
import { CATALOGUE_AGE_MS, type Context } from '../context'

const CAR_LIST_AGE_MS = 950

const listFreeCars = async (db: Db): Promise<Car[]> => (await carModel.listFree(db)).map((car) => {
  const { id, plate, model, body, lat, lng, fuelPct, updatedAt } = car
  return { id, plate, model, class: car.class, body, state: 'free', lat, lng, fuelPct, rangeKm: rangeKmOf(car), updatedAt }
})

/** Every phone polls the same public lists, so each is read and packed once for all of them. */
const sharedList = (key: string, maxAgeMs: number, list: (db: Db) => Promise<unknown[]>) =>
  (ctx: Context): Promise<PackedJson> => ctx.memo.get(key, maxAgeMs, async () => packJson(await list(ctx.db)))

export const cars = sharedList('cars', CAR_LIST_AGE_MS, listFreeCars)
export const zones = sharedList('zones', CATALOGUE_AGE_MS, catalogueModel.listZones)
export const tariffs = sharedList('tariffs', CATALOGUE_AGE_MS, catalogueModel.listTariffs)
export const places = sharedList('places', CATALOGUE_AGE_MS, catalogueModel.listPlaces)
