import type pg from 'pg'
import createApp from './app'
import type { Config } from './config/config'
import jobs from './jobs'
import { listenToCars } from './jobs/carListener'
import { startScheduler } from './jobs/scheduler'
import { createVoices } from './lang/i18n'
import { createMetrics } from './middlewares/metrics'
import { createDb, createPool, migrate } from './models/database'
import { createLimiter } from './models/rateLimits'
import type { Adapters } from './ports'
import * as TelemetryService from './services/cars/TelemetryService'
import type { Context } from './services/context'
import { createBackground } from './utils/background'
import { createBatcher } from './utils/batcher'
import { type HttpServer, serveHttp } from './utils/httpServer'
import type { Logger } from './utils/logger'
import { createMemo } from './utils/memo'
import { createSignals } from './utils/signals'
import { createVault } from './utils/vault'

export interface RunningServer {
  port: number
  metricsPort?: number
  ctx: Context
  /** Resolves once all that the server has heard or begun so far shows through the API. */
  settle: () => Promise<void>
  /** Settles, runs every job that is due by the clock, and settles again. */
  catchUp: () => Promise<void>
  /** Lets requests and commands in flight finish first. The adapters are their maker's to close. */
  close: () => Promise<void>
}

const createContext = (config: Config, adapters: Adapters, log: Logger, pool: pg.Pool): Context => {
  const vault = createVault(config.secret)
  const ctx: Context = {
    ...adapters,
    config,
    log,
    vault,
    db: createDb(pool),
    voices: createVoices(config.country),
    limiter: createLimiter(pool, config.sharedLimitScale, vault.fingerprint),
    memo: createMemo(),
    background: createBackground(log),
    telemetry: createBatcher({
      laneCount: 3,
      lingerMs: 200,
      maxBatch: 1000,
      keyOf: ({ telematicsId }) => telematicsId,
      handle: (reports) => TelemetryService.store(ctx, reports),
    }),
    verdicts: createSignals(),
  }
  return ctx
}

const openPorts = async (ctx: Context, pool: pg.Pool): Promise<{ api: HttpServer, monitor?: HttpServer }> => {
  const { host, port, metrics } = ctx.config
  if (!metrics) {
    return { api: await serveHttp(host, port, createApp(ctx)) }
  }
  const { timing, scrape } = createMetrics(ctx, pool)
  return { api: await serveHttp(host, port, timing(createApp(ctx))), monitor: await serveHttp(metrics.host, metrics.port, scrape) }
}

/** Migrates the database, then serves the API, listens to the cars and runs the jobs. */
export const startServer = async (config: Config, adapters: Adapters, log: Logger): Promise<RunningServer> => {
  const pool = createPool(config.databaseUrl, config.databasePoolSize, log)
  const ctx = createContext(config, adapters, log, pool)
  const { api, monitor } = await migrate(ctx.db).then(() => openPorts(ctx, pool)).catch(async (error: unknown) => {
    await pool.end()
    throw error
  })
  const carListener = await listenToCars(ctx, pool)
  const scheduler = startScheduler(ctx, [...carListener.jobs, ...jobs])

  const settle = async (): Promise<void> => {
    await ctx.telemetry.flush()
    await ctx.background.idle()
    ctx.memo.clear()
  }

  return {
    port: api.port,
    metricsPort: monitor?.port,
    ctx,
    settle,
    catchUp: () => settle().then(scheduler.runAll).then(settle),
    close: async () => {
      await Promise.all([api.close(), monitor?.close()])
      await scheduler.stop()
      await carListener.stop()
      await settle()
      await pool.end()
    },
  }
}
