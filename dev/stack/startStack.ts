import loadCity from '../city/loadCity'
import type { Addresses } from '../console/consoleApi'
import { startConsole } from '../console/startConsole'
import { startRiders } from '../riders/startRiders'
import seedDatabase from '../seed/seedDatabase'
import type { DevSettings } from '../settings'
import { type Simulation, startSimulation } from './startSimulation'

type StackSettings = Omit<DevSettings, 'DEV_APP_PORT' | 'DEV_OFFICE_PORT'>

export interface StackOptions {
  /** For photos, and what the stand-ins keep between starts. */
  dataFolder: string
  /** This machine's address on the local network. With it, the backend serves that network too. */
  lanAddress?: string
  /** A built back office, for the backend to serve as it does in production. */
  officeFolder?: string
  /** For the console to link to. */
  links?: Pick<Addresses, 'app' | 'office'>
}

export interface Stack extends Simulation {
  consoleUrl: string
}

/** All of the dev stack that runs in this process: the seeded backend, the simulated cars and the console. */
export const startStack = async (settings: StackSettings, options: StackOptions): Promise<Stack> => {
  const { dataFolder, lanAddress, officeFolder, links = {} } = options
  const city = loadCity(settings.CITY_DIR)
  const config = {
    databaseUrl: settings.DATABASE_URL,
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    port: settings.PORT,
    publicUrl: `http://${lanAddress ?? '127.0.0.1'}:${settings.PORT}`,
    officeFolder,
  }
  const simulation = await startSimulation({
    config, dataFolder, city, seed: (backend, route) => seedDatabase(backend, settings.DEV_SEED, city, route),
  })
  const devConsole = await startConsole(simulation, settings.DEV_CONSOLE_PORT, links)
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
