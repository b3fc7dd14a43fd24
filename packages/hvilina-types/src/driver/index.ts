import { ACCOUNT_ERRORS } from './accounts'
import { BILLING_ERRORS } from './billing'
import { DISPUTE_ERRORS } from './disputes'
import { RENTAL_ERRORS } from './rentals'

export * from './accounts'
export * from './bill'
export * from './billing'
export * from './disputes'
export * from './fleet'
export * from './help'
export * from './notices'
export * from './radar'
export * from './rentals'
export * from './system'

export const DRIVER_ERRORS = { ...ACCOUNT_ERRORS, ...BILLING_ERRORS, ...DISPUTE_ERRORS, ...RENTAL_ERRORS } as const
