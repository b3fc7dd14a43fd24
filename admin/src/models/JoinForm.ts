import { officeSessionApi } from '@hvilina/types'
import { z } from 'zod'
import { strings } from '@/lang/staff/join'

export const schema = officeSessionApi.join.body
  .extend({ repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, { path: ['repeated'], error: strings.DIFFERENT })
