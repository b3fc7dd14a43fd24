import path from 'node:path'
import loadCity from '../city/loadCity'
import { createRouter } from '../city/router'
import { type Links, startConsole } from '../console/startConsole'
import { startRiders } from '../riders/startRiders'
import seedDatabase from '../seed/seedDatabase'
import type { DevSettings } from '../settings'
import type { DevClock } from '../standins/clock'
import { startBackend } from './startBackend'
import { type Simulation, startSimulation } from './startSimulation'

type StackSettings = Omit<DevSettings, 'DEV_APP_PORT' | 'DEV_OFFICE_PORT'>

interface StackOptions {
  /** For photos, and what the stand-ins keep between starts. */
  dataFolder: string
  /** This machine's address on the local network. With it, the backend serves that network too. */
  lanAddress?: string
  /** A built back office, for the backend to serve as it does in production. */
  officeFolder?: string
  clock?: DevClock
  links?: Links
}

export interface Stack extends Simulation {
  consoleUrl: string
}

/** All of the dev stack that runs in this process: the seeded backend, the simulated cars and the console. */
export const startStack = async (settings: StackSettings, options: StackOptions): Promise<Stack> => {
  const { dataFolder, lanAddress, officeFolder, clock, links = {} } = options
  const city = loadCity(settings.CITY_DIR)
  const route = createRouter(city.roads)
  const unseen = { config: { databaseUrl: settings.DATABASE_URL }, photoFolder: path.join(dataFolder, 'photos'), clock }

  // The seed gets a backend of its own on a free port, so that nobody meets a half-filled database at the real address.
  const seeder = await startBackend(unseen)
  await seedDatabase(seeder, settings.DEV_SEED, city, route).finally(seeder.close)

  const config = {
    ...unseen.config,
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    port: settings.PORT,
    publicUrl: `http://${lanAddress ?? '127.0.0.1'}:${settings.PORT}`,
    officeFolder,
  }
  const starting = startSimulation({ ...unseen, config }, city, route)
  const [simulation, devConsole] = await Promise.all([starting, startConsole(starting, settings.DEV_CONSOLE_PORT, links)])
  const stopRiders = settings.DEV_SEED === 'full' ? await startRiders(simulation) : null

  return {
    ...simulation,
    consoleUrl: devConsole.url,
    close: async () => {
      devConsole.close()
      await stopRiders?.()
      await simulation.close()
    },
  }
}
