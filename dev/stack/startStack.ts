import loadCity from '../city/loadCity'
import type { Addresses } from '../console/consoleApi'
import { startConsole } from '../console/startConsole'
import seedDatabase from '../seed/seedDatabase'
import type { DevSettings } from '../settings'
import { type Simulation, startSimulation } from './startSimulation'

type StackSettings = Omit<DevSettings, 'DEV_APP_PORT' | 'DEV_OFFICE_PORT'>

export interface StackOptions {
  /** For photos, and what the stand-ins keep between starts. */
  dataFolder: string
  /** This machine's address on the local network. With it, the backend serves that network too. */
  lanAddress?: string
  /** For the console to link to. */
  links?: Pick<Addresses, 'app' | 'office'>
}

export interface Stack extends Simulation {
  consoleUrl: string
}

/** All of the dev stack that runs in this process: the seeded backend, the simulated cars and the console. */
export const startStack = async (settings: StackSettings, { dataFolder, lanAddress, links = {} }: StackOptions): Promise<Stack> => {
  const city = loadCity(settings.CITY_DIR)
  const config = {
    databaseUrl: settings.DATABASE_URL,
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    port: settings.PORT,
    publicUrl: `http://${lanAddress ?? '127.0.0.1'}:${settings.PORT}`,
  }
  const simulation = await startSimulation({ config, dataFolder, city, seed: (backend) => seedDatabase(backend, city) })
  const devConsole = await startConsole(simulation, settings.DEV_CONSOLE_PORT, links)

  return {
    ...simulation,
    consoleUrl: devConsole.url,
    close: async () => {
      devConsole.close()
      await simulation.close()
    },
  }
}
