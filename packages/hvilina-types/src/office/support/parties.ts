import { z } from 'zod'
import { countSchema, idSchema, textSchema } from '../../common'

/** Null once the driver has deleted their account. */
export const renterSchema = z.object({ id: idSchema, fullName: z.string().nullable(), phone: z.string() }).nullable()
export type Renter = z.infer<typeof renterSchema>

/** The rental and the driver that a row of a list belongs to. */
export const ofRentalSchema = z.object({ rentalId: idSchema, rentalNumber: countSchema, driver: renterSchema })
export type OfRental = z.infer<typeof ofRentalSchema>

/** A phone or a name, however it is typed. */
export const renterFilterSchema = z.object({ driver: textSchema(100).optional() })
