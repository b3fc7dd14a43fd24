import { bookingObstacle, idleStateOf, isClearlyAbroad, isWithin, metresToFinish, toZoneMap, zoneRefusal } from '../src'

const box = (kind, west, south, east, north) =>
  ({ kind, polygon: { type: 'Polygon', coordinates: [[[west, south], [east, south], [east, north], [west, north], [west, south]]] } })

const zones = toZoneMap([
  box('travel', 24, 52, 32, 56),
  box('start_finish', 27.4, 53.8, 27.7, 54),
  box('start_finish', 28, 53.87, 28.06, 53.9),
  box('no_parking', 27.5, 53.9, 27.51, 53.91),
])

test.each([
  ['in the city', { lat: 53.85, lng: 27.6 }, null],
  ['on the boundary', { lat: 53.85, lng: 27.7 }, null],
  ['at the airport', { lat: 53.88, lng: 28.03 }, null],
  ['between them', { lat: 53.88, lng: 27.9 }, 'outside_zone'],
  ['where parking is forbidden', { lat: 53.905, lng: 27.505 }, 'no_parking'],
])('ending %s', (_, point, refusal) => {
  expect(zoneRefusal(zones, point)).toBe(refusal)
})

test('the distance to where a trip can end', () => {
  expect(metresToFinish(zones, { lat: 53.85, lng: 27.6 })).toBe(0)
  expect(metresToFinish(zones, { lat: 53.85, lng: 27.71 })).toBeCloseTo(656, -1)
  expect(metresToFinish(zones, { lat: 53.905, lng: 27.501 })).toBeCloseTo(66, -1)
})

test('GPS noise at the border is no exit', () => {
  expect([32.001, 32.01].map((lng) => isClearlyAbroad(zones, { lat: 54, lng }))).toEqual([false, true])
})

test('within 50 m includes 50', () => {
  const north = (metres) => ({ lat: 53.9 + metres / 111_195, lng: 27.5 })
  expect([50, 51].map((metres) => isWithin(50, north(0), north(metres)))).toEqual([true, false])
})

test('an idle car is on the map only while nothing is wrong with it', () => {
  const car = { lat: 53.85, lng: 27.6, fuelPct: 10, hold: null, silent: false, locked: true }
  const faults = [{}, { fuelPct: 9 }, { locked: false }, { silent: true }, { lng: 27.9 }, { hold: 'problem' }]
  expect(faults.map((fault) => idleStateOf({ ...car, ...fault }, zones).serviceReason))
    .toEqual([null, 'low_fuel', 'unlocked', 'silent', 'outside_zone', 'problem'])
})

test('booking names the first obstacle', () => {
  const ready = { status: 'approved', debt: 0, hasCard: true }
  const drivers = [null, { status: 'pending', debt: 1, hasCard: false }, { ...ready, debt: 1, hasCard: false }, { ...ready, hasCard: false }, ready]
  expect(drivers.map((driver) => bookingObstacle({ driver, hasActiveRental: true, carIsFree: false })))
    .toEqual(['not_signed_in', 'not_approved', 'debt_open', 'no_card', 'rental_active'])
  expect([false, true].map((carIsFree) => bookingObstacle({ driver: ready, hasActiveRental: false, carIsFree }))).toEqual(['car_taken', null])
})
