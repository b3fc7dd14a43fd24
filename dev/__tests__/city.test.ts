import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { isClearlyAbroad, metresBetween, toZoneMap, zoneRefusal } from '@hvilina/rules'
import { LANDMARKS } from '../city/landmarks'
import loadCity from '../city/loadCity'
import { createRouter } from '../city/router'
import { createRandom } from '../random'
import { parkingSpotsOf } from '../seed/cars'
import { PLACES, zonesOf } from '../seed/catalogue'

const city = loadCity()

const stepsOf = (from, route) => route.map((point, index) => metresBetween(route[index - 1] ?? from, point))

describe('the built-in city', () => {
  const zones = toZoneMap(zonesOf(city))
  const route = createRouter(city.roads)

  it('lets a trip end at every Fix place, but not in Barysaw or the Botanical Garden', () => {
    expect(PLACES.map((place) => zoneRefusal(zones, place))).toEqual([null, null, null, null])
    expect(zoneRefusal(zones, LANDMARKS.barysaw)).toBe('outside_zone')
    expect(zoneRefusal(zones, LANDMARKS.botanicalGarden)).toBe('no_parking')
  })

  it('has its border between Barysaw and Lithuania', () => {
    expect([LANDMARKS.barysaw, LANDMARKS.lithuania].map((place) => isClearlyAbroad(zones, place))).toEqual([false, true])
  })

  it('has a car park for each car, joined to the others and to the airport by streets', () => {
    const spots = parkingSpotsOf(city)
    const random = createRandom('pairs')
    expect(spots.length).toBeGreaterThan(650)

    for (const to of [LANDMARKS.airport, ...random.shuffled(spots).slice(0, 10)]) {
      const from = random.pick(spots)
      expect(Math.max(...stepsOf(from, route(from, to)))).toBeLessThan(250)
    }
  })
})

describe('a city from a folder', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'hvilina-city-'))
  afterAll(() => rmSync(folder, { recursive: true }))

  it('is read layer by layer, and a missing layer is named', () => {
    const layers = Object.fromEntries(Object.keys(city).map((name) => [name, { type: 'FeatureCollection', name, features: [] }]))
    Object.entries(layers).forEach(([name, layer]) => writeFileSync(path.join(folder, `${name}.geojson`), JSON.stringify(layer)))
    expect(loadCity(folder)).toEqual(layers)

    rmSync(path.join(folder, 'roads.geojson'))
    expect(() => loadCity(folder)).toThrow(/roads\.geojson is missing/)
  })
})

describe('the router', () => {
  const [west, east, north] = [[27.5, 53.9], [27.52, 53.9], [27.51, 53.91]]
  const point = ([lng, lat]) => ({ lat, lng })
  const road = (coordinates, properties) => ({ type: 'Feature', properties, geometry: { type: 'LineString', coordinates } })
  const route = createRouter({
    features: [road([west, east], { class: 'primary', oneway: true }), road([west, north, east], { class: 'residential' })],
  })

  it('takes a one-way street in its own direction only', () => {
    expect(route(point(west), point(east))).toMatchObject([west, east, east].map(point))
    expect(route(point(east), point(west))).toMatchObject([east, north, west, west].map(point))
  })

  it('goes straight on past the last street, at the speed of a country road', () => {
    expect(route(point(west), LANDMARKS.airport).slice(-2)).toEqual([{ ...point(east), kmh: 42 }, { ...LANDMARKS.airport, kmh: 90 }])
  })
})
