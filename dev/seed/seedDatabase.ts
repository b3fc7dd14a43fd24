import { DAY_MS } from '@hvilina/rules'
import type { City } from '../city/city'
import type { Router } from '../city/router'
import type { DevSettings } from '../settings'
import { createTestDriver } from '../stack/testDrivers'
import { TEST_DRIVERS } from '../testLogins'
import { backThen, type Services } from './history/backThen'
import seedHistory from './history/seedHistory'
import { HISTORY_DAYS } from './history/timetable'
import seedOffers from './offers'
import { seedOperators } from './operators'
import seedCity from './seedCity'

/** Fills an empty database, and leaves any other as it is. */
const seedDatabase = async (services: Services, size: DevSettings['DEV_SEED'], city: City, route: Router): Promise<void> => {
  const { ctx } = services
  if (!await seedCity(ctx, city)) {
    return
  }
  const launch = backThen(services, ctx.clock.now().getTime() - (HISTORY_DAYS + 1) * DAY_MS)
  const [first, ...others] = TEST_DRIVERS
  const { id } = await createTestDriver(launch, first)
  await Promise.all([seedOperators(ctx), ...others.map((other) => createTestDriver(launch, other))])
  if (size === 'full') {
    await seedOffers(launch.ctx)
    await seedHistory(services, city, route, id)
  }
  // With a session left over, the first real sign-in would raise a warning.
  await ctx.db.deleteFrom('sessions').execute()
}

export default seedDatabase
