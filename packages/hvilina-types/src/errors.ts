import { z } from 'zod'
import { DRIVER_ERRORS } from './driver'
import { OFFICE_ERRORS } from './office'

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  unreadable_request: 400,
  not_signed_in: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  too_many_requests: 429,
  server_error: 500,
  not_ready: 503,
  ...DRIVER_ERRORS,
  ...OFFICE_ERRORS,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
}).meta({ id: 'Error' })
export type ApiError = z.infer<typeof apiErrorSchema>
