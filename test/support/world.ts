import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createDevClock } from '@hvilina/dev/standins/clock'
import { dropDatabase } from '@hvilina/dev/standins/database'
import { startBackend } from '@hvilina/dev/stack/startBackend'
import { createTestDriver } from '@hvilina/dev/stack/testDrivers'
import { createApiClient } from './apiClient'
import { seedTestCity } from './testCity'
import { newDatabaseUrl } from './testDatabase'
import { createTestFleet } from './testFleet'

/** The real backend on a database of its own, with a stopped clock, the test city and no cars or drivers yet. */
export const startWorld = async ({ config = {}, adapt = (adapters) => adapters, emptyCity = false } = {}) => {
  const databaseUrl = newDatabaseUrl()
  const photoFolder = await mkdtemp(path.join(tmpdir(), 'hvilina-photos-'))
  const clock = createDevClock()
  clock.setFrozen(true)
  const logged = []
  const log = Object.fromEntries(['error', 'warn', 'info'].map((level) => [level, (message, facts) => logged.push({ level, message, ...facts })]))
  const fleet = createTestFleet()

  const backend = await startBackend({
    config: { databaseUrl, ...config },
    photoFolder,
    clock,
    log,
    adapt: (adapters) => adapt({ ...adapters, cars: fleet.tap(adapters.cars) }),
  })
  if (!emptyCity) {
    await seedTestCity(backend.ctx.db)
  }
  await fleet.connect(backend)
  await backend.settle()

  const clientWith = (headers) => createApiClient(backend.url, headers)
  return {
    backend,
    ctx: backend.ctx,
    db: backend.ctx.db,
    databaseUrl,
    photoFolder,
    logged,
    clientWith,
    guest: clientWith({}),
    newCar: fleet.add,
    /** An approved driver with a card that works, unless `options` say otherwise, and an API client signed in as them. */
    newDriver: async (options?) => {
      const driver = await createTestDriver(backend, options)
      return { ...driver, ...clientWith({ Authorization: `Bearer ${driver.token}` }) }
    },
    /** Winds the clock on; the cars report, and then the due jobs run. */
    advance: async ({ days = 0, hours = 0, minutes = 0, seconds = 0 }) => {
      clock.advance((((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000)
      await fleet.reportAll()
      await backend.catchUp()
    },
    close: async () => {
      await fleet.close()
      await backend.close()
      await Promise.all([dropDatabase(databaseUrl), rm(photoFolder, { recursive: true })])
    },
  }
}

/** One world for a test file. A test fails if the backend logs an error that the test does not take out of `logged`. */
export const useWorld = (options?) => {
  const world = {} as Awaited<ReturnType<typeof startWorld>>
  beforeAll(async () => {
    Object.assign(world, await startWorld(options))
  })
  afterEach(() => expect(world.logged.splice(0).filter(({ level }) => level === 'error')).toEqual([]))
  afterAll(() => world.close())
  return world
}
