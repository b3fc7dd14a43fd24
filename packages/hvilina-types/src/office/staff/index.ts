export * from './audit'
export * from './firstRun'
export * from './operators'
export * from './pricing'
export * from './search'
export * from './session'
export * from './shared'

export const STAFF_ERRORS = {
  wrong_sign_in: 401,
  wrong_authenticator_code: 400,
  authenticator_code_used: 401,
  invitation_void: 410,
  email_taken: 409,
  last_admin: 409,
  tariff_edited_meanwhile: 409,
  place_outside_zone: 409,
  promo_code_taken: 409,
  promo_ends_too_soon: 400,
} as const
