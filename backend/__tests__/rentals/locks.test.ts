import { startTrip } from '@hvilina/test/support/rides'
import { until } from '@hvilina/test/support/until'
import { useWorld } from '@hvilina/test/support/world'
import { sql } from 'kysely'
import * as carModel from '../../src/models/fleet/carModel'
import * as heldModel from '../../src/models/rentals/heldModel'
import * as rentalModel from '../../src/models/rentals/rentalModel'

const world = useWorld()

test('a rental is locked with its car as the same values that plain queries give', async () => {
  const ride = await startTrip(world)
  await ride.command('lock')
  for (const step of [ride.read, ride.end]) {
    await step()
    const plain = { rental: await rentalModel.lock(world.db, ride.id), car: await carModel.find(world.db, ride.car.id) }
    expect(await heldModel.lock(world.db, ride.id)).toEqual(plain)
  }
})

test('a rental is locked after its driver and before its car, and read as it is once the wait is over', async () => {
  const ride = await startTrip(world)
  const { waiter } = await world.db.transaction().execute(async (db) => {
    await db.selectFrom('users').select('id').where('id', '=', ride.driver.id).forNoKeyUpdate().execute()
    const locking = heldModel.lock(world.db, ride.id)
    await until(async () => (await sql`SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))`.execute(db)).rows.length)
    await db.updateTable('cars').set({ fuelPct: 41 }).where('id', '=', ride.car.id).execute()
    await db.updateTable('rentals').set({ refuelled: true }).where('id', '=', ride.id).execute()
    return { waiter: locking }
  })
  expect(await waiter).toMatchObject({ rental: { refuelled: true }, car: { fuelPct: 41 } })
})
