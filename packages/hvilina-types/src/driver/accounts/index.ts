export * from './account'
export * from './photos'
export * from './sessions'
export * from './user'

export const ACCOUNT_ERRORS = {
  bad_phone: 400,
  wrong_code: 400,
  code_expired: 400,
  user_blocked: 403,
  sms_unavailable: 503,
  not_a_photo: 415,
  broken_photo: 422,
  too_many_pixels: 413,
  photos_unavailable: 503,
  bad_name: 422,
  bad_birth_date: 422,
  too_young: 422,
  bad_licence_number: 422,
  issued_before_birth: 422,
  too_little_experience: 422,
} as const
