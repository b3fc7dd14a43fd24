import { metresBetween } from '@hvilina/rules'
import { carReplySchema, telemetrySchema } from '@hvilina/types'
import SimulatedCar from '../fleet/SimulatedCar'

const HERE = { lat: 53.9, lng: 27.56 }
/** 1,001 m north of here, which takes 100 s. */
const THERE = { lat: 53.909, lng: 27.56, kmh: 36 }

const newCar = () => {
  let now = 0
  const reports = []
  const car = new SimulatedCar({
    readings: { ...HERE, fuelPct: 50, odometerKm: 100, locked: true, doorsClosed: true, ignitionOff: true },
    fullRangeKm: 100,
    now: () => now,
    send: (report) => reports.push(telemetrySchema.parse(report)),
  })
  const wait = (seconds) => {
    now += seconds * 1000
    car.catchUp()
  }
  const send = (command) => car.obey({ command, requestId: crypto.randomUUID(), expiresAt: new Date(15_000).toISOString() }, 0)
  return { car, reports, wait, send }
}

const secondsOf = (reports) => reports.map(({ at }) => Math.round(Date.parse(at) / 1000))

describe('reports', () => {
  it('come once a minute at rest, and only once after a long skip', () => {
    const { reports, wait } = newCar()
    ;[0, 59, 1, 3600].forEach(wait)
    expect(secondsOf(reports)).toEqual([0, 60, 3660])
  })

  it('come every 5 s on the move, also for time that was skipped, and never show a jump', () => {
    const { car, reports, wait } = newCar()
    wait(0)
    reports.length = 0
    car.driveAlong(() => [THERE])
    wait(22)
    expect(secondsOf(reports)).toEqual([0, 5, 10, 15, 20])
    expect(reports.map((report) => Math.round(metresBetween(HERE, report)))).toEqual([0, 50, 100, 150, 200])
    expect(reports.some(({ ignitionOff }) => ignitionOff)).toBe(false)
  })
})

describe('a drive', () => {
  it('burns fuel, counts on the odometer and ends with the engine off', () => {
    const { car, reports, wait } = newCar()
    car.driveAlong(() => [THERE])
    wait(101)
    expect(reports.at(-1)).toMatchObject({ lat: THERE.lat, fuelPct: 49, odometerKm: expect.closeTo(101), ignitionOff: true })
    expect(car.status.arrivesAt).toBeNull()
  })

  it('ends where the engine is switched off', () => {
    const { car, wait } = newCar()
    car.driveAlong(() => [THERE])
    wait(30)
    car.change({ ignitionOff: true })
    wait(600)
    expect(metresBetween(HERE, car.status)).toBeCloseTo(300, 0)
  })
})

describe('commands', () => {
  it.each([
    ['unlock', { locked: true }, true, false],
    ['lock', { locked: false, ignitionOff: false }, true, true],
    ['lock', { locked: false, doorsClosed: false }, false, false],
    ['end', { locked: false }, true, true],
    ['end', { locked: false, ignitionOff: false }, false, false],
    ['end', { locked: false, doorsClosed: false }, false, false],
    ['unlock', { reply: 'refuse' }, false, true],
  ])('%s to a car with %j answers ok %s, having reported locked %s', (command, change, ok, locked) => {
    const { car, reports, send } = newCar()
    car.change(change)
    expect(carReplySchema.parse(send(command))).toMatchObject({ ok })
    expect(reports.at(-1)).toMatchObject({ locked })
  })

  it.each([['silent', true], ['lost', false]])('get no reply from a %s car, which stays locked: %s', (reply, locked) => {
    const { car, reports, send } = newCar()
    car.change({ reply })
    expect(send('unlock')).toBeNull()
    expect(reports.at(-1)).toMatchObject({ locked })
  })

  it.each([[16_000, true], [3000, false]])('that took %d ms to arrive leave the car locked: %s', (delayMs, locked) => {
    const { car, wait, send } = newCar()
    car.change({ delayMs })
    wait(600)
    send('unlock')
    expect(car.status.locked).toBe(locked)
  })
})
