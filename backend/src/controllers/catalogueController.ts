import type { fleetApi } from '@hvilina/types'
import * as CatalogueService from '../services/cars/CatalogueService'
import { type Controller, sendPacked } from './controller'

export const cars: Controller<typeof fleetApi.cars> = async (ctx) => sendPacked(await CatalogueService.cars(ctx))

export const zones: Controller<typeof fleetApi.zones> = async (ctx) => sendPacked(await CatalogueService.zones(ctx))

export const tariffs: Controller<typeof fleetApi.tariffs> = async (ctx) => sendPacked(await CatalogueService.tariffs(ctx))

export const places: Controller<typeof fleetApi.places> = async (ctx) => sendPacked(await CatalogueService.places(ctx))
