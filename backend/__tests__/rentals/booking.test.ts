import { fleetApi, rentalApi } from '@hvilina/types'
import { book, finishTrip, newPhotoIds, startTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'
import { inTransaction } from '../../src/services/context'
import * as StaffRentalService from '../../src/services/rentals/StaffRentalService'
import { carState, northOf, noticeKinds } from './readings'

const world = useWorld()
const booking = (car, fields = {}) => ({ body: { carId: car.id, tariffId: 'economy-minute', ...fields } })

describe('booking', () => {
  test('of 50 drivers who book one car at once, one gets it', async () => {
    const car = await world.newCar()
    const drivers = await Promise.all(Array.from({ length: 50 }, () => world.newDriver()))
    const answers = await Promise.all(drivers.map((driver) => driver.call(rentalApi.book, booking(car))))
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1)
    expect(answers.filter(({ status, body }) => status === 409 && body.message === 'Car already taken')).toHaveLength(49)
  })

  test('the database itself allows one active rental a car and a driver, and keeps a closed one final', async () => {
    const [ride, other] = [await book(world), await book(world)]
    const { number, events, lines, ...row } = await world.db.selectFrom('rentals').selectAll().where('id', '=', ride.id).executeTakeFirst()
    await other.cancel()
    const copy = (columns) => world.db.insertInto('rentals').values({ ...row, id: 'copy', events: '[]', ...columns }).execute()
    await expect(copy({ userId: other.driver.id })).rejects.toThrow('one_active_rental_per_car')
    await expect(copy({ carId: other.car.id })).rejects.toThrow('one_active_rental_per_driver')
    await expect(world.db.updateTable('rentals').set({ costTotal: 1 }).where('id', '=', other.id).execute()).rejects.toThrow('final')
  })

  test('a repeated booking returns the first, and a second car is refused', async () => {
    const { id, driver, car } = await book(world)
    expect(await driver.ok(rentalApi.book, booking(car))).toMatchObject({ id, state: 'booked' })
    expect(await driver.refusal(rentalApi.book, booking(await world.newCar()))).toBe('409 rental_active')
    expect((await driver.ok(rentalApi.current)).rental.id).toBe(id)
  })

  test('each obstacle is named, and leaves the car free', async () => {
    const [car, driver] = [await world.newCar(), await world.newDriver()]
    expect(await world.guest.refusal(rentalApi.book, booking(car))).toBe('401 not_signed_in')
    expect(await (await world.newDriver({ card: 'none' })).refusal(rentalApi.book, booking(car))).toBe('409 no_card')
    expect(await driver.refusal(rentalApi.book, booking({ id: 'no-such-car' }))).toBe('404 not_found')
    expect(await driver.refusal(rentalApi.book, booking(car, { tariffId: 'comfort-minute' }))).toBe('400 wrong_tariff')
    expect(await driver.refusal(rentalApi.book, booking(car, { tariffId: 'economy-pass' }))).toBe('409 no_pass')
    expect(await driver.refusal(rentalApi.book, booking(car, { tariffId: 'economy-fix' }))).toBe('400 quote_needed')
    expect(await driver.refusal(rentalApi.book, booking(car, { extInsurance: 'yes' }))).toBe('400 invalid_input')
    expect(await carState(world, car)).toBe('free')
  })

  test('the public list holds free cars only, and no telematics id', async () => {
    const [ride, free] = [await book(world), await world.newCar()]
    const cars = await world.guest.ok(fleetApi.cars)
    expect(cars.find(({ id }) => id === free.id)).toMatchObject({ state: 'free', fuelPct: 80, rangeKm: 480, ...PLACES.centre })
    expect(JSON.stringify(cars)).not.toMatch(new RegExp(`${ride.car.id}|unit-`))
  })

  test('another driver\'s rental is not found', async () => {
    const [ride, stranger] = [await book(world), await world.newDriver()]
    for (const endpoint of [rentalApi.read, rentalApi.track, rentalApi.cancel]) {
      expect(await stranger.refusal(endpoint, { params: ride.params })).toBe('404 not_found')
    }
    expect(await stranger.refusal(rentalApi.command, ride.commandInput('unlock'))).toBe('404 not_found')
  })

  test('a driver who lets a car go twice in an hour waits 30 minutes for it', async () => {
    const { driver, car, cancel } = await book(world)
    await cancel()
    await world.advance({ minutes: 59 })
    await (await book(world, { driver, car })).cancel()
    await world.advance({ minutes: 29 })
    expect(await driver.refusal(rentalApi.book, booking(car))).toBe('409 car_cooldown')
    await world.advance({ minutes: 1 })
    expect(await driver.ok(rentalApi.book, booking(car))).toMatchObject({ state: 'booked' })
  })
})

describe('waiting', () => {
  test('cancelling at 15:00 is free and frees the car; at 15:01 it costs a minute', async () => {
    const [early, late] = [await book(world), await book(world)]
    await world.advance({ minutes: 15 })
    expect(await early.cancel()).toMatchObject({ state: 'cancelled', costTotal: 0, chargeStatus: 'paid', live: null })
    expect(await carState(world, early.car)).toBe('free')
    await world.advance({ seconds: 1 })
    expect(await late.read()).toMatchObject({ state: 'waiting_paid', costTotal: 10 })
    expect(await late.cancel()).toMatchObject({ waitPaidMin: 1, costTotal: 10 })
  })

  test('auto-cancel is stamped at its deadline however late the job runs', async () => {
    const ride = await book(world)
    await world.advance({ hours: 3 })
    const rental = await ride.read()
    expect(rental).toMatchObject({ state: 'cancelled', closedBy: 'timeout', costTotal: 200, chargeStatus: 'paid' })
    expect(Date.parse(rental.endedAt) - Date.parse(rental.bookedAt)).toBe(35 * 60_000)
    expect([await carState(world, ride.car), await noticeKinds(world, ride)]).toEqual(['free', ['booking_cancelled']])
  })

  test('the driver is told once before free waiting ends, before auto-cancel, and after two hours parked', async () => {
    const [waiting, parked] = [await book(world), await startTrip(world)]
    await parked.command('lock')
    for (const minutes of [12, 1, 19, 1, 87, 60]) {
      await world.advance({ minutes })
    }
    expect(await noticeKinds(world, waiting)).toEqual(['free_wait_ending', 'auto_cancel_soon', 'booking_cancelled'])
    expect(await noticeKinds(world, parked)).toEqual(['parked_long'])
  })

  test('arriving at 14:00 and unlocking at 21:00 costs one minute of waiting', async () => {
    const ride = await book(world)
    await world.advance({ minutes: 14 })
    await ride.inspect()
    await world.advance({ minutes: 7 })
    expect((await ride.read()).state).toBe('inspecting')
    expect((await ride.command('unlock')).rental).toMatchObject({ state: 'driving', waitPaidMin: 1, costTotal: 10 })
  })

  test('auto-cancel racing Cancel and Unlock has one outcome, and an open car is never free', async () => {
    const rides = []
    for (let count = 0; count < 8; count += 1) {
      rides.push(await book(world))
      await rides[count].inspect()
    }
    await world.advance({ minutes: 40, seconds: -0.001 })
    await Promise.all(rides.flatMap((ride, index) => {
      const calls = [[rentalApi.command, ride.commandInput('unlock')], [rentalApi.cancel, { params: ride.params }]]
      return (index % 2 ? calls : calls.reverse()).map((call) => ride.driver.call(...call).then(() => {
        world.backend.clock.advance(1)
        return world.backend.catchUp()
      }))
    }))
    for (const ride of rides) {
      const { state, waitPaidMin } = await ride.read()
      expect(['cancelled free true 20', 'driving in_trip false 20'])
        .toContain([state, await carState(world, ride.car), ride.car.condition.locked, waitPaidMin].join(' '))
    }
  })
})

describe('inspection', () => {
  test('the driver must be within 50 m, and 50 counts', async () => {
    const { driver, params } = await book(world)
    expect((await driver.call(rentalApi.arrive, { params, body: northOf(51) })).body)
      .toMatchObject({ code: 'too_far', message: 'You are 51 m from the car. Come within 50 m.' })
    expect((await driver.ok(rentalApi.arrive, { params, body: northOf(50) })).state).toBe('inspecting')
  })

  test('the car stays shut until four new photos of the driver\'s own are in, and they can\'t be replaced', async () => {
    const { driver, params, commandInput, car } = await book(world)
    const inspection = (photoIds) => ({ params, body: { photoIds, noNewDamage: true } })
    const [a, b, c, d, e] = await newPhotoIds(world, driver, 5)
    const [foreign] = await newPhotoIds(world, await world.newDriver())
    await driver.ok(rentalApi.arrive, { params, body: PLACES.centre })

    expect(await driver.refusal(rentalApi.inspect, inspection([a, b, c]))).toBe('400 invalid_input')
    expect(await driver.refusal(rentalApi.inspect, inspection([a, b, c, c]))).toBe('400 bad_photos')
    expect(await driver.refusal(rentalApi.inspect, inspection([a, b, c, foreign]))).toBe('400 bad_photos')
    expect(await driver.refusal(rentalApi.command, commandInput('unlock'))).toBe('409 not_inspected')
    expect(car.received).toEqual([])

    expect((await driver.ok(rentalApi.inspect, inspection([a, b, c, d]))).inspected).toBe(true)
    expect((await driver.ok(rentalApi.inspect, inspection([a, b, c, d]))).inspected).toBe(true)
    expect(await driver.refusal(rentalApi.inspect, inspection([a, b, c, e]))).toBe('409 wrong_state')
  })
})

describe('Fix quotes', () => {
  const quoteFor = async (pin = northOf(4000)) => {
    const [driver, car] = [await world.newDriver(), await world.newCar()]
    const { body } = await driver.call(rentalApi.quote, { body: { carId: car.id, ...pin } })
    return { driver, car, quote: body, tariffId: 'economy-fix', quoteId: body.id }
  }

  test('a quote belongs to one driver and car, and lasts five minutes', async () => {
    const { driver, car, quote, ...fix } = await quoteFor()
    expect(quote).toMatchObject({ quotedMin: 19, price: 570 })
    expect(await (await world.newDriver()).refusal(rentalApi.book, booking(car, fix))).toBe('409 quote_expired')
    expect(await driver.refusal(rentalApi.book, booking(await world.newCar(), fix))).toBe('409 quote_expired')
    await world.advance({ minutes: 5, seconds: 1 })
    expect(await driver.refusal(rentalApi.book, booking(car, fix))).toBe('409 quote_expired')
  })

  test.each(['outOfZone', 'noParking'])('a pin at %s is refused', async (place) => {
    expect((await quoteFor(PLACES[place])).quote.code).toBe('bad_destination')
  })

  test('the price holds at the pin, and elsewhere the minute price applies if it is higher', async () => {
    const [atPin, elsewhere] = [await startTrip(world, await quoteFor()), await startTrip(world, await quoteFor())]
    await world.advance({ minutes: 24 })
    await atPin.car.become(northOf(3500))
    expect([await atPin.end(), await elsewhere.end()]).toMatchObject([{ fixQuote: 570, costTotal: 570 }, { costTotal: 720 }])
  })

  test.each([
    ['has been silent since it set off', null, 570],
    ['was last heard on its way', { ...northOf(3000), ignitionOff: false }, 570],
    ['has just been heard standing elsewhere', northOf(3000), 720],
  ])('staff end a trip whose car %s', async (_, lastReport, costTotal) => {
    const ride = await startTrip(world, await quoteFor())
    world.backend.clock.advance(24 * 60_000)
    await (lastReport && ride.car.become(lastReport))
    await inTransaction(world.ctx, (tx) => StaffRentalService.close(tx, ride.id))
    expect(await ride.read()).toMatchObject({ state: 'finished', costTotal })
  })

  test('the price holds where the End itself is the first word from the pin, too sudden to be believed', async () => {
    const ride = await startTrip(world, await quoteFor())
    await world.advance({ minutes: 24 })
    Object.assign(ride.car.condition, northOf(4000))
    expect(await ride.end()).toMatchObject({ costTotal: 570 })
  })
})

test('history pages from the newest rental to the oldest, and a trip can be rated again', async () => {
  const { driver, params, id } = await finishTrip(world)
  const ids = [id]
  while (ids.length < 22) {
    ids.unshift((await (await book(world, { driver })).cancel()).id)
  }
  await driver.ok(rentalApi.rate, { params, body: { stars: 2 } })
  await driver.ok(rentalApi.rate, { params, body: { stars: 5, comment: ' Clean ' } })

  const { body: first, headers } = await driver.call(rentalApi.history, { query: {} })
  expect(headers['content-encoding']).toBe('gzip')
  const second = await driver.ok(rentalApi.history, { query: { cursor: first.next } })
  expect([...first.items, ...second.items].map((rental) => rental.id)).toEqual(ids)
  expect(second).toMatchObject({ next: null, items: [{ rating: null }, { rating: { stars: 5, comment: 'Clean' } }] })
})
