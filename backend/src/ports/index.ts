import type { CarLink } from './carLink'
import type { ChoreRunner } from './choreRunner'
import type { Clock } from './clock'
import type { PaymentProvider } from './paymentProvider'
import type { PhotoStore } from './photoStore'
import type { PurchaseVerifier } from './purchaseVerifier'
import type { SmsGateway } from './smsGateway'

export type * from './carLink'
export type * from './choreRunner'
export type * from './clock'
export type * from './paymentProvider'
export type * from './photoStore'
export type * from './purchaseVerifier'
export type * from './smsGateway'

/** The outside world, as an entry point hands it in. */
export interface Adapters {
  clock: Clock
  cars: CarLink
  sms: SmsGateway
  photos: PhotoStore
  payments: PaymentProvider
  runChore: ChoreRunner
  /** Without it, Passes are not on sale. */
  purchases?: PurchaseVerifier
}
