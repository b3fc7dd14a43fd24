import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import folderPhotoStore from '@hvilina/backend/adapters/folderPhotoStore'
import httpPaymentProvider from '@hvilina/backend/adapters/httpPaymentProvider'
import { createDb, createPool } from '@hvilina/backend/models/database'
import { createLogger } from '@hvilina/backend/utils/logger'
import { createRandom } from '@hvilina/dev/random'
import { DEV_CONFIG } from '@hvilina/dev/stack/startBackend'
import { startBroker } from '@hvilina/dev/standins/broker'
import { dropDatabase } from '@hvilina/dev/standins/database'
import { startProvider } from '@hvilina/dev/standins/provider/startProvider'
import { startVerifier } from '@hvilina/dev/standins/store/startVerifier'
import { newDatabaseUrl } from '../../support/testDatabase'
import { startBackends } from './backends'
import { startFleet } from './fleet'
import { populate } from './populate'
import { sharedClock } from './sharedClock'
import { startProxy } from './tcpProxy'

const POSTGRES_PORT = 5432

/** Everything that the run happens on, for as long as `use` takes. Only the backends go through the proxies. */
export const withRig = async (plan, tally, use) => {
  const opened = []
  const keep = (part) => {
    opened.unshift(part)
    return part
  }
  const randomFor = (name) => createRandom(`${plan.seed} ${name}`)
  const log = createLogger('error')
  const config = { ...DEV_CONFIG, corsOrigins: [], databasePoolSize: 6, databaseUrl: newDatabaseUrl() }
  const photoFolder = await mkdtemp(path.join(tmpdir(), 'hvilina-faults-'))
  const clockFile = path.join(photoFolder, 'clock')
  const clock = sharedClock(clockFile)

  try {
    keep({ close: () => Promise.all([dropDatabase(config.databaseUrl), rm(photoFolder, { recursive: true })]) })
    const { cars, ...people } = await populate({ config, photoFolder, log }, plan.drivers)
    const db = createDb(createPool(config.databaseUrl, 4, log))
    keep({ close: () => db.destroy() })
    const provider = keep(await startProvider(config, log))
    const verifier = keep(await startVerifier())
    const broker = keep(await startBroker())
    const databaseProxy = keep(await startProxy(config.databaseUrl, POSTGRES_PORT))
    const brokerProxy = keep(await startProxy(broker.url))
    const fleet = keep(await startFleet(broker.url, cars, { clock, tally, randomFor }))
    const backends = keep(await startBackends(
      { config: { ...config, databaseUrl: databaseProxy.url }, brokerUrl: brokerProxy.url, provider, verifier, photoFolder, clockFile },
      { tally, random: randomFor('backends') },
    ))
    const outside = { payments: httpPaymentProvider(provider), photos: folderPhotoStore(photoFolder) }
    return await use({ ...people, ...outside, db, clock, tally, randomFor, fleet, backends, databaseProxy, brokerProxy })
  } finally {
    for (const part of opened) {
      await part.close()
    }
  }
}
