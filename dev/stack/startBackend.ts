import folderPhotoStore from '@hvilina/backend/adapters/folderPhotoStore'
import httpPaymentProvider from '@hvilina/backend/adapters/httpPaymentProvider'
import httpPurchaseVerifier from '@hvilina/backend/adapters/httpPurchaseVerifier'
import { connectCarLink } from '@hvilina/backend/adapters/mqttCarLink'
import type { Config } from '@hvilina/backend/config/config'
import type { Adapters } from '@hvilina/backend/ports/index'
import { type RunningServer, startServer } from '@hvilina/backend/server'
import { createLogger, type Logger } from '@hvilina/backend/utils/logger'
import { BELARUS } from '@hvilina/types'
import { startBroker } from '../standins/broker'
import choresInPlace from '../standins/choresInPlace'
import { createDevClock, type DevClock } from '../standins/clock'
import { createDatabaseIfMissing } from '../standins/database'
import { type LocalProvider, startProvider } from '../standins/provider/startProvider'
import { createSmsInbox, type SmsInbox } from '../standins/smsInbox'
import { startVerifier } from '../standins/store/startVerifier'

export const DEV_CONFIG: Omit<Config, 'databaseUrl'> = {
  host: '127.0.0.1',
  port: 0,
  publicUrl: 'http://localhost',
  databasePoolSize: 10,
  secret: 'a secret for development only, known to everyone',
  country: BELARUS,
  seller: { name: 'Hvilina (a made-up seller)', taxId: '000000000', address: '1 Made-up Street, Minsk', email: 'hello@hvilina.example' },
  vatPct: 20,
  trustedProxies: 0,
  corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
  // Every simulated driver calls from one address.
  sharedLimitScale: 100_000,
}

export interface BackendOptions {
  config: Partial<Config> & Pick<Config, 'databaseUrl'>
  photoFolder: string
  clock?: DevClock
  log?: Logger
  /** Wraps or replaces adapters, to watch them or make them fail. */
  adapt?: (adapters: Adapters) => Adapters
}

export interface DevBackend extends RunningServer {
  url: string
  brokerUrl: string
  clock: DevClock
  sms: SmsInbox
  provider: LocalProvider
}

/** The real backend, with a stand-in for everything outside it except PostgreSQL. */
export const startBackend = async (options: BackendOptions): Promise<DevBackend> => {
  const { clock = createDevClock(), log = createLogger('warn'), adapt = (adapters) => adapters } = options
  const config = { ...DEV_CONFIG, ...options.config }
  await createDatabaseIfMissing(config.databaseUrl)

  const broker = await startBroker()
  const cars = await connectCarLink(broker.url, log)
  const sms = createSmsInbox()
  const provider = await startProvider(config, log)
  const verifier = await startVerifier()
  const closeStandins = async (): Promise<void> => {
    await cars.close()
    await Promise.all([broker.close(), provider.close(), verifier.close()])
  }

  const adapters = adapt({
    clock,
    cars,
    sms,
    photos: folderPhotoStore(options.photoFolder),
    payments: httpPaymentProvider(provider),
    runChore: choresInPlace,
    purchases: httpPurchaseVerifier(verifier),
  })
  const server = await startServer(config, adapters, log).catch(async (error: unknown) => {
    await closeStandins()
    throw error
  })
  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    brokerUrl: broker.url,
    clock,
    sms,
    provider,
    close: () => server.close().then(closeStandins),
  }
}
