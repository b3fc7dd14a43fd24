export * from './applicants'
export * from './drivers'

export const PEOPLE_ERRORS = {
  already_decided: 409,
  application_changed: 409,
  licence_taken: 409,
  licence_blocked: 409,
  already_blocked: 409,
  not_blocked: 409,
  phone_unchanged: 409,
  phone_taken: 409,
  driver_renting: 409,
} as const
