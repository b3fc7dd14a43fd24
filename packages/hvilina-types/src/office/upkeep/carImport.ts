import { z } from 'zod'
import { countSchema, languageSchema } from '../../common'
import type { Api } from '../../endpoint'
import { reasonedSchema } from '../roles'
import { fleetCarSchema } from './cars'

export const CAR_FILE_LIMITS = { bytes: 2 * 1024 * 1024, cars: 10_000 }

/** What a row does. A plate that is on record names that car, and a retired one is left alone. */
const importEffectSchema = z.enum(['added', 'changed', 'unchanged', 'retired'])
export type ImportEffect = z.infer<typeof importEffectSchema>

const importedCarSchema = fleetCarSchema
  .pick({ plate: true, model: true, class: true, body: true, telematicsId: true, fullRangeKm: true, hasFuelPin: true })
  .extend({ row: countSchema, effect: importEffectSchema })
export type ImportedCar = z.infer<typeof importedCarSchema>

/** Rows are numbered as a spreadsheet shows them. */
const carImportSchema = z.object({
  cars: z.array(importedCarSchema),
  faults: z.array(z.object({ row: countSchema, message: z.string() })),
  ignoredColumns: z.array(z.string()),
}).meta({ id: 'CarImport' })
export type CarImport = z.infer<typeof carImportSchema>

const upload = { method: 'post', uploadBytes: CAR_FILE_LIMITS.bytes, reply: carImportSchema } as const

export const carImportApi = {
  template: {
    method: 'get',
    path: '/office/car-import/template',
    summary: 'A CSV file to fill in',
    query: z.object({ language: languageSchema.default('en') }),
    download: 'text/csv',
  },
  preview: { ...upload, path: '/office/car-import/preview', summary: 'What a CSV file of cars would do, and its faults by row' },
  run: { ...upload, path: '/office/car-import', summary: 'Import a CSV file of cars: all of it, or nothing', query: reasonedSchema },
} as const satisfies Api
