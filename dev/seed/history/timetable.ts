import type { CarRow } from '@hvilina/backend/models/fleet/tables'
import { wallTime } from '@hvilina/format'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@hvilina/rules'
import { BELARUS, type Point, type TariffKind } from '@hvilina/types'
import type { Router } from '../../city/router'
import { type Journey, planJourney } from '../../fleet/journey'
import type { Random } from '../../random'

export const HISTORY_DAYS = 30

const TRIPS = 540
/** Trips share routes, since finding one takes longer than storing a trip. */
const ROUTES = 60
/** Fewer than the fleet, so that a car has inspections to compare. */
const CARS = 260
/** How busy each hour of the day is, out of 10. */
const RUSH = [2, 1, 1, 0.5, 0.5, 1, 3, 7, 9, 7, 5, 4, 5, 5, 5, 6, 7, 10, 9, 7, 6, 5, 4, 3]

export interface PastTrip {
  userId: string
  car: Pick<CarRow, 'id' | 'class'>
  tariff: TariffKind
  insured: boolean
  /** Timed from 0. Null for a booking that was cancelled. */
  journey: Journey | null
  bookedAt: number
  startedAt: number
  /** The stop halfway. */
  parkedMs: number
  endedAt: number
}

interface Cast {
  regulars: string[]
  /** Each takes one trip for each time that they are named, spread over the month. */
  occasionals: string[]
  cars: PastTrip['car'][]
  spots: Point[]
  route: Router
}

/** More in the rush hours, more with every day as the service catches on, and most on today's weekday, which the back office opens on. */
const demandAt = (time: number, now: number): number => {
  const daysAgo = (now - time) / DAY_MS
  return Number(RUSH[parseInt(wallTime(time, BELARUS.timeZone).time)]) * 0.94 ** daysAgo * (daysAgo % 7 < 1 ? 3 : 1)
}

const endTimes = (now: number, random: Random): number[] => {
  const hours = Array.from({ length: HISTORY_DAYS * 24 }, (_, index) => now - MINUTE_MS - HISTORY_DAYS * DAY_MS + index * HOUR_MS)
  const total = hours.reduce((sum, hour) => sum + demandAt(hour, now), 0)
  let owed = 0.5
  return hours.flatMap((hour) => {
    owed = (owed % 1) + TRIPS * demandAt(hour, now) / total
    return Array.from({ length: Math.floor(owed) }, () => hour + random.whole(0, HOUR_MS)).sort((a, b) => a - b)
  })
}

const TARIFF_MIX: TariffKind[] = [...Array<TariffKind>(34).fill('minute'), ...Array<TariffKind>(5).fill('fix'), 'daily']

const shapeTrip = (endedAt: number, journeys: Journey[], random: Random): Omit<PastTrip, 'userId' | 'car'> => {
  const journey = random.chance(0.94) ? random.pick(journeys) : null
  const tariff = journey ? random.pick(TARIFF_MIX) : 'minute'
  const errandMs = journey && tariff === 'minute' && random.chance(0.3) ? random.whole(4 * MINUTE_MS, 50 * MINUTE_MS) : 0
  const parkedMs = tariff === 'daily' ? random.whole(9 * HOUR_MS, 20 * HOUR_MS) : errandMs
  const startedAt = endedAt - parkedMs - (journey?.arrival.at ?? 0)
  const bookedAt = startedAt - random.whole(150, random.chance(0.2) ? 1500 : 600) * SECOND_MS
  return { tariff, insured: random.chance(0.3), journey, bookedAt, startedAt, parkedMs, endedAt }
}

/** A month of trips in the order of their ends. No car and no regular is in two at once. */
export const planTrips = ({ regulars, occasionals, cars, spots, route }: Cast, now: number, random: Random): PastTrip[] => {
  const journeys = random.shuffled(spots).slice(0, ROUTES).map((from) => planJourney(from, route(from, random.pick(spots)), 0))
  const occasionalEvery = Math.floor(TRIPS / occasionals.length)
  const busyUntil = new Map<string, number>()

  return endTimes(now, random).map((endedAt, index) => {
    const trip = shapeTrip(endedAt, journeys, random)
    const isFree = (id: string): boolean => (busyUntil.get(id) ?? 0) < trip.bookedAt
    const userId = occasionals[(index + 1) / occasionalEvery - 1] ?? random.pick(regulars.filter(isFree))
    const car = random.pick(cars.slice(0, CARS).filter(({ id }) => isFree(id)))
    busyUntil.set(userId, endedAt).set(car.id, endedAt)
    return { ...trip, userId, car }
  })
}
