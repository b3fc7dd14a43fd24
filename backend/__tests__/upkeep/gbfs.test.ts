import { gbfsApi } from '@hvilina/types'
import { book, finishTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'

const world = useWorld()

const read = async (file) => {
  await world.backend.settle()
  return (await world.guest.ok(gbfsApi[file])).data
}
const vehicleAt = async ({ lat }) => (await read('vehicle_status')).vehicles.find((vehicle) => vehicle.lat === lat)

test('every file that the feed names is served to any web page', async () => {
  const { feeds } = await read('gbfs')
  expect(feeds).toHaveLength(5)
  for (const { name, url } of feeds) {
    expect(url).toBe(world.ctx.config.publicUrl + gbfsApi[name].path)
    const { body, headers } = await world.guest.call(gbfsApi[name])
    expect([body.version, headers['access-control-allow-origin']]).toEqual(['3.0', '*'])
  }
})

test('a car is hidden while it is rented, and comes back under another id', async () => {
  const car = await world.newCar(PLACES.acrossTown)
  const before = await vehicleAt(PLACES.acrossTown)
  await world.advance({ minutes: 5 })
  expect(await vehicleAt(PLACES.acrossTown)).toEqual(before)

  await finishTrip(world, { car })
  const after = await vehicleAt(PLACES.acrossTown)
  expect(after.vehicle_id).not.toBe(before.vehicle_id)

  await book(world, { car })
  expect(await vehicleAt(PLACES.acrossTown)).toBeUndefined()
})

test('neither a field nor the order of the list tells which car is which', async () => {
  for (let count = 0; count < 6; count++) {
    await world.newCar()
  }
  const { vehicles } = await read('vehicle_status')
  const ids = vehicles.map((vehicle) => vehicle.vehicle_id)
  expect(ids).toEqual([...new Set(ids)].sort())
  expect(JSON.stringify(vehicles)).not.toMatch(/car-\d{4}|unit-\d{4}|\d{4} ?KM/)
})

test('a car leads to its type and its prices, in metres, fractions and roubles', async () => {
  await world.newCar({ ...PLACES.airport, class: 'comfort', model: 'Škoda Octavia' })
  const vehicle = await vehicleAt(PLACES.airport)
  const type = (await read('vehicle_types')).vehicle_types.find((each) => each.vehicle_type_id === vehicle.vehicle_type_id)
  const { plans } = await read('system_pricing_plans')

  expect(vehicle).toMatchObject({ current_fuel_percent: 0.8, current_range_meters: 480_000 })
  expect(type).toMatchObject({ max_range_meters: 600_000, default_pricing_plan_id: 'comfort_minute' })
  expect(type.pricing_plan_ids.map((id) => plans.find((plan) => plan.plan_id === id))).toMatchObject([
    { currency: 'BYN', price: 158, per_min_pricing: [{ start: 1440, rate: 158, interval: 1440 }] },
    { currency: 'BYN', price: 0, per_min_pricing: [{ start: 0, rate: 0.6, interval: 1 }] },
  ])
})

test('zones stand in the order in which they win, wound anticlockwise, and all else is forbidden', async () => {
  const clockwise = [[27, 53], [27, 54], [28, 54], [27, 53]]
  const anticlockwise = [[27.1, 53.5], [27.3, 53.8], [27.1, 53.8], [27.1, 53.5]]
  const polygon = { type: 'Polygon', coordinates: [clockwise, anticlockwise] }
  await world.db.updateTable('zones').set({ polygon }).where('id', '=', 'park').execute()

  const { geofencing_zones: { features }, global_rules: elsewhere } = await read('geofencing_zones')

  expect(features.map(({ properties: { name, rules: [rule] } }) => [name[0].text, rule.ride_end_allowed, rule.ride_through_allowed]))
    .toEqual([['park', false, true], ['airport', true, true], ['city', true, true], ['country', false, true]])
  expect(features[0].geometry).toEqual({ type: 'MultiPolygon', coordinates: [[clockwise.toReversed(), anticlockwise.toReversed()]] })
  expect(elsewhere).toEqual([{ ride_start_allowed: false, ride_end_allowed: false, ride_through_allowed: false }])
})
