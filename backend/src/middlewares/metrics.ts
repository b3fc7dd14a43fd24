import type { RequestListener } from 'node:http'
import type { Request } from 'express'
import type pg from 'pg'
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client'
import * as carModel from '../models/fleet/carModel'
import type { Context } from '../services/context'

interface Metrics {
  /** Wraps the API, to time its requests. */
  timing: (api: RequestListener) => RequestListener
  /** Answers Prometheus. It belongs on a port of its own, which the public can't reach. */
  scrape: RequestListener
}

export const createMetrics = (ctx: Context, pool: pg.Pool): Metrics => {
  const register = new Registry()
  const registers = [register]
  collectDefaultMetrics({ register })

  const gauge = (name: string, help: string, read: () => number): void => {
    const metric: Gauge = new Gauge({ name, help, registers, collect: () => metric.set(read()) })
  }
  gauge('hvilina_broker_up', 'Whether the link to the MQTT broker is up', () => Number(ctx.cars.isUp()))
  gauge('hvilina_telemetry_queued', 'Reports that are heard and not yet stored', ctx.telemetry.size)
  gauge('hvilina_database_waiting', 'Queries that wait for a connection', () => pool.waitingCount)

  const cars: Gauge = new Gauge({
    name: 'hvilina_cars',
    help: 'Cars by state; absent while the database is down',
    labelNames: ['state'],
    registers,
    collect: async () => {
      const counts = await carModel.countByState(ctx.db).catch(() => [])
      cars.reset()
      counts.forEach(({ state, count }) => cars.set({ state }, count))
    },
  })

  const seconds = new Histogram({
    name: 'hvilina_request_seconds',
    help: 'How long requests took',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10, 20],
    registers,
  })

  return {
    timing: (api) => (req, res) => {
      const stop = seconds.startTimer()
      res.once('finish', () => stop({ method: req.method, route: (req as Request).route?.path ?? 'other', status: res.statusCode }))
      api(req, res)
    },
    scrape: async (_req, res) => res.setHeader('Content-Type', register.contentType).end(await register.metrics()),
  }
}
