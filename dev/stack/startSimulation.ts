import { SECOND_MS } from '@hvilina/rules'
import type { City } from '../city/city'
import type { Router } from '../city/router'
import { createEcho } from '../fleet/echo'
import enlistCars from '../fleet/enlistCars'
import { type Fleet, startFleet } from '../fleet/startFleet'
import { type BackendOptions, type DevBackend, startBackend } from './startBackend'
import { restoreClock } from './storedClock'

/** How soon a car that was added in the back office comes to life. */
const ENLIST_MS = 5 * SECOND_MS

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
export const startSimulation = async (options: BackendOptions, city: City, route: Router): Promise<Simulation> => {
  const echo = createEcho()
  const backend = await startBackend({ ...options, adapt: (adapters) => ({ ...adapters, cars: echo.tap(adapters.cars) }) })
  const { ctx, clock } = backend
  await restoreClock(backend)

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
