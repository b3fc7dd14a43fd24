import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { metresBetween } from '@hvilina/rules'
import { newDatabaseUrl } from '@hvilina/test/support/testDatabase'
import { accountApi, fleetApi, rentalApi, systemApi } from '@hvilina/types'
import { createApiClient } from '../apiClient'
import { LANDMARKS } from '../city/landmarks'
import { consoleApi } from '../console/consoleApi'
import { createRider } from '../riders/rider'
import { startStack } from '../stack/startStack'
import { dropDatabase } from '../standins/database'
import { TEST_DRIVERS } from '../testLogins'

const settings = { DATABASE_URL: newDatabaseUrl(), PORT: 0, DEV_CONSOLE_PORT: 0, DEV_SEED: 'minimal' }
const dataFolder = mkdtempSync(path.join(tmpdir(), 'hvilina-'))
let stack
let seededCars
let unusedCars

const desk = (...call) => createApiClient(stack.consoleUrl)(...call)
const api = (...call) => createApiClient(stack.backend.url)(...call)
const skip = (minutes) => desk(consoleApi.setClock, { body: { advanceSeconds: minutes * 60 } })
const listed = async ({ id }) => (await api(fleetApi.cars)).find((car) => car.id === id)

const newDriver = async (body = {}) => {
  const { token, user } = await desk(consoleApi.addDriver, { body })
  return { ...user, token, ...createRider(stack.backend.url, token) }
}

const startTrip = async (driver, car = unusedCars.pop()) => driver.command(await driver.inspect(await driver.book(car)), 'unlock')

beforeAll(async () => {
  stack = await startStack(settings, { dataFolder })
  seededCars = await api(fleetApi.cars)
  unusedCars = seededCars.filter((car) => car.class === 'economy')
  await desk(consoleApi.setClock, { body: { frozen: true } })
})

afterAll(async () => {
  await stack.close()
  await dropDatabase(settings.DATABASE_URL)
  rmSync(dataFolder, { recursive: true })
})

describe('the minimal seed', () => {
  it('has 650 free cars, and four tariffs in each of their three classes', async () => {
    expect(seededCars).toHaveLength(650)
    expect(new Set(seededCars.map((car) => car.class)).size).toBe(3)
    expect(await api(fleetApi.tariffs)).toHaveLength(12)
  })

  it('has a test driver, whose code the inbox finds however the number is typed', async () => {
    const { phone } = TEST_DRIVERS[0]
    await api(accountApi.requestCode, { body: { phone } })
    const [{ text }] = await desk(consoleApi.sms, { query: { phone: '8 029 100-00-01' } })
    const { user } = await api(accountApi.verifyCode, { body: { phone, code: /\d{6}/.exec(text)[0] } })
    expect(user).toMatchObject({ status: 'approved', hasCard: true })
  })
})

describe('drivers', () => {
  it('pay with the Pass, the bonuses and the cards that the console gave them', async () => {
    const driver = await newDriver({ card: 'declined', bonusBalance: 70 })
    await desk(consoleApi.addCard, { params: driver, body: { outcome: 'ok' } })
    await desk(consoleApi.addPass, { params: driver, body: { class: 'economy', minutes: 30 } })
    const rental = await startTrip(driver)
    await skip(40)

    expect(await driver.command(rental, 'end')).toMatchObject({ passMinUsed: 30, costTotal: 300, bonusUsed: 70 })
    expect(await desk(consoleApi.charges, { params: driver }))
      .toEqual([{ amount: 230, status: 'declined' }, { amount: 230, status: 'captured' }])
  })
})

describe('cars', () => {
  it('show where they were put as soon as the console answers', async () => {
    const car = unusedCars.pop()
    await desk(consoleApi.changeCar, { params: car, body: { ...LANDMARKS.airport, fuelPct: 44 } })
    expect(await listed(car)).toMatchObject({ ...LANDMARKS.airport, fuelPct: 44 })
  })

  it('send one false report, and stay as they were', async () => {
    const car = unusedCars.pop()
    await desk(consoleApi.sendTelemetry, { params: car, body: { fuelPct: 3 } })
    expect(await listed(car)).toBeUndefined()
    await skip(1)
    expect(await listed(car)).toMatchObject({ fuelPct: car.fuelPct })
  })

  it('refuse when told to', async () => {
    const driver = await newDriver()
    const { id, carId } = await startTrip(driver)
    await desk(consoleApi.changeCar, { params: { id: carId }, body: { reply: 'refuse', delayMs: 20 } })
    const body = { carId, rentalId: id, command: 'lock', requestId: randomUUID() }
    expect(await driver.call(rentalApi.command, { params: { id }, body })).toMatchObject({ ok: false, reason: 'car_refused' })
  })

  it('drive as the clock is wound: a trip cannot end in Barysaw, and can at the airport', async () => {
    const driver = await newDriver()
    const rental = await startTrip(driver)
    const driveTo = (body) => desk(consoleApi.drive, { params: rental.car, body }).then(() => skip(120))

    await driveTo(LANDMARKS.barysaw)
    await expect(driver.command(rental, 'end')).rejects.toThrow(/zone/)
    await driveTo(LANDMARKS.airport)
    const { distanceKm } = await driver.command(rental, 'end')

    const straightKm = (metresBetween(rental.live, LANDMARKS.barysaw) + metresBetween(LANDMARKS.barysaw, LANDMARKS.airport)) / 1000
    expect(distanceKm).toBeGreaterThan(straightKm)
    expect((await driver.call(rentalApi.track, { params: rental })).length).toBeGreaterThan(500)
  })

  it('all stay on the map when a day is skipped', async () => {
    const before = await api(fleetApi.cars)
    await skip(24 * 60)
    expect(await api(fleetApi.cars)).toHaveLength(before.length)
  })
})

it('cuts and restores the phone\'s signal', async () => {
  const phone = createApiClient((await desk(consoleApi.addresses)).mobileApi)
  await desk(consoleApi.setNetwork, { body: { signal: 'none' } })
  await expect(phone(systemApi.health)).rejects.toMatchObject({ code: 'ECONNRESET' })
  await desk(consoleApi.setNetwork, { body: { signal: 'good' } })
  expect(await phone(systemApi.health)).toMatchObject({ ok: true })
})

it('refuses bad input, and names it', async () => {
  await expect(desk(consoleApi.setClock, { body: { advanceSeconds: -1 } })).rejects.toThrow(/advanceSeconds/)
  await expect(desk(consoleApi.changeCar, { params: seededCars[0], body: { fuel: 5 } })).rejects.toThrow(/"fuel"/)
  await expect(desk(consoleApi.car, { params: { id: 'none' } })).rejects.toMatchObject({ cause: { status: 404 } })
})

it('carries on after a restart with the same clock, cars and cards', async () => {
  const driver = await newDriver()
  const rental = await startTrip(driver)
  await desk(consoleApi.changeCar, { params: rental.car, body: LANDMARKS.station })
  const { now } = await skip(600)

  await stack.close()
  stack = await startStack(settings, { dataFolder })

  expect(Date.parse((await desk(consoleApi.clock)).now)).toBeGreaterThanOrEqual(Date.parse(now))
  expect(await desk(consoleApi.car, { params: rental.car })).toMatchObject({ ...LANDMARKS.station, locked: false })
  const { costTotal } = await createRider(stack.backend.url, driver.token).command(rental, 'end')
  expect(await desk(consoleApi.charges, { params: driver })).toEqual([{ amount: costTotal, status: 'captured' }])
})
