import type { radarApi } from '@hvilina/types'
import type { Driver } from '../models/accounts/sessionModel'
import * as RadarService from '../services/radar/RadarService'
import type { Controller } from './controller'

export const read: Controller<typeof radarApi.read, Driver> = async (ctx, { caller }) =>
  ({ radar: await RadarService.find(ctx, caller.id) })

export const start: Controller<typeof radarApi.start, Driver> = (ctx, { caller, body }) => RadarService.start(ctx, caller.id, body)

export const stop: Controller<typeof radarApi.stop, Driver> = (ctx, { caller }) => RadarService.stop(ctx, caller.id)
