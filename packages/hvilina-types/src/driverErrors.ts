import { z } from 'zod'
import { DRIVER_ERRORS } from './driver'

/** The error codes that a driver can meet, with their HTTP statuses. */
export const DRIVER_ERROR_STATUS = {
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
} as const

export type DriverErrorCode = keyof typeof DRIVER_ERROR_STATUS

export const driverErrorSchema = z.object({
  code: z.enum(Object.keys(DRIVER_ERROR_STATUS) as DriverErrorCode[]),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
})
export type DriverError = z.infer<typeof driverErrorSchema>
