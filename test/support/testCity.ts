import { CAR_CLASSES, TARIFF_KINDS } from '@hvilina/types'

export const PLACES = {
  centre: { lat: 53.9, lng: 27.56 },
  acrossTown: { lat: 53.936, lng: 27.56 },
  noParking: { lat: 53.85, lng: 27.5 },
  airport: { lat: 53.889, lng: 28.033 },
  outOfZone: { lat: 54.228, lng: 28.505 },
  abroad: { lat: 54.5, lng: 32.5 },
}

const box = (id, kind, west, south, east, north) => ({
  id,
  kind,
  name: id,
  polygon: { type: 'Polygon', coordinates: [[[west, south], [east, south], [east, north], [west, north], [west, south]]] },
})

const ZONES = [
  box('country', 'travel', 23, 51, 32, 56),
  box('city', 'start_finish', 27.4, 53.82, 27.7, 53.98),
  box('airport', 'start_finish', 28, 53.87, 28.06, 53.9),
  box('park', 'no_parking', 27.49, 53.845, 27.51, 53.855),
]

/** Ids are like `economy-minute`. Economy has the rates of the billing examples; comfort twice and premium three times those. */
const TARIFFS = CAR_CLASSES.flatMap((carClass, index) => TARIFF_KINDS.map((kind) => ({
  id: `${carClass}-${kind}`,
  kind,
  class: carClass,
  driveRate: 30 * (index + 1),
  parkRate: 10 * (index + 1),
  extInsuranceRate: 5 * (index + 1),
  freeWaitMin: 15,
  ...(kind === 'daily' && { dailyPrice: 7900 * (index + 1) }),
  ...(kind === 'pass' && { passPrice: 4900 * (index + 1), passMinutes: 200, passDays: 30 }),
})))

/** A city of plain boxes, and every tariff. */
export const seedTestCity = async (db) => {
  await db.insertInto('zones').values(ZONES).execute()
  await db.insertInto('tariffs').values(TARIFFS).execute()
}
