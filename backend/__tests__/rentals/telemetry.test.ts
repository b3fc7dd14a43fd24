import { rentalApi } from '@hvilina/types'
import { book, finishTrip, startTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'
import { carState, northOf, noticeKinds, openAlerts } from './readings'

let linkIsUp = true
const world = useWorld({ adapt: (adapters) => ({ ...adapters, cars: { ...adapters.cars, isUp: () => linkIsUp } }) })

const stored = (car) => world.db.selectFrom('cars').selectAll().where('id', '=', car.id).executeTakeFirst()
const pass = (minutes) => world.backend.clock.advance(minutes * 60_000)
const inSeconds = (seconds) => new Date(+world.ctx.clock.now() + seconds * 1000).toISOString()

describe('reports', () => {
  test('an older one never overwrites a newer, and one from the future does not block the next', async () => {
    const car = await world.newCar()
    await car.report({ at: inSeconds(-1), fuelPct: 11 })
    expect((await stored(car)).fuelPct).toBe(80)
    await car.report({ at: inSeconds(86_400), fuelPct: 12 })
    await car.report({ fuelPct: 13.4 })
    expect((await stored(car)).fuelPct).toBe(13)
  })

  test('a jump decides nothing until the next report confirms it', async () => {
    const ride = await startTrip(world)
    await ride.car.report(PLACES.abroad)
    expect(await stored(ride.car)).toMatchObject(PLACES.centre)
    await ride.car.report(PLACES.outOfZone)
    expect(await ride.end()).toMatchObject({ state: 'finished', distanceKm: 0 })
    expect(await noticeKinds(world, ride)).toEqual([])
  })

  test('with no odometer, the distance comes from the track', async () => {
    const car = await world.newCar()
    await world.db.updateTable('cars').set({ odometerKm: null }).where('id', '=', car.id).execute()
    await car.become({ odometerKm: undefined })
    const ride = await startTrip(world, { car })
    for (const metres of [100, 200, 300, 200]) {
      pass(0.1)
      await car.report({ ...northOf(metres), ignitionOff: false })
    }
    expect((await ride.read()).distanceKm).toBe(0.4)
  })

  test('a real exit from the country gives one warning and one alert; noise at the border gives none', async () => {
    const ride = await startTrip(world)
    const at = (lng) => ({ lat: 54.5, lng, ignitionOff: false })
    const driveThrough = async (...longitudes) => {
      for (const lng of longitudes) {
        pass(1)
        await ride.car.report(at(lng))
      }
    }
    await ride.car.become(at(31.999))
    await driveThrough(32.001, 32.001, 31.999, 32.01, 31.999)
    expect(await noticeKinds(world, ride)).toEqual([])
    await driveThrough(32.01, 32.02, 31.999, 32.02, 32.03)
    expect([await noticeKinds(world, ride), await openAlerts(world, ride)]).toEqual([['zone_warning'], ['abroad']])
    await driveThrough(31.99, 31.98)
    expect(await openAlerts(world, ride)).toEqual([])
  })

  test('a car that moves after its trip raises an alert and touches no rental', async () => {
    const ride = await finishTrip(world)
    await ride.car.become(northOf(100))
    expect(await openAlerts(world, ride)).toEqual([])
    await ride.car.become({ ...PLACES.acrossTown, odometerKm: 10_005 })
    expect(await openAlerts(world, ride)).toEqual(['moving_unrented'])
    expect(await ride.read()).toEqual(ride.rental)
  })
})

describe('an idle car', () => {
  test.each([['low_fuel', { fuelPct: 9 }], ['unlocked', { locked: false }], ['outside_zone', PLACES.outOfZone]])(
    'is in service while it is %s',
    async (reason, fault) => {
      const car = await world.newCar()
      const healthy = { ...car.condition }
      await car.become(fault)
      expect(await carState(world, car)).toBe(`service ${reason}`)
      await car.become(healthy)
      expect(await carState(world, car)).toBe('free')
    },
  )

  test('is in service after 15 silent minutes, not counting an outage of the broker', async () => {
    const car = await world.newCar()
    const stateAfter = async (minutes) => {
      await world.backend.catchUp()
      pass(minutes)
      await world.backend.catchUp()
      return carState(world, car)
    }
    linkIsUp = false
    expect(await stateAfter(60)).toBe('free')
    linkIsUp = true
    expect([await stateAfter(14), await stateAfter(1)]).toEqual(['free', 'service silent'])
    await car.report()
    expect(await carState(world, car)).toBe('free')
  })
})

test('the fuel card opens under 30%, on record, and refuelling earns one bonus a trip', async () => {
  const { driver, car, params } = await startTrip(world, { car: await world.newCar({ fuelPinSealed: world.ctx.vault.seal('4821') }) })
  await car.become({ fuelPct: 30 })
  expect(await driver.refusal(rentalApi.fuelCard, { params })).toBe('409 enough_fuel')
  await car.become({ fuelPct: 29 })
  expect(await driver.ok(rentalApi.fuelCard, { params })).toEqual({ pin: '4821' })
  expect(await world.db.selectFrom('fuelCardViews').select('rentalId').execute()).toEqual([{ rentalId: params.id }])
  for (const fuelPct of [33, 95, 20, 95]) {
    await car.become({ fuelPct })
  }
  expect(await world.db.selectFrom('users').select('bonusBalance').where('id', '=', driver.id).execute()).toEqual([{ bonusBalance: 300 }])
})

describe('a problem report', () => {
  const report = ({ driver, params }) => driver.ok(rentalApi.reportProblem, { params, body: { kind: 'dirty' } })

  test('before the unlock makes the booking free and holds the car; the third in a week goes to an operator', async () => {
    const driver = await world.newDriver()
    for (const [outcome, costTotal] of [['free', 0], ['free', 0], ['review', 50]]) {
      const ride = await book(world, { driver })
      pass(20)
      expect(await report(ride)).toMatchObject({ state: 'cancelled', closedBy: 'problem', problem: { outcome }, costTotal })
      await ride.car.report()
      expect([await carState(world, ride.car), await openAlerts(world, ride)]).toEqual(['service problem', ['problem']])
    }
  })

  test.each([
    ['at 5 min and 100 m, and ended there', 5, 100, 100, 0],
    ['after 5 min', 5.5, 0, 0, 240],
    ['past 100 m', 5, 140, 140, 210],
    ['in time, by a driver who then drove on', 5, 0, 3000, 210],
  ])('%s', async (_, minutes, metres, endMetres, costTotal) => {
    const ride = await startTrip(world)
    pass(minutes)
    await ride.car.become(northOf(metres))
    await report(ride)
    pass(2)
    await ride.car.become(northOf(endMetres))
    expect(await ride.end()).toMatchObject({ costTotal, problem: { outcome: costTotal ? 'noted' : 'free' } })
  })
})
