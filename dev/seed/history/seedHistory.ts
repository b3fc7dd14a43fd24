import { DAY_MS } from '@hvilina/rules'
import type { City } from '../../city/city'
import type { Router } from '../../city/router'
import { createRandom } from '../../random'
import { givePass } from '../../stack/testDrivers'
import { parkingSpotsOf } from '../cars'
import { backThen, type Services } from './backThen'
import { type PastRental, storeRental } from './pastRental'
import { addApplicants, addDrivers } from './people'
import { HISTORY_DAYS, planTrips } from './timetable'
import { type DrivenRental, storeTraces } from './traces'
import addWear from './wear'

const PASS_HOLDERS = 8
const TEST_DRIVER_TRIPS = 6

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
  const rentals: PastRental[] = []
  // One after another, so that rentals and receipts are numbered in the order of time.
  for (const trip of planTrips({ regulars, occasionals, cars, spots: parkingSpotsOf(city), route }, now, random)) {
    rentals.push(await storeRental(services, trip))
  }
  await ctx.background.idle()

  const trips = rentals.filter((rental): rental is DrivenRental => rental.journey !== null)
  await Promise.all([storeTraces(ctx, trips, random.pick(regulars), random), addApplicants(services)])
  await addWear(ctx, cars, random)
}

export default seedHistory
