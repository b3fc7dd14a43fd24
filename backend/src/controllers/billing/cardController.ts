import type { cardApi } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as cardModel from '../../models/billing/cardModel'
import * as CardService from '../../services/billing/CardService'
import type { Controller } from '../controller'

export const list: Controller<typeof cardApi.list, Driver> = (ctx, { caller }) => cardModel.list(ctx.db, caller.id)

export const form: Controller<typeof cardApi.form, Driver> = async (ctx, { caller, voice, query }) =>
  ({ url: await CardService.openForm(ctx, { customer: caller.id, language: voice.language, theme: query.theme }) })

export const link: Controller<typeof cardApi.link, Driver> = (ctx, { caller, body }) => CardService.link(ctx, caller.id, body.providerToken)

export const makeDefault: Controller<typeof cardApi.makeDefault, Driver> = (ctx, { caller, params }) =>
  CardService.makeDefault(ctx, caller.id, params.id)

export const remove: Controller<typeof cardApi.remove, Driver> = (ctx, { caller, params }) => CardService.remove(ctx, caller.id, params.id)
