export * from './corrections'
export * from './disputes'
export * from './parties'
export * from './payments'
export * from './rentals'
export * from './story'

export const SUPPORT_ERRORS = {
  dispute_resolved: 409,
  bad_repricing_time: 400,
  fined_meanwhile: 409,
  fine_too_large: 400,
} as const
