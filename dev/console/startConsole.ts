import { createServer } from 'node:http'
import AppError from '@hvilina/backend/utils/AppError'
import listen from '@hvilina/backend/utils/listen'
import { type ApiError, ERROR_STATUS, MAP_LAYER_KINDS } from '@hvilina/types'
import cors from 'cors'
import express, { type ErrorRequestHandler, type Express } from 'express'
import { z } from 'zod'
import { DEV_CONFIG } from '../stack/startBackend'
import type { Simulation } from '../stack/startSimulation'
import carRoutes from './carRoutes'
import { type Addresses, BASE_MAP_PATH } from './consoleApi'
import deskRoutes from './deskRoutes'
import driverRoutes from './driverRoutes'
import { startMobileNetwork } from './mobileNetwork'
import page from './page'
import type { Reach } from './route'

/** What the console's page links to. */
export type Links = Pick<Addresses, 'app' | 'office'>

interface RunningConsole {
  url: string
  close: () => void
}

const refusalOf = ({ backend }: Reach, error: Error): ApiError => {
  if (error instanceof AppError) {
    return { code: error.code, message: backend.ctx.voices.en.say(`error.${error.code}`, error.details) }
  }
  if (error instanceof z.ZodError) {
    return { code: 'invalid_input', message: z.prettifyError(error) }
  }
  return { code: 'status' in error ? 'unreadable_request' : 'server_error', message: error.message }
}

const createConsole = (reach: Reach): Express => {
  const { city } = reach
  const layers = MAP_LAYER_KINDS.map((kind) => ({ kind, data: city[kind] }))
  const baseMap = JSON.stringify({ layers, attribution: city.roads.attribution })
  const refuse: ErrorRequestHandler = (error, _req, res, _next) => {
    const refusal = refusalOf(reach, error)
    res.status(ERROR_STATUS[refusal.code]).json(refusal)
  }

  const app = express().use(cors({ origin: DEV_CONFIG.corsOrigins }), express.json(), page)
  app.get(BASE_MAP_PATH, (_req, res) => res.type('json').send(baseMap))
  for (const { endpoint, serve } of [...deskRoutes, ...carRoutes, ...driverRoutes]) {
    app[endpoint.method](endpoint.path, async (req, res) => res.json(await serve(reach, req)))
  }
  return app.use(refuse)
}

/** The console has no sign-in, so it only ever listens on loopback. A call that comes while the cars are starting waits for them. */
export const startConsole = async (starting: Promise<Simulation>, port: number, links: Links): Promise<RunningConsole> => {
  const ready = starting.then(async (simulation) => {
    const api = simulation.backend.url
    const network = await startMobileNetwork(api)
    return { network, app: createConsole({ ...simulation, network, addresses: { ...links, api, mobileApi: network.url } }) }
  })
  const server = createServer(async (req, res) => (await ready).app(req, res))
  const [boundPort, { network }] = await Promise.all([listen(server, '127.0.0.1', port), ready])

  return {
    url: `http://127.0.0.1:${boundPort}`,
    close: () => {
      network.close()
      server.close().closeAllConnections()
    },
  }
}
