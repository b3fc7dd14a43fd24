import { z } from 'zod'
import { DRIVER_ERROR_STATUS, driverErrorSchema } from './driverErrors'
import { OFFICE_ERRORS } from './office'

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = { ...DRIVER_ERROR_STATUS, ...OFFICE_ERRORS } as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const apiErrorSchema = driverErrorSchema.extend({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]) }).meta({ id: 'Error' })
export type ApiError = z.infer<typeof apiErrorSchema>
