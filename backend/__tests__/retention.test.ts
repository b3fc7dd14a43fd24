import { newOperator } from '@hvilina/test/support/operators'
import { finishTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'
import { rentalApi } from '@hvilina/types'
import { sql } from 'kysely'
import { EXPIRY_BATCH } from '../src/models/expiry'
import * as trackModel from '../src/models/rentals/trackModel'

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

test('a backlog goes in batches that commit one by one, and waits for no row that is locked', async () => {
  const { id } = await finishTrip(world, { minutes: 1 })
  const track = await trackModel.list(world.db, id)
  await sql.raw(`
    INSERT INTO track_points (rental_id, at, lat, lng) SELECT '${id}', to_timestamp(n % 2), n, 0 FROM generate_series(0, ${2 * EXPIRY_BATCH + 5}) n;
    CREATE TABLE deleted (batch xid8);
    CREATE FUNCTION note_deletion() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN INSERT INTO deleted SELECT pg_current_xact_id(); RETURN NULL; END';
    CREATE TRIGGER noted AFTER DELETE ON track_points FOR EACH ROW EXECUTE FUNCTION note_deletion()
  `).execute(world.db)
  const sweep = () => trackModel.removeOlder(world.db, new Date('2000-01-01'))

  await world.db.transaction().execute(async (trx) => {
    await trx.selectFrom('trackPoints').select('seq').where('lat', '=', 0).forUpdate().execute()
    await sweep()
  })
  await sweep()

  const { rows } = await sql`SELECT count(*) FROM deleted GROUP BY batch ORDER BY batch`.execute(world.db)
  expect(rows.map(({ count }) => count)).toEqual([EXPIRY_BATCH, EXPIRY_BATCH, 5, 1])
  expect(await trackModel.list(world.db, id)).toEqual(track)
})

test('an operator\'s session is erased once it has been idle for an hour', async () => {
  const [idle, active] = [await newOperator(world), await newOperator(world)]
  await world.db.updateTable('operatorSessions').set({ activeAt: new Date(Date.now() - 3_601_000) }).where('operatorId', '=', idle.id).execute()
  await world.backend.catchUp()

  expect(await world.db.selectFrom('operatorSessions').select('operatorId').execute()).toEqual([{ operatorId: active.id }])
})
