import type { carImportApi, Operator } from '@hvilina/types'
import { carFileTemplate } from '../../services/upkeep/carFile/template'
import * as CarImportService from '../../services/upkeep/CarImportService'
import type { Controller } from '../controller'

export const template: Controller<typeof carImportApi.template> = (ctx, { query }) =>
  (res) => res.attachment('hvilina-cars.csv').send(carFileTemplate(ctx.voices[query.language]))

export const preview: Controller<typeof carImportApi.preview> = (ctx, { file, voice }) => CarImportService.preview(ctx, file, voice)

export const run: Controller<typeof carImportApi.run, Operator> = (ctx, { caller, file, query, voice }) =>
  CarImportService.run(ctx, caller, file, query.reason, voice)
