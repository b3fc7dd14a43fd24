import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { type ApiClient, createApiClient } from '@hvilina/dev/apiClient'
import { type CarChange, consoleApi } from '@hvilina/dev/console/consoleApi'
import { type BookingChoice, createRider, type Rider } from '@hvilina/dev/riders/rider'
import type { DevSettings } from '@hvilina/dev/settings'
import { type Stack, startStack } from '@hvilina/dev/stack/startStack'
import { createDevClock } from '@hvilina/dev/standins/clock'
import { dropDatabase } from '@hvilina/dev/standins/database'
import { type Car, type CarClass, fleetApi, type InputOf, type Rental, type User } from '@hvilina/types'
import { test as base } from '@playwright/test'
import { newDatabaseUrl } from '../../support/testDatabase'
import { OFFICE_FOLDER } from './builds'

export interface Driver extends Rider, Pick<User, 'id' | 'phone'> {
  token: string
  /** Books, inspects and unlocks. */
  startTrip: (car: Car, choice?: BookingChoice) => Promise<Rental>
}

interface TestFixtures {
  /** Calls `consoleApi`. */
  desk: ApiClient
  /** Calls the driver API as a guest. */
  api: ApiClient
  newDriver: (options?: InputOf<typeof consoleApi.addDriver>['body']) => Promise<Driver>
  /** A free car that no other test has had, after the given change. */
  newCar: (options?: CarChange & { class?: CarClass }) => Promise<Car>
  /** Stops the clock and winds it on, so that prices come out exact. `skip(0)` only stops it. */
  skip: (minutes: number) => Promise<unknown>
}

interface WorkerFixtures {
  seed: DevSettings['DEV_SEED']
  /** The time that the stack's clock starts at. */
  startsAt: number | undefined
  stack: Stack
}

const usedCars = new Set<string>()

export const test = base.extend<TestFixtures, WorkerFixtures>({
  seed: ['minimal', { scope: 'worker', option: true }],
  startsAt: [undefined, { scope: 'worker', option: true }],

  stack: [async ({ seed, startsAt }, use) => {
    const settings = { DATABASE_URL: newDatabaseUrl(), PORT: 0, DEV_CONSOLE_PORT: 0, DEV_SEED: seed }
    const dataFolder = await mkdtemp(path.join(tmpdir(), 'hvilina-'))
    await startStack(settings, { dataFolder, officeFolder: OFFICE_FOLDER, clock: createDevClock(startsAt) })
      .then((stack) => use(stack).then(stack.close))
      .finally(() => Promise.all([dropDatabase(settings.DATABASE_URL), rm(dataFolder, { recursive: true })]))
  }, { scope: 'worker', timeout: 180_000 }],

  desk: [async ({ stack }, use) => {
    const desk = createApiClient(stack.consoleUrl)
    await use(desk)
    await desk(consoleApi.setNetwork, { body: { signal: 'good' } })
    await desk(consoleApi.setClock, { body: { frozen: false } })
  }, { auto: true }],

  api: ({ stack }, use) => use(createApiClient(stack.backend.url)),

  newDriver: ({ stack, desk }, use) => use(async (body = {}) => {
    const { token, user: { id, phone } } = await desk(consoleApi.addDriver, { body })
    const rider = createRider(stack.backend.url, token)
    const startTrip: Driver['startTrip'] = async (car, choice) => rider.command(await rider.inspect(await rider.book(car, choice)), 'unlock')
    return { id, phone, token, ...rider, startTrip }
  }),

  newCar: ({ api, desk }, use) => use(async ({ class: carClass = 'economy', ...body } = {}) => {
    const car = (await api(fleetApi.cars)).find((free) => free.class === carClass && !usedCars.has(free.id))!
    usedCars.add(car.id)
    const { lat, lng, fuelPct } = await desk(consoleApi.changeCar, { params: car, body })
    return { ...car, lat, lng, fuelPct }
  }),

  skip: ({ desk }, use) => use((minutes) => desk(consoleApi.setClock, { body: { frozen: true, advanceSeconds: minutes * 60 } })),
})
