import { type CarClass, CAR_CLASSES, type Place, type Point, type Tariff, TARIFF_KINDS, type Zone } from '@hvilina/types'
import type { City } from '../city/city'
import { LANDMARKS } from '../city/landmarks'

type Prices = Pick<Tariff, 'driveRate' | 'parkRate' | 'extInsuranceRate' | 'dailyPrice' | 'passPrice'>

const PRICES: Record<CarClass, Prices> = {
  economy: { driveRate: 30, parkRate: 10, extInsuranceRate: 5, dailyPrice: 7900, passPrice: 4900 },
  comfort: { driveRate: 45, parkRate: 15, extInsuranceRate: 7, dailyPrice: 11_900, passPrice: 7400 },
  premium: { driveRate: 75, parkRate: 25, extInsuranceRate: 12, dailyPrice: 19_900, passPrice: 12_400 },
}

export const tariffOf = (carClass: CarClass, kind: Tariff['kind']): Tariff => {
  const { dailyPrice, passPrice, ...rates } = PRICES[carClass]
  return {
    id: `${carClass}-${kind}`,
    kind,
    class: carClass,
    freeWaitMin: 15,
    ...rates,
    dailyPrice: kind === 'daily' ? dailyPrice : null,
    ...(kind === 'pass' ? { passPrice, passMinutes: 200, passDays: 30 } : { passPrice: null, passMinutes: null, passDays: null }),
  }
}

export const TARIFFS: Tariff[] = CAR_CLASSES.flatMap((carClass) => TARIFF_KINDS.map((kind) => tariffOf(carClass, kind)))

export const PLACES: Place[] = [
  { id: 'airport', ...LANDMARKS.airport, names: { en: 'National Airport', ru: 'Национальный аэропорт', be: 'Нацыянальны аэрапорт' } },
  { id: 'station', ...LANDMARKS.station, names: { en: 'Railway station', ru: 'Железнодорожный вокзал', be: 'Чыгуначны вакзал' } },
  { id: 'library', ...LANDMARKS.library, names: { en: 'National Library', ru: 'Национальная библиотека', be: 'Нацыянальная бібліятэка' } },
  { id: 'arena', ...LANDMARKS.arena, names: { en: 'Minsk Arena', ru: 'Минск-Арена', be: 'Мінск-Арэна' } },
]

/** The corners are thousandths of a degree east and north of the middle. */
const noParking = (id: string, name: string, { lat, lng }: Point, corners: [number, number][]): Zone => {
  const ring = [...corners, ...corners.slice(0, 1)].map(([east, north]): [number, number] => [lng + east / 1000, lat + north / 1000])
  return { id, kind: 'no_parking', name, polygon: { type: 'Polygon', coordinates: [ring] } }
}

const zonesFrom = (kind: Zone['kind'], { features }: City['boundary']): Zone[] => features.map(({ geometry, properties }, index) => ({
  id: `${kind}-${index + 1}`,
  kind,
  name: [properties?.name_en ?? properties?.name, index > 0 && properties?.part].filter(Boolean).join(', '),
  polygon: geometry,
}))

export const zonesOf = ({ boundary, border }: City): Zone[] => [
  ...zonesFrom('start_finish', boundary),
  ...zonesFrom('travel', border),
  noParking('botanical-garden', 'Botanical Garden', LANDMARKS.botanicalGarden, [[-8, 1], [1, 4.5], [8, -0.5], [4, -3.5], [-3, -3]]),
  noParking('victory-park', 'Victory Park', { lat: 53.9245, lng: 27.5345 }, [[-8, 2], [-4, 4.5], [7, -2], [3, -4]]),
  noParking('loshytsa-park', 'Loshytsa Park', { lat: 53.8545, lng: 27.5755 }, [[-4, 3], [3, 3.5], [4, -1], [1, -1.5], [1, -3.5], [-4.5, -3]]),
]
