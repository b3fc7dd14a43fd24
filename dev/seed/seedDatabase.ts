import type { City } from '../city/city'
import type { DevBackend } from '../stack/startBackend'
import { createTestDriver } from '../stack/testDrivers'
import { TEST_DRIVERS } from '../testLogins'
import { seedOperators } from './operators'
import seedCity from './seedCity'

/** Fills an empty database, and leaves any other as it is. */
const seedDatabase = async (backend: DevBackend, city: City): Promise<void> => {
  if (await seedCity(backend.ctx, city)) {
    await Promise.all([seedOperators(backend.ctx), ...TEST_DRIVERS.map((driver) => createTestDriver(backend, driver))])
    // With a session left over, the first real sign-in would raise a warning.
    await backend.ctx.db.deleteFrom('sessions').execute()
  }
}

export default seedDatabase
