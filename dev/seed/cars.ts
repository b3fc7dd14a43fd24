import type { Tables } from '@hvilina/backend/models/database'
import type { Context } from '@hvilina/backend/services/context'
import newId from '@hvilina/backend/utils/newId'
import { plateKey } from '@hvilina/format'
import { toZoneMap, zoneRefusal } from '@hvilina/rules'
import type { CarBody, CarClass, Point } from '@hvilina/types'
import type { Insertable } from 'kysely'
import { type City, toPoint } from '../city/city'
import { metresFromTestDriver } from '../city/landmarks'
import { createRandom } from '../random'
import { zonesOf } from './catalogue'

/** 650 cars, each with an automatic gearbox. */
const MODELS: [count: number, model: string, CarClass, CarBody, fullRangeKm: number][] = [
  [130, 'Volkswagen Polo', 'economy', 'saloon', 670],
  [85, 'Kia Rio X', 'economy', 'hatchback', 620],
  [80, 'Geely Emgrand', 'economy', 'saloon', 640],
  [70, 'Škoda Rapid', 'economy', 'hatchback', 680],
  [55, 'Hyundai Solaris', 'economy', 'saloon', 630],
  [65, 'Geely Coolray', 'comfort', 'suv', 560],
  [45, 'Škoda Octavia', 'comfort', 'saloon', 700],
  [35, 'Nissan Qashqai', 'comfort', 'suv', 690],
  [25, 'Volkswagen Golf', 'comfort', 'hatchback', 710],
  [22, 'BMW 320i', 'premium', 'saloon', 720],
  [20, 'Mercedes-Benz C 200', 'premium', 'saloon', 760],
  [18, 'Audi Q3', 'premium', 'suv', 680],
]

const PLATE_LETTERS = [...'ABCEHIKMOPTX']

/** The city's car parks where a trip may end. */
export const parkingSpotsOf = (city: City): Point[] => {
  const zones = toZoneMap(zonesOf(city))
  return city.parking.features.flatMap(({ geometry }) => geometry.coordinates.map(toPoint)).filter((spot) => !zoneRefusal(zones, spot))
}

/** Real models with made-up plates. Each stands free, as if it had just reported. */
export const madeUpCars = ({ vault, clock }: Context, city: City): Insertable<Tables['cars']>[] => {
  const random = createRandom('cars')
  const now = clock.now()
  const justReported = { state: 'free', serviceReason: null, silent: false, locked: true, reportedMs: now.getTime(), updatedAt: now } as const
  // The first of each stays first, so that the car nearest the test driver is an economy one.
  const deal = <Item>(items: Item[]): Item[] => [...items.slice(0, 1), ...random.shuffled(items.slice(1))]
  const spots = deal(parkingSpotsOf(city).sort((a, b) => metresFromTestDriver(a) - metresFromTestDriver(b)))
  const models = deal(MODELS.flatMap((model) => Array.from({ length: model[0] }, () => model)))

  return models.map(([, model, carClass, body, fullRangeKm], index) => {
    const plate = `${1000 + 13 * index + random.whole(0, 12)} ${random.pick(PLATE_LETTERS)}${random.pick(PLATE_LETTERS)}-7`
    return {
      id: newId(),
      plate,
      plateKey: plateKey(plate),
      model,
      class: carClass,
      body,
      fullRangeKm,
      telematicsId: `unit-${1001 + index}`,
      fuelPinSealed: vault.seal(String(random.whole(1000, 9999))),
      ...(spots[index] ?? random.pick(spots)),
      fuelPct: random.whole(32, 100),
      odometerKm: random.whole(2000, 90_000),
      ...justReported,
    }
  })
}
