import { SECOND_MS } from '@hvilina/rules'
import type pg from 'pg'
import { type HeldLock, tryAdvisoryLock } from '../models/advisoryLock'
import * as CarService from '../services/cars/CarService'
import * as TelemetryService from '../services/cars/TelemetryService'
import * as VerdictService from '../services/cars/VerdictService'
import type { Context } from '../services/context'
import type { Job } from './job'

interface CarListener {
  jobs: Job[]
  stop: () => Promise<void>
}

/** Every instance hears replies. Telemetry must be taken in order, so only the instance that holds a lock hears it. */
export const listenToCars = async (ctx: Context, pool: pg.Pool): Promise<CarListener> => {
  let lock: HeldLock | null = null
  let listeningSince: Date | null = null

  const stepDown = async (): Promise<void> => {
    lock?.release()
    lock = null
    await ctx.cars.listenToTelemetry(null)
  }

  const standForTelemetry = async (): Promise<void> => {
    if (lock && !await lock.stillHeld()) {
      listeningSince = null
      await stepDown()
    }
    if (!lock && (lock = await tryAdvisoryLock(pool, 'telemetry'))) {
      await ctx.cars.listenToTelemetry((telematicsId, telemetry) => TelemetryService.hear(ctx, telematicsId, telemetry))
    }
    listeningSince = lock && ctx.cars.isUp() ? listeningSince ?? ctx.clock.now() : null
  }

  await ctx.cars.listenToReplies((telematicsId, reply) =>
    ctx.background.run('Taking a reply', () => VerdictService.takeReply(ctx, telematicsId, reply)))
  await standForTelemetry()

  return {
    jobs: [
      { name: 'telemetry lock', everyMs: SECOND_MS, run: standForTelemetry },
      { name: 'silent cars', everyMs: 30 * SECOND_MS, run: async () => listeningSince && CarService.markSilent(ctx, listeningSince) },
    ],
    stop: () => ctx.cars.listenToReplies(null).then(stepDown),
  }
}
