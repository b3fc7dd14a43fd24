import { fuelPinSchema, officeCarApi } from '@hvilina/types'
import { z } from 'zod'

/** An empty PIN keeps the stored one. */
export const carPapersFormSchema = officeCarApi.add.body
  .extend({
    fuelPin: z.string().optional().transform((typed) => typed?.trim() || undefined).pipe(fuelPinSchema.optional()),
    noFuelCard: z.boolean().optional(),
  })
  .transform(({ noFuelCard, fuelPin, ...papers }) => ({ ...papers, fuelPin: noFuelCard ? null : fuelPin }))
