import type { systemApi } from '@hvilina/types'
import { ping } from '../models/database'
import type { Controller } from './controller'

export const health: Controller<typeof systemApi.health> = async (ctx) => {
  await ping(ctx.db)
  return { ok: true }
}

export const settings: Controller<typeof systemApi.settings> = ({ config, purchases }) =>
  ({ country: config.country, passesOnSale: purchases !== undefined })
