import type { CarClass } from '@hvilina/types'
import type { Routes } from './routes'

export interface BillingParams {
  Cards: undefined
  Tariffs: { carClass: CarClass } | undefined
  Bonuses: undefined
  History: undefined
  Receipt: { rentalId: string }
}

const billingRoutes: Routes<BillingParams> = {
  screens: {},
  effects: [],
}

export default billingRoutes
