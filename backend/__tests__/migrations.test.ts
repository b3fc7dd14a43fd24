import { createDatabaseIfMissing, dropDatabase } from '@hvilina/dev/standins/database'
import { newDatabaseUrl } from '@hvilina/test/support/testDatabase'
import { Migrator, sql } from 'kysely'
import migrations from '../src/migrations'
import * as driverModel from '../src/models/accounts/driverModel'
import { createDb, createPool, migrate } from '../src/models/database'
import * as paymentListModel from '../src/models/support/paymentListModel'
import * as rentalListModel from '../src/models/support/rentalListModel'
import * as figuresModel from '../src/models/upkeep/figuresModel'
import { createLogger } from '../src/utils/logger'

const url = newDatabaseUrl()
const db = createDb(createPool(url, 1, createLogger('error')))

beforeAll(() => createDatabaseIfMissing(url))
afterAll(() => db.destroy().then(() => dropDatabase(url)))

const migrateTo = async (last) => {
  const steps = Object.entries(migrations).map(([name, script]) => [name, { up: (trx) => sql.raw(script).execute(trx) }])
  const provider = { getMigrations: async () => Object.fromEntries(steps) }
  expect((await new Migrator({ db, provider, migrationTableSchema: 'public' }).migrateTo(last)).error).toBeUndefined()
}

const ROWS_OF_008 = sql`
  INSERT INTO users (id, phone, full_name, created_at) VALUES
    ('petr', '+375291000001', 'Пётр Іваноў', '2026-01-01'), ('iryna', '+375291000002', 'Ірына Іванова', '2026-01-02'),
    ('guest', '+375291000003', NULL, '2026-01-03');
  INSERT INTO cars (id, plate, plate_key, model, class, body, telematics_id, full_range_km, updated_at, lat, lng)
  VALUES ('car', '1', '1', 'Kia Rio', 'economy', 'suv', '1', 600, now(), 53.9, 27.56);
  INSERT INTO tariffs (id, kind, class, drive_rate, park_rate, ext_insurance_rate) VALUES ('tariff', 'minute', 'economy', 30, 10, 5);
  INSERT INTO rentals (id, user_id, state, started_at, ended_at, cost_total, car_id, tariff_id, terms, events, booked_at)
  SELECT *, 'car', 'tariff', '{}', '[]', '2026-02-01' FROM (VALUES
    ('old', 'petr', 'finished', '2026-02-01'::date, '2026-02-01'::date, 300), ('young', 'petr', 'cancelled', NULL, '2026-11-30', 200),
    ('paid', 'iryna', 'finished', '2026-11-30', '2026-11-30', 600), ('booked', 'iryna', 'booked', NULL, NULL, 0)
  ) AS rental;
  INSERT INTO charges (id, kind, rental_id, user_id, created_at, billed, captured, declined)
  SELECT id, 'trip', id, user_id, ended_at, cost_total, CASE id WHEN 'paid' THEN cost_total ELSE 0 END, true FROM rentals WHERE cost_total > 0;
  INSERT INTO operators (id, email, name, role, totp_sealed) VALUES ('vera', 'vera@hvilina.example', 'Vera', 'support', '');
  INSERT INTO attempts (id, charge_id, round, amount, created_at, asked_at) VALUES ('attempt', 'paid', 1, 600, now(), now());
  INSERT INTO receipts (number, kind, charge_id, amount, operator_id, seller, currency, vat_pct, issued_at)
  VALUES (1, 'credit', 'paid', 100, 'vera', '{}', 'BYN', 20, now());
  INSERT INTO refunds (id, credit_note, charge_id, attempt_id, amount, created_at, asked_at)
  VALUES ('refund', 1, 'paid', 'attempt', 100, now(), now())`

test('a database of migration 008 keeps every row, and its names, debts and stages are found afterwards', async () => {
  await migrateTo('008-radar')
  await ROWS_OF_008.execute(db)
  const tables = await db.introspection.getTables()
  const readAll = () => Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().orderBy(sql`1`).execute()))
  const before = await readAll()

  await migrate(db)

  expect(await readAll()).toMatchObject(before)
  const idsOf = async (page) => (await page).items.map(({ id }) => id)
  const drivers = (query) => driverModel.list(db, { sort: 'fullName', order: 'asc', ...query }, 'BY')
  const rentals = (query) => idsOf(rentalListModel.list(db, { sort: 'costTotal', order: 'asc', ...query }, { region: 'BY' }))
  expect((await idsOf(drivers({ search: 'іван' }))).sort()).toEqual(['iryna', 'petr'])
  expect((await drivers({ debt: 'open' })).items).toMatchObject([{ id: 'petr', debt: 500 }])
  expect(await rentals({ driver: 'петр' })).toEqual(['young', 'old'])
  expect(await rentals({ stage: 'finished' })).toEqual(['old', 'paid'])
  expect(await rentals({ stage: 'cancelled' })).toEqual(['young'])
  const refundsTo = (driver) => idsOf(paymentListModel.listRefunds(db, { sort: 'amount', order: 'asc', driver }, { region: 'BY' }))
  expect([await refundsTo('ірына'), await refundsTo('петр')]).toEqual([['refund'], []])
  expect(await figuresModel.openDebt(db)).toEqual({ amount: 500, drivers: 1 })
  expect(await paymentListModel.sumDebtByAge(db, new Date('2026-12-01')))
    .toEqual([{ age: 'week', owed: 200, drivers: 1 }, { age: 'older', owed: 300, drivers: 1 }])
})

test('a pause changes no column that an index of rentals names', async () => {
  await migrate(db)
  const { rows } = await sql`SELECT indexname FROM pg_indexes WHERE tablename = 'rentals' AND indexdef ~ '(state|events|due_at|parked_run_count)'`.execute(db)
  expect(rows).toEqual([])
})
