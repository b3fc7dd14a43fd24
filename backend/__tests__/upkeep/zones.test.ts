import { baseMapApi, fleetApi, officeZoneApi, ZONE_LIMITS } from '@hvilina/types'
import { newOperator } from '@hvilina/test/support/operators'
import { startTrip } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'

const world = useWorld()
let manager
beforeAll(async () => {
  manager = await newOperator(world, 'fleet')
})

const reason = 'City order'
const polygon = (...coordinates) => ({ type: 'Polygon', coordinates })
const feature = (geometry, properties = null) => ({ type: 'Feature', properties, geometry })
const collection = (...features) => ({ type: 'FeatureCollection', features })
const fileOf = (json) => Buffer.from(typeof json === 'string' ? json : JSON.stringify(json))
const preview = (json) => manager.call(officeZoneApi.preview, { file: fileOf(json) }).then(({ body }) => body)
const circle = (corners) => Array.from({ length: corners }, (_, index) => 2 * Math.PI * index / corners)
  .map((angle) => [27.5 + Math.cos(angle), 53.9 + Math.sin(angle)])

const [SW, SE, NE, NW, MIDDLE] = [[27.55, 53.89], [27.57, 53.89], [27.57, 53.91], [27.55, 53.91], [27.56, 53.9]]
const SQUARE = polygon([SW, SE, NE, NW, SW])

test('a new no-parking zone refuses an End at once, until it is moved away', async () => {
  const ride = await startTrip(world)
  const body = { kind: 'no_parking', name: 'Parade', polygon: SQUARE, reason }
  const params = await manager.ok(officeZoneApi.add, { body })
  expect(await ride.command('end')).toMatchObject({ ok: false, reason: 'no_parking' })

  await manager.ok(officeZoneApi.edit, { params, body: { ...body, polygon: polygon([SW, SE, [27.56, 53.895]]) } })
  await ride.end()
  await manager.ok(officeZoneApi.remove, { params, body: { reason } })

  expect(await manager.refusal(officeZoneApi.edit, { params, body })).toBe('404 not_found')
  expect(await manager.deeds()).toMatchObject(['zone.add', 'zone.edit', 'zone.delete'].map((action) => ({ action, reason })))
})

test.each([
  ['a bare geometry', SQUARE],
  ['a byte-order mark', `\uFEFF${JSON.stringify(feature(SQUARE))}`],
  ['a MultiPolygon of one', collection(feature({ type: 'MultiPolygon', coordinates: [SQUARE.coordinates] }))],
  ['a geometry collection', collection(feature(null), feature({ type: 'GeometryCollection', geometries: [SQUARE] }))],
  ['heights', polygon(SQUARE.coordinates[0].map((position) => [...position, 220]))],
  ['an open ring', polygon([SW, SE, NE, NW])],
  ['a doubled corner', polygon([SW, SE, SE, NE, NW, SW])],
  ['clockwise winding', polygon([SW, NW, NE, SE, SW])],
])('a file with %s gives the clean zone', async (_form, json) => {
  expect(await preview(json)).toEqual({ zones: [{ kind: null, name: 'Zone 1', polygon: SQUARE }], skipped: 0 })
})

test.each([
  ['crosses itself', polygon([SW, NE, SE, NW, SW]), 'crosses itself at latitude 53.9, longitude 27.56'],
  ['crosses itself in a corner', polygon([SW, MIDDLE, NE, SE, MIDDLE, NW, SW]), 'crosses itself at latitude 53.9, longitude 27.56'],
  ['has a hole across its edge', polygon([SW, SE, NE, NW], [MIDDLE, [27.6, 53.9], [27.6, 53.905]]), 'crosses itself'],
  ['has its axes swapped', polygon([SW, SE, NE].map(([lng, lat]) => [lat, lng])), 'Latitude and longitude are swapped'],
  ['is in metres', polygon([[3068000, 7151000], [3069000, 7151000], [3069000, 7152000]]), 'not in degrees'],
  ['is a line', polygon([SW, SE, SW]), 'encloses no area'],
  ['has too many corners', polygon(circle(ZONE_LIMITS.corners + 1)), 'the limit is 20000'],
])('an outline that %s is refused with its cause, drawn or imported', async (_fault, outline, cause) => {
  const drawn = await manager.call(officeZoneApi.add, { body: { kind: 'travel', name: 'Zone 2', polygon: outline, reason } })
  const file = fileOf(collection(feature(SQUARE), feature(outline)))
  const imported = await manager.call(officeZoneApi.import, { file, query: { kind: 'travel', reason } })
  expect([drawn, imported]).toMatchObject(Array(2).fill({ status: 400, body: { message: expect.stringContaining(cause) } }))
  expect(await world.guest.ok(fleetApi.zones)).toHaveLength(4)
})

test.each([
  ['<kml/>', 'not valid GeoJSON'],
  [collection(feature(polygon([['27.5', 53.9]]))), 'features[0].geometry.coordinates[0][0][0]'],
  [collection(), 'no shapes'],
  [{ type: 'LineString', coordinates: [SW, NE] }, 'only points and lines'],
  [feature(SQUARE, { name: 'Park', zone_kind: 'paid' }), '“Park” has the zone_kind “paid”'],
])('a file that holds no zones is refused with its cause (%#)', async (json, cause) => {
  expect((await preview(json)).message).toContain(cause)
})

test('the largest outline passes, a hole may touch it, and two swapped corners are found', async () => {
  const corners = circle(ZONE_LIMITS.corners - 3)
  expect((await preview(polygon(corners, [corners[0], SW, NW]))).zones).toHaveLength(1)
  corners.splice(9000, 2, corners[9003], corners[8990])
  expect((await preview(polygon(corners))).code).toBe('zone_crosses_itself')
})

test('an export imports again as the same zones, and replacing keeps other kinds', async () => {
  const drawn = async () =>
    (await world.guest.ok(fleetApi.zones)).map(({ id, ...zone }) => zone).sort((a, b) => a.name.localeCompare(b.name))
  const before = await drawn()
  const { text } = await manager.call(officeZoneApi.export)
  const query = { kind: 'start_finish', mode: 'replace', reason }

  const town = collection(feature(SQUARE, { NAME: ' Old\ntown' }), feature({ type: 'Point', coordinates: SW }))
  expect(await manager.ok(officeZoneApi.import, { file: fileOf(town), query })).toMatchObject({ skipped: 1 })
  expect((await drawn()).map(({ name }) => name)).toEqual(['country', 'Old town', 'park'])

  const params = (await world.guest.ok(fleetApi.zones)).find(({ kind }) => kind === 'start_finish')
  expect(await manager.refusal(officeZoneApi.remove, { params, body: { reason } })).toBe('409 last_finish_zone')
  expect(await manager.refusal(officeZoneApi.edit, { params, body: { ...params, kind: 'travel', reason } })).toBe('409 last_finish_zone')

  await manager.ok(officeZoneApi.import, { file: fileOf(text), query })
  expect(await drawn()).toEqual(before)
})

describe('the base map', () => {
  test('a layer keeps its credit and only what it is drawn by', async () => {
    const params = { kind: 'roads' }
    const road = feature({ type: 'LineString', coordinates: [SW, NE] }, { highway: 'primary', maxspeed: 60 })
    await manager.ok(baseMapApi.uploadLayer, { params, query: { reason }, file: fileOf({ ...collection(road), attribution: '© Makers' }) })

    const features = [feature({ type: 'MultiLineString', coordinates: [[SW, NE]] }, { highway: 'primary' })]
    expect((await manager.ok(baseMapApi.read)).layers).toEqual([{ ...params, attribution: '© Makers', data: collection(...features) }])

    await manager.ok(baseMapApi.removeLayer, { params, body: { reason } })
    expect((await manager.ok(baseMapApi.read)).layers).toEqual([])
  })

  test.each([
    ['https://{s}.tiles.example/{z}/{x}/{y}{r}.png', 204],
    ['https://tiles.example/map.png', 400],
    ['https://tiles.example/{z}/{x}/{y}.png?key={key}', 400],
    ['http://tiles.example/{z}/{x}/{y}.png', 400],
    [null, 204],
  ])('the tile address %s answers %d', async (tileUrl, status) => {
    expect(await manager.call(baseMapApi.setSource, { body: { tileUrl, attribution: null, reason } })).toMatchObject({ status })
  })
})
