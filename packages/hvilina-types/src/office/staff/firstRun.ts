import { z } from 'zod'
import type { Api } from '../../endpoint'

const firstRunSchema = z.object({
  /** There is a zone where trips start and end. */
  zones: z.boolean(),
  /** There is a tariff, and one for every class that has cars. */
  tariffs: z.boolean(),
  cars: z.boolean(),
})
export type FirstRun = z.infer<typeof firstRunSchema>

export const firstRunApi = {
  read: { method: 'get', path: '/office/first-run', summary: 'Which of the things that a first trip needs are there', reply: firstRunSchema },
} as const satisfies Api
