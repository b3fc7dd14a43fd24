import { ACCOUNT_ERRORS } from './accounts'
import { BILLING_ERRORS } from './billing'
import { RENTAL_ERRORS } from './rentals'

export * from './accounts'
export * from './bill'
export * from './billing'
export * from './fleet'
export * from './notices'
export * from './rentals'
export * from './system'

export const DRIVER_ERRORS = {
  ...ACCOUNT_ERRORS,
  ...BILLING_ERRORS,
  ...RENTAL_ERRORS,
} as const
