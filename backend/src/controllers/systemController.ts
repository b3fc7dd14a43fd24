import type { systemApi } from '@hvilina/types'
import { ping } from '../models/database'
import AppError from '../utils/AppError'
import type { Controller } from './controller'

export const alive: Controller<typeof systemApi.alive> = () => ({ ok: true })

/** A broker that is down is no reason to take an instance out: drivers must still see their trips. */
export const health: Controller<typeof systemApi.health> = async (ctx) => {
  await ping(ctx.db).catch(() => {
    throw new AppError('not_ready')
  })
  return { ok: true }
}

export const settings: Controller<typeof systemApi.settings> = ({ config, purchases }) =>
  ({ country: config.country, passesOnSale: purchases !== undefined })
