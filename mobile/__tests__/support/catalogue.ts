import { BELARUS, CAR_CLASSES, TARIFF_KINDS } from '@hvilina/types/driver'

const GOLDEN_ANGLE = 2.39996

/** Cars spread evenly over the capital, from `car-0` in its centre outwards. */
export const carsOf = (count) => Array.from({ length: count }, (_, index) => ({
  id: `car-${index}`,
  plate: `${1000 + index} KM-7`,
  model: 'Volkswagen Polo',
  class: CAR_CLASSES[index % CAR_CLASSES.length],
  body: 'saloon',
  lat: BELARUS.centre.lat + 0.08 * Math.sqrt(index / count) * Math.sin(index * GOLDEN_ANGLE),
  lng: BELARUS.centre.lng + 0.14 * Math.sqrt(index / count) * Math.cos(index * GOLDEN_ANGLE),
  fuelPct: 72,
  rangeKm: 480,
  state: 'free',
  updatedAt: '2027-01-09T10:00:00.000Z',
}))

export const TARIFFS = TARIFF_KINDS.map((kind) => ({
  id: kind,
  kind,
  class: 'economy',
  driveRate: 30,
  parkRate: 10,
  extInsuranceRate: 5,
  freeWaitMin: 15,
  dailyPrice: kind === 'daily' ? 7900 : null,
  passPrice: kind === 'pass' ? 4900 : null,
  passMinutes: kind === 'pass' ? 200 : null,
  passDays: kind === 'pass' ? 30 : null,
}))
