import * as BonusService from '@hvilina/backend/services/billing/BonusService'
import { inTransaction } from '@hvilina/backend/services/context'
import newId from '@hvilina/backend/utils/newId'
import { DAY_MS, LIMITS } from '@hvilina/rules'
import type { City } from '../../city/city'
import type { Router } from '../../city/router'
import { createRandom } from '../../random'
import { givePass } from '../../stack/testDrivers'
import { parkingSpotsOf } from '../cars'
import { backThen, type Services } from './backThen'
import CASES from './casework'
import { type PastRental, REPLY_MS, storeRental } from './pastRental'
import { addApplicants, addDrivers } from './people'
import { HISTORY_DAYS, type PastTrip, planTrips } from './timetable'
import { type DrivenRental, storeTraces } from './traces'
import addWear from './wear'

const PASS_HOLDERS = 8
const TEST_DRIVER_TRIPS = 6
/** A case is about a trip at least this many trips back, and one that cost at least this much. */
const CASE_LAG = 12
const CASE_KOPECKS = 600

/** One after another, so that rentals and receipts are numbered in the order of time. */
const liveThrough = async (services: Services, trips: PastTrip[], regulars: string[]): Promise<PastRental[]> => {
  const rentals: PastRental[] = []
  const isWorthACase = ({ userId, rental }: PastRental): boolean => rental.costTotal >= CASE_KOPECKS && regulars.includes(userId)
  for (const trip of trips) {
    rentals.push(await storeRental(services, trip))
    const happen = CASES[trips.length - rentals.length]
    const subject = happen && rentals.slice(0, -CASE_LAG).findLast(isWorthACase)
    if (happen && subject) {
      await services.ctx.background.idle()
      await happen(backThen(services, trip.endedAt + REPLY_MS).ctx, subject)
    }
  }
  await services.ctx.background.idle()
  return rentals
}

/** A made-up month in the life of the service, so that every page has something to show. */
const seedHistory = async (services: Services, city: City, route: Router, testDriverId: string): Promise<void> => {
  const { ctx } = services
  const random = createRandom('history')
  const now = ctx.clock.now().getTime()
  const cars = await ctx.db.selectFrom('cars').selectAll().orderBy('plate').execute().then(random.shuffled)
  const { regulars, debtors } = await addDrivers(services)
  const monthStart = backThen(services, now - HISTORY_DAYS * DAY_MS)
  await Promise.all(regulars.slice(0, PASS_HOLDERS).map((id) => givePass(monthStart, id, { class: 'economy', minutes: 200, days: 60 })))

  const occasionals = random.shuffled([...debtors, ...Array(TEST_DRIVER_TRIPS).fill(testDriverId)])
  const plan = planTrips({ regulars, occasionals, cars, spots: parkingSpotsOf(city), route }, now, random)
  const trips = (await liveThrough(services, plan, regulars)).filter((rental): rental is DrivenRental => rental.journey !== null)

  await Promise.all([storeTraces(ctx, trips, random.pick(regulars), random), addApplicants(services)])
  await addWear(ctx, cars, random)
  // The test driver's trips have used up their welcome credit, and a newcomer's first bill should show bonuses.
  await inTransaction(ctx, (tx) => BonusService.credit(tx, { userId: testDriverId, amount: LIMITS.welcomeBonus, reason: 'promo', source: newId() }))
}

export default seedHistory
