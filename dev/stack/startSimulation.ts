import path from 'node:path'
import type { Config } from '@hvilina/backend/config/config'
import { SECOND_MS } from '@hvilina/rules'
import type { City } from '../city/city'
import { createRouter, type Router } from '../city/router'
import { createEcho } from '../fleet/echo'
import enlistCars from '../fleet/enlistCars'
import { type Fleet, startFleet } from '../fleet/startFleet'
import { type DevBackend, startBackend } from './startBackend'
import { restoreClock } from './storedClock'

/** How soon a car that was added in the back office comes to life. */
const ENLIST_MS = 5 * SECOND_MS

export interface SimulationOptions {
  config: Partial<Config> & Pick<Config, 'databaseUrl'>
  dataFolder: string
  city: City
  /** Runs before the cars start. */
  seed: (backend: DevBackend, route: Router) => Promise<unknown>
}

export interface Simulation {
  backend: DevBackend
  city: City
  fleet: Fleet
  route: Router
  /** Resolves once all that the cars have reported shows through the API. */
  settle: () => Promise<void>
  close: () => Promise<void>
}

/** The backend on its stand-ins, with a simulated car behind each car of its database. */
export const startSimulation = async ({ config, dataFolder, city, seed }: SimulationOptions): Promise<Simulation> => {
  const echo = createEcho()
  const backend = await startBackend({
    config,
    photoFolder: path.join(dataFolder, 'photos'),
    adapt: (adapters) => ({ ...adapters, cars: echo.tap(adapters.cars) }),
  })
  const { ctx, clock } = backend
  await restoreClock(backend)
  const route = createRouter(city.roads)
  await seed(backend, route)
  await backend.settle()

  const fleet = await startFleet(backend.brokerUrl, () => clock.now().getTime())
  const settle = (): Promise<void> => echo.heard(fleet).then(backend.settle)
  await echo.heard(fleet)
  await enlistCars(ctx.db, fleet)
  fleet.catchUp()
  await settle()
  const enlisting = setInterval(() => ctx.background.run('simulate new cars', () => enlistCars(ctx.db, fleet)), ENLIST_MS)

  return {
    backend,
    city,
    fleet,
    route,
    settle,
    close: async () => {
      clearInterval(enlisting)
      await fleet.stop()
      await backend.close()
    },
  }
}
