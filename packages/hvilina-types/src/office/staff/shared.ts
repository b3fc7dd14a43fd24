import { z } from 'zod'
import { countSchema, plainDateSchema } from '../../common'

const daySchema = plainDateSchema.refine((date) => date >= '2000', 'Must be in the year 2000 or later')

/** Whole days in the country's time zone, both included. */
export const periodSchema = z.object({ from: daySchema.optional(), to: daySchema.optional() })
export type Period = z.infer<typeof periodSchema>

/** How much waits in a queue, for its badge in the sidebar. */
export const queueSizeSchema = z.object({ count: countSchema })
