import type { helpApi, Operator, pricingApi } from '@hvilina/types'
import * as HelpTextService from '../../services/staff/HelpTextService'
import * as PricingService from '../../services/staff/PricingService'
import * as PromoCodeService from '../../services/staff/PromoCodeService'
import type { Controller } from '../controller'

type Pricing<Name extends keyof typeof pricingApi> = Controller<typeof pricingApi[Name], Operator>

export const setTariff: Pricing<'setTariff'> = (ctx, { caller, body }) => PricingService.setTariff(ctx, caller, body)

export const withdrawTariff: Pricing<'withdrawTariff'> = (ctx, { caller, params, body }) =>
  PricingService.withdrawTariff(ctx, caller, params.id, body.reason)

export const addPlace: Pricing<'addPlace'> = (ctx, { caller, body }) => PricingService.savePlace(ctx, caller, null, body)

export const editPlace: Pricing<'editPlace'> = (ctx, { caller, params, body }) => PricingService.savePlace(ctx, caller, params.id, body)

export const removePlace: Pricing<'removePlace'> = (ctx, { caller, params, body }) =>
  PricingService.removePlace(ctx, caller, params.id, body.reason)

export const promos: Pricing<'promos'> = (ctx, { query }) => PromoCodeService.list(ctx, query)

export const addPromo: Pricing<'addPromo'> = (ctx, { caller, body }) => PromoCodeService.save(ctx, caller, null, body)

export const editPromo: Pricing<'editPromo'> = (ctx, { caller, params, body }) => PromoCodeService.save(ctx, caller, params.id, body)

export const helpTexts: Controller<typeof helpApi.texts> = HelpTextService.read

export const setInsurance: Pricing<'setInsurance'> = (ctx, { caller, body }) =>
  HelpTextService.setInsurance(ctx, caller, body.texts, body.reason)
