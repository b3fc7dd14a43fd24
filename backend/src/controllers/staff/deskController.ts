import type { firstRunApi, Operator, searchApi } from '@hvilina/types'
import * as firstRunModel from '../../models/staff/firstRunModel'
import * as SearchService from '../../services/staff/SearchService'
import type { Controller } from '../controller'

export const search: Controller<typeof searchApi.find, Operator> = (ctx, { caller, query }) => SearchService.find(ctx, caller, query.text)

export const firstRun: Controller<typeof firstRunApi.read> = (ctx) => firstRunModel.read(ctx.db)
