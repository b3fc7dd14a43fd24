import type { CarLink } from './carLink'
import type { Clock } from './clock'
import type { PhotoStore } from './photoStore'
import type { SmsGateway } from './smsGateway'

export type * from './carLink'
export type * from './clock'
export type * from './photoStore'
export type * from './smsGateway'

/** The outside world, as an entry point hands it in. */
export interface Adapters {
  clock: Clock
  cars: CarLink
  sms: SmsGateway
  photos: PhotoStore
}
