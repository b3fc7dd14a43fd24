import { useWorld } from '@hvilina/test/support/world'
import { radarApi } from '@hvilina/types'
import * as RadarService from '../src/services/radar/RadarService'

const world = useWorld()

const DEGREES_PER_M = 1 / 111_195

// Each test has a street of its own, out of the range of the others' cars.
let streets = 0
const newStreet = () => ({ lat: 53.88 + 0.015 * streets++, lng: 27.6 })
const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres * DEGREES_PER_M, lng })

const startRadar = async (point, carClass = 'economy') => {
  const driver = await world.newDriver()
  await driver.ok(radarApi.start, { body: { ...point, class: carClass } })
  return driver
}

const matchesOf = (driver) =>
  world.db.selectFrom('notices').select(['carId', 'blanks']).where('userId', '=', driver.id).where('kind', '=', 'radar_match').execute()

test('a radar passes over other classes, cars in service and cars past 500 m, and tells once of the car that fits', async () => {
  const home = newStreet()
  const driver = await startRadar(home)
  await world.newCar({ ...home, class: 'premium' })
  await world.newCar({ ...home, hold: 'staff' })
  await world.newCar(northOf(home, 501))
  await world.advance({ seconds: 5 })
  expect(await matchesOf(driver)).toEqual([])

  const car = await world.newCar(northOf(home, 500))
  await world.advance({ seconds: 5 })
  await world.advance({ seconds: 5 })
  expect(await matchesOf(driver)).toEqual([{ carId: car.id, blanks: { model: 'Volkswagen Polo', metres: 500 } }])
  expect(await driver.ok(radarApi.read)).toEqual({ radar: null })
})

test('sweeps that run together name the nearest car, once', async () => {
  const home = newStreet()
  await world.newCar(northOf(home, 300))
  // Farther in degrees, and nearer in metres.
  const nearest = await world.newCar({ ...home, lng: home.lng + 400 * DEGREES_PER_M })
  const driver = await startRadar(home)
  await Promise.all([1, 2, 3].map(() => RadarService.sweep(world.ctx)))
  expect(await matchesOf(driver)).toMatchObject([{ carId: nearest.id }])
})

test('a radar runs for an hour', async () => {
  const home = newStreet()
  const driver = await startRadar(home)
  await world.advance({ minutes: 59 })
  expect((await driver.ok(radarApi.read)).radar).toMatchObject({ ...home, class: 'economy' })

  await world.advance({ minutes: 1 })
  await world.newCar(home)
  await world.advance({ seconds: 5 })
  expect(await driver.ok(radarApi.read)).toEqual({ radar: null })
  expect(await matchesOf(driver)).toEqual([])
})

test('a new radar replaces the running one, and stopping it leaves other drivers\' alone', async () => {
  const home = newStreet()
  const [driver, neighbour] = [await startRadar(home), await startRadar(home)]
  await driver.ok(radarApi.start, { body: { ...home, class: 'comfort' } })
  expect((await driver.ok(radarApi.read)).radar.class).toBe('comfort')

  await driver.ok(radarApi.stop)
  expect(await driver.ok(radarApi.read)).toEqual({ radar: null })
  expect((await neighbour.ok(radarApi.read)).radar.class).toBe('economy')
})
