import { randomUUID } from 'node:crypto'
import { rentalApi } from '@hvilina/types'
import { book, startTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { until } from '@hvilina/test/support/until'
import { useWorld } from '@hvilina/test/support/world'
import * as CommandService from '../../src/services/cars/CommandService'
import { inTransaction } from '../../src/services/context'
import * as StaffRentalService from '../../src/services/rentals/StaffRentalService'
import { carState, northOf, noticeKinds, openAlerts } from './readings'

let linkIsUp = true
const world = useWorld({
  adapt: (adapters) => ({ ...adapters, cars: { ...adapters.cars, send: (...command) => linkIsUp && adapters.cars.send(...command) } }),
})

const inspected = async (options?) => {
  const ride = await book(world, options)
  await ride.inspect()
  return ride
}

/** Winds the clock on with no car reporting and no job running. */
const pass = (minutes) => world.backend.clock.advance(minutes * 60_000)

describe('a trip', () => {
  test('20 minutes of driving and 5 parked cost 650, at the prices of the booking', async () => {
    const ride = await startTrip(world)
    await world.db.updateTable('tariffs').set({ driveRate: 99 }).where('id', '=', 'economy-minute').execute()
    pass(20)
    await ride.car.become({ ...PLACES.acrossTown, odometerKm: 10_007.6, fuelPct: 78 })
    expect((await ride.command('lock')).rental).toMatchObject({ state: 'parked', live: { locked: true, fuelPct: 78 } })
    pass(5)
    expect(await ride.end()).toMatchObject({
      state: 'finished', driveMin: 20, parkMin: 5, costTotal: 650, distanceKm: 7.6, chargeStatus: 'paid', lockedAt: expect.any(String),
    })
    expect(await ride.driver.ok(rentalApi.track, { params: ride.params })).toEqual([PLACES.centre, PLACES.acrossTown])
    expect(await carState(world, ride.car)).toBe('free')
    await world.db.updateTable('tariffs').set({ driveRate: 30 }).where('id', '=', 'economy-minute').execute()
  })

  test('each command answers with the rental as it is then stored', async () => {
    const ride = await inspected()
    for (const command of ['unlock', 'lock', 'unlock', 'end']) {
      pass(3)
      const { rental: { payment, chargeStatus, ...answered } } = await ride.command(command)
      expect(await ride.read()).toMatchObject(answered)
    }
  })

  test('insurance from minute 10 of 20 adds 50, and a second tap moves nothing', async () => {
    const ride = await startTrip(world)
    for (const minutes of [10, 5]) {
      pass(minutes)
      await ride.driver.ok(rentalApi.insure, { params: ride.params })
    }
    pass(5)
    expect(await ride.end()).toMatchObject({ extInsurance: true, costTotal: 650 })
  })

  test('a slow car\'s delay is never billed', async () => {
    const ride = await inspected()
    const slowly = async (command) => {
      const count = ride.car.received.length
      ride.car.mode = 'silent'
      const answer = ride.command(command)
      const received = await until(() => ride.car.received[count])
      pass(0.2)
      await ride.car.reply(received)
      return (await answer).rental
    }
    pass(20)
    await slowly('unlock')
    pass(20)
    await slowly('lock')
    pass(4.8)
    expect(await slowly('end')).toMatchObject({ waitPaidMin: 0, driveMin: 20, parkMin: 5, costTotal: 650 })
  })

  test('locking a running car leaves it driving, and starting a parked one resumes', async () => {
    const ride = await startTrip(world)
    await ride.car.become({ ignitionOff: false })
    expect(await ride.command('lock')).toMatchObject({ ok: true, rental: { state: 'driving' } })
    await ride.car.become({ ignitionOff: true })
    await ride.command('lock')
    await ride.car.report()
    expect((await ride.read()).state).toBe('parked')
    await ride.car.report({ ignitionOff: false })
    expect((await ride.read()).state).toBe('driving')
  })

  test('a Pause whose reply is lost is billed as parked', async () => {
    const ride = await startTrip(world)
    await ride.unanswered('lock', 'lost')
    pass(5)
    expect(await ride.end()).toMatchObject({ driveMin: 0, parkMin: 5 })
  })

  test('a driver who is blocked mid-trip can still lock, unlock and end', async () => {
    const ride = await startTrip(world)
    await world.db.updateTable('users').set({ status: 'blocked' }).where('id', '=', ride.driver.id).execute()
    await ride.command('lock')
    await ride.command('unlock')
    pass(1)
    expect(await ride.end()).toMatchObject({ costTotal: 30, chargeStatus: 'paid' })
  })
})

describe('a refused End', () => {
  test.each([
    ['doors_open', { doorsClosed: false }],
    ['ignition_on', { ignitionOff: false }],
    ['outside_zone', PLACES.outOfZone],
    ['no_parking', PLACES.noParking],
  ])('names %s, keeps the meter running and leaves the car open', async (reason, condition) => {
    const ride = await startTrip(world)
    await ride.car.become(condition)
    expect(await ride.command('end')).toMatchObject({ ok: false, reason, message: expect.any(String), rental: { state: 'driving' } })
    expect(ride.car.condition.locked).toBe(false)
    pass(3)
    await ride.car.become({ doorsClosed: true, ignitionOff: true, ...PLACES.airport })
    expect((await ride.end()).costTotal).toBe(90)
  })

  test('a car that was out of touch is judged by the position in its reply', async () => {
    const ride = await startTrip(world)
    pass(60)
    Object.assign(ride.car.condition, PLACES.outOfZone)
    expect(await ride.command('end')).toMatchObject({ ok: false, reason: 'outside_zone', rental: { state: 'parked' } })
    expect((await ride.command('unlock')).rental.state).toBe('driving')
  })
})

describe('a command', () => {
  test('that the car refuses starts no trip', async () => {
    const ride = await inspected()
    ride.car.mode = 'refuse'
    expect(await ride.command('unlock')).toMatchObject({ ok: false, reason: 'car_refused', rental: { state: 'inspecting' } })
    await ride.cancel()
    expect(await carState(world, ride.car)).toBe('free')
  })

  test('reaches the car once however often its request is repeated, and expires in 15 s', async () => {
    const ride = await startTrip(world)
    const input = ride.commandInput('end')
    ride.car.delayMs = 50
    const answers = await Promise.all([1, 2, 3].map(() => ride.driver.ok(rentalApi.command, input)))
    answers.push(await ride.driver.ok(rentalApi.command, input))
    expect(answers.map(({ ok, rental }) => [ok, rental.state])).toEqual(Array(4).fill([true, 'finished']))
    expect(ride.car.received.slice(1)).toEqual([{ ...input.body, expiresAt: new Date(+world.ctx.clock.now() + 15_000).toISOString() }])
    expect(await ride.driver.refusal(rentalApi.command, ride.commandInput('unlock'))).toBe('409 wrong_state')
  })

  test('for another car, under a used request id or behind one in flight is refused', async () => {
    const { driver, car, commandInput, command } = await startTrip(world)
    expect(await driver.refusal(rentalApi.command, commandInput('unlock', { carId: (await world.newCar()).id }))).toBe('400 wrong_car')
    expect(await driver.refusal(rentalApi.command, commandInput('end', { requestId: car.received[0].requestId }))).toBe('409 request_reused')
    car.mode = 'silent'
    const locking = command('lock')
    await until(() => car.received[1])
    expect(await driver.refusal(rentalApi.command, commandInput('end'))).toBe('409 car_busy')
    await car.reply(car.received[1])
    expect((await locking).ok).toBe(true)
  })

  test('is not kept for later while the broker is down', async () => {
    const ride = await inspected()
    linkIsUp = false
    expect(await ride.driver.refusal(rentalApi.command, ride.commandInput('unlock'))).toBe('504 car_no_reply')
    linkIsUp = true
    await world.backend.catchUp()
    expect((await ride.command('unlock')).ok).toBe(true)
    expect(ride.car.received).toHaveLength(1)
  })

  test('is answered only by its own car', async () => {
    const ride = await inspected()
    await (await world.newCar()).reply(await ride.unanswered('unlock'))
    expect((await ride.read()).state).toBe('inspecting')
  })
})

describe('an unlock with no reply', () => {
  test('is confirmed by telemetry that shows the car open', async () => {
    const ride = await inspected()
    ride.car.mode = 'lost'
    expect(await ride.command('unlock')).toMatchObject({ ok: true, rental: { state: 'driving' } })
  })

  test.each([['running', { ignitionOff: false }], ['moving', northOf(400)]])('starts the trip once the car is seen %s', async (_, sign) => {
    const ride = await inspected()
    await ride.unanswered('unlock')
    await ride.car.become(sign)
    expect([(await ride.read()).state, await openAlerts(world, ride)]).toEqual(['driving', []])
  })

  test('is not confirmed by GPS noise', async () => {
    const ride = await inspected()
    await ride.unanswered('unlock')
    for (const metres of [60, 0, 900, 0]) {
      pass(1)
      await ride.car.report(northOf(metres))
    }
    expect((await ride.read()).state).toBe('inspecting')
  })

  test('costs nothing from then on, and keeps the car off the map until it reports locked', async () => {
    const ride = await inspected()
    await world.advance({ minutes: 21.5 })
    await ride.unanswered('unlock')
    pass(10)
    await ride.unanswered('unlock')
    expect(await ride.cancel()).toMatchObject({ waitPaidMin: 2, costTotal: 20 })
    expect(await carState(world, ride.car)).toBe('service unlocked')
    await ride.car.report({ at: new Date(world.ctx.clock.now() - 1000).toISOString() })
    expect(await carState(world, ride.car)).toBe('service unlocked')
    await ride.car.report()
    expect(await carState(world, ride.car)).toBe('free')
  })
})

describe('a late reply', () => {
  test('to an unlock starts the trip when it arrives, and overwrites no newer report', async () => {
    const ride = await inspected()
    const unlock = await ride.unanswered('unlock', 'mute')
    pass(2)
    await ride.car.report({ locked: true, fuelPct: 55 })
    await ride.car.reply(unlock)
    expect(await ride.read()).toMatchObject({ state: 'driving', costTotal: 0, live: { fuelPct: 55 } })
  })

  test('changes nothing after a newer command was confirmed', async () => {
    const ride = await startTrip(world)
    const end = await ride.unanswered('end')
    await ride.command('unlock')
    await ride.car.reply(end)
    expect((await ride.read()).state).toBe('driving')
  })

  test('to an End does not end the trip of a driver who drove on', async () => {
    const ride = await startTrip(world)
    const end = await ride.unanswered('end')
    await ride.car.report({ ignitionOff: false })
    await ride.car.reply(end)
    expect((await ride.read()).state).toBe('driving')
  })

  test('takes a car that it opened off the map, and never touches the next rental', async () => {
    const first = await inspected()
    const unlocks = [await first.unanswered('unlock'), await first.unanswered('unlock')]
    await first.cancel()
    await first.car.report()
    await first.car.reply(unlocks[0])
    expect([(await first.read()).state, await carState(world, first.car)]).toEqual(['cancelled', 'service unlocked'])

    await first.car.report()
    const next = await inspected({ car: first.car })
    await first.car.reply(unlocks[1])
    expect((await next.read()).state).toBe('inspecting')
  })
})

describe('the fair meter', () => {
  const withUnansweredEnd = async () => {
    const ride = await startTrip(world)
    pass(20)
    await ride.unanswered('end')
    pass(5)
    await ride.unanswered('end')
    pass(55)
    return ride
  }

  test('ends the trip at the first unanswered End if the car stayed as it was', async () => {
    const ride = await withUnansweredEnd()
    const { costTotal, unansweredEndAt } = await ride.read()
    expect([costTotal, await openAlerts(world, ride), await noticeKinds(world, ride)]).toEqual([2400, ['end_unanswered'], []])

    await ride.car.become(northOf(50))
    expect(await noticeKinds(world, ride)).toEqual(['car_back'])
    const rental = await ride.end()
    expect(rental).toMatchObject({ costTotal: 600, endedAt: unansweredEndAt })
    expect(rental.lines.at(-1)).toMatchObject({ kind: 'waived', quantity: 60 })
    expect(await openAlerts(world, ride)).toEqual([])
  })

  test.each([['ran', { ignitionOff: false }], ['moved', northOf(400)]])('does not if the car %s in between', async (_, change) => {
    const ride = await withUnansweredEnd()
    await ride.car.become(change)
    await ride.car.become({ ignitionOff: true, ...PLACES.centre })
    expect(await ride.end()).toMatchObject({ costTotal: 2400, unansweredEndAt: null })
  })

  test.each([[9, 300], [11, 2100]])('with End at minute 10, a late report of a move at minute %i makes it %i', async (minute, cost) => {
    const ride = await startTrip(world)
    const at = new Date(world.ctx.clock.now().getTime() + minute * 60_000).toISOString()
    pass(10)
    await ride.unanswered('end')
    pass(60)
    Object.assign(ride.car.condition, northOf(3000), { odometerKm: 10_004 })
    await ride.car.report({ at })
    await ride.car.report()
    expect((await ride.end()).costTotal).toBe(cost)
  })

  test('is not lost to GPS noise in between', async () => {
    const ride = await withUnansweredEnd()
    await ride.car.report(northOf(90))
    await ride.unanswered('end')
    await ride.car.report()
    expect((await ride.end()).costTotal).toBe(600)
  })
})

describe('staff', () => {
  const asStaff = (work) => inTransaction(world.ctx, work)

  test('end a trip outside the zone at a chosen time, and the car goes to service', async () => {
    const ride = await startTrip(world)
    const startedAt = +world.ctx.clock.now()
    await ride.car.become(PLACES.outOfZone)
    pass(30)
    await ride.command('lock')
    pass(90)
    await expect(asStaff((tx) => StaffRentalService.close(tx, ride.id, { at: new Date(startedAt - 1) }))).rejects.toThrow('bad_end_time')
    await asStaff((tx) => StaffRentalService.close(tx, ride.id, { at: new Date(startedAt + 25 * 60_000) }))
    expect(await ride.read()).toMatchObject({ state: 'finished', closedBy: 'staff', costTotal: 750, lockedAt: null })
    expect([await carState(world, ride.car), await noticeKinds(world, ride)]).toEqual(['service outside_zone', ['closed_by_staff']])
  })

  test('end a trip with a reported problem for free, however long they took', async () => {
    const ride = await startTrip(world, { tariffId: 'economy-daily' })
    await ride.driver.ok(rentalApi.reportProblem, { params: ride.params, body: { kind: 'wont_start' } })
    pass(40)
    await asStaff((tx) => StaffRentalService.close(tx, ride.id))
    expect(await ride.read()).toMatchObject({ costTotal: 0, problem: { outcome: 'free' } })
  })

  test('end a trip whose car was last heard running, and it stays off the map until it reports', async () => {
    const ride = await startTrip(world)
    await ride.car.report({ locked: true, ignitionOff: false })
    await asStaff((tx) => StaffRentalService.close(tx, ride.id))
    expect(await carState(world, ride.car)).toBe('service unlocked')
    await ride.car.report({ locked: true })
    expect(await carState(world, ride.car)).toBe('free')
  })

  test('waive the 50 m check, and cancel a booking for free', async () => {
    const ride = await book(world)
    pass(30)
    await asStaff((tx) => StaffRentalService.waiveArrival(tx, ride.id))
    expect(await ride.read()).toMatchObject({ state: 'inspecting', costTotal: 150 })
    await asStaff((tx) => StaffRentalService.cancelBookingOf(tx, ride.driver.id))
    expect(await ride.read()).toMatchObject({ state: 'cancelled', costTotal: 0 })
  })

  test('unlock a car that nobody rents, and it is off the map until it is locked', async () => {
    const car = await world.newCar()
    const send = (command) => CommandService.sendAsStaff(world.ctx, { carId: car.id, command, requestId: randomUUID() }, async () => {})
    expect([(await send('unlock')).ok, await carState(world, car)]).toEqual([true, 'service unlocked'])
    expect([(await send('lock')).ok, await carState(world, car)]).toEqual([true, 'free'])
  })
})
