import { newOperator } from '@hvilina/test/support/operators'
import { finishTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'
import { rentalApi } from '@hvilina/types'

const world = useWorld()

const tablesWithRows = async () => {
  const tables = ['quotes', 'trackPoints', 'commands', 'rentals', 'receipts']
  const rows = await Promise.all(tables.map((table) => world.db.selectFrom(table).selectAll().executeTakeFirst()))
  return tables.filter((_, index) => rows[index])
}

test('what a trip leaves behind goes when its time is up, and no sooner', async () => {
  const { driver, car } = await finishTrip(world, { minutes: 1 })
  await driver.ok(rentalApi.quote, { body: { carId: car.id, ...PLACES.acrossTown } })
  const endedMs = world.ctx.clock.now().getTime()
  const leftAfter = async (days, minutes) => {
    await world.advance({ days, minutes, seconds: (endedMs - world.ctx.clock.now().getTime()) / 1000 })
    return tablesWithRows()
  }

  expect(await leftAfter(0, 4)).toEqual(['quotes', 'trackPoints', 'commands', 'rentals', 'receipts'])
  expect(await leftAfter(90, -2)).toEqual(['trackPoints', 'commands', 'rentals', 'receipts'])
  expect(await leftAfter(90, 1)).toEqual(['commands', 'rentals', 'receipts'])
  expect(await leftAfter(365, -2)).toEqual(['commands', 'rentals', 'receipts'])
  expect(await leftAfter(365, 1)).toEqual(['rentals', 'receipts'])
})

test('an operator\'s session is erased once it has been idle for an hour', async () => {
  const [idle, active] = [await newOperator(world), await newOperator(world)]
  await world.db.updateTable('operatorSessions').set({ activeAt: new Date(Date.now() - 3_601_000) }).where('operatorId', '=', idle.id).execute()
  await world.backend.catchUp()

  expect(await world.db.selectFrom('operatorSessions').select('operatorId').execute()).toEqual([{ operatorId: active.id }])
})
