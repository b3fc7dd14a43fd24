import { Writable } from 'node:stream'
import { givePass, linkTestCard } from '@hvilina/dev/stack/testDrivers'
import { wallTime } from '@hvilina/format'
import { moneyFaults } from '@hvilina/test/support/money'
import { newOperator } from '@hvilina/test/support/operators'
import { finishTrip, startTrip } from '@hvilina/test/support/rides'
import { until } from '@hvilina/test/support/until'
import { useWorld } from '@hvilina/test/support/world'
import { correctionApi, driverApi, officeRentalApi, paymentsApi } from '@hvilina/types'
import { parse } from 'csv-parse/sync'
import { sql } from 'kysely'
import * as DebtService from '../../src/services/billing/DebtService'
import { inTransaction } from '../../src/services/context'
import * as ExportService from '../../src/services/support/ExportService'

const world = useWorld()
let admin

beforeEach(async () => {
  await world.advance({ days: 2 })
  admin = await newOperator(world)
})

const today = () => wallTime(world.ctx.clock.now(), 'Europe/Minsk').date
const itemsOf = async (endpoint, query) => (await admin.ok(endpoint, { query })).items

test('debt is added up by its age, and listed oldest first', async () => {
  const owe = async (minutes) => finishTrip(world, { driver: await world.newDriver({ card: 'declined' }), minutes })
  const old = await owe(10)
  await world.advance({ days: 24 })
  const young = await owe(20)
  await finishTrip(world, { minutes: 1 })
  await world.advance({ days: 7 })

  expect(new Set(await admin.ok(paymentsApi.debtByAge)))
    .toEqual(new Set([{ age: 'week', owed: 600, drivers: 1 }, { age: 'quarter', owed: 300, drivers: 1 }]))
  expect(await itemsOf(paymentsApi.debts)).toMatchObject([{ rentalId: old.id, owed: 300 }, { rentalId: young.id, owed: 600 }])
  expect(await itemsOf(paymentsApi.debts, { age: 'week' })).toMatchObject([{ rentalId: young.id }])
  expect(await itemsOf(paymentsApi.charges, { status: 'debt', sort: 'billed' })).toMatchObject([{ billed: 600 }, { billed: 300 }])
})

test('the sums of debt equal the charges as debts arise together, grow old, are lowered, paid and written off', async () => {
  const expectPlainSums = async () => {
    const { rows } = await sql`
      SELECT (ARRAY['week', 'month', 'quarter', 'older'])[width_bucket(extract(day FROM ${world.ctx.clock.now()} - created_at), '{0, 8, 31, 91}')] AS age,
        sum(owed) AS owed, count(DISTINCT user_id) AS drivers
      FROM charges WHERE status IN ('failed', 'debt') GROUP BY age`.execute(world.db)
    expect(new Set(await admin.ok(paymentsApi.debtByAge))).toEqual(new Set(rows))
    expect(await moneyFaults(world.ctx)).toEqual([])
    return rows.map(({ age }) => age)
  }
  const trips = await Promise.all([1, 2, 3].map(async () => startTrip(world, { driver: await world.newDriver({ card: 'declined' }) })))
  const [lowered, paid, forgiven] = trips
  await world.advance({ minutes: 1 })
  await Promise.all(trips.map(({ end }) => end()))
  await expectPlainSums()

  await world.advance({ days: 92 })
  await Promise.all([lowered, paid].map(({ params }) => admin.ok(officeRentalApi.fine, { params, body: { amount: 2100, seenFines: 0, reason: 'Speeding' } })))
  await world.backend.settle()
  expect((await expectPlainSums()).sort()).toEqual(['older', 'week'])

  const { chargeId, total } = (await lowered.read()).payment
  await admin.ok(correctionApi.correct, { params: { id: chargeId }, body: { repricing: { by: 'amount', newTotal: 0 }, seenTotal: total, reason: 'Our fault' } })
  await expectPlainSums()

  await linkTestCard(world.backend, paid.driver.id, 'ok')
  await inTransaction(world.ctx, (tx) => DebtService.writeOff(tx, forgiven.driver.id))
  await expectPlainSums()
  const debtors = await itemsOf(driverApi.list, { debt: 'open' })
  expect(trips.map(({ driver }) => debtors.find(({ id }) => id === driver.id)?.debt)).toEqual([2100, undefined, undefined])
})

describe('a trip that was corrected and fined', () => {
  const fineReason = '=HYPERLINK("x");\nШтраф, «камера»'
  let driver, period

  beforeEach(async () => {
    const from = today()
    driver = await world.newDriver({ fullName: 'Уладзіслаў Ёлкін', bonusBalance: 250 })
    const { params, rental: { payment } } = await finishTrip(world, { driver })
    const body = { repricing: { by: 'amount', newTotal: 405 }, seenTotal: 600, reason: '-2+3 минуты' }
    await admin.ok(correctionApi.correct, { params: { id: payment.chargeId }, body })
    await admin.ok(officeRentalApi.fine, { params, body: { amount: 2100, seenFines: 0, reason: fineReason } })
    await givePass(world.backend, driver.id, { class: 'economy', minutes: 200, price: 4900 })
    await world.backend.settle()
    period = { from, to: today() }
  })

  test('shows among the charges and the refunds', async () => {
    expect(await itemsOf(paymentsApi.charges, period)).toMatchObject([
      { kind: 'fine', billed: 2100, byCard: 2100, status: 'paid' },
      { kind: 'trip', billed: 600, credited: 195, byBonus: 202, byCard: 203, driver: { id: driver.id } },
    ])
    expect(await itemsOf(paymentsApi.refunds, { driver: driver.phone }))
      .toMatchObject([{ amount: 147, status: 'refunded', reason: '-2+3 минуты' }])
  })

  test('is exported for a Russian spreadsheet with Cyrillic whole, decimal commas and no formula', async () => {
    const { text, headers } = await admin.call(paymentsApi.export, { query: { ...period, language: 'ru' } })
    const rows = parse(text, { bom: true, delimiter: ';', columns: true })

    expect(headers).toMatchObject({ 'content-type': 'text/csv; charset=utf-8', 'content-disposition': expect.stringContaining('attachment') })
    expect(text).toMatch(/^\uFEFFДата;Время;.*\r\n/)
    expect(rows.map((row) => [row['Операция'], row['Сумма'], row['В том числе НДС'], row['Причина']])).toEqual([
      ['Начислено', '6', '1', ''],
      ['Оплачено бонусами', '2,5', '', ''],
      ['Оплачено картой', '3,5', '', ''],
      ['Начисление уменьшено', '1,95', '0,33', '\'-2+3 минуты'],
      ['Возврат бонусов', '0,48', '', '\'-2+3 минуты'],
      ['Возврат на карту', '1,47', '', '\'-2+3 минуты'],
      ['Начислено', '21', '0', `'${fineReason}`],
      ['Оплачено картой', '21', '', `'${fineReason}`],
      ['Продано через магазин приложений', '49', '', ''],
    ])
    expect(new Set(rows.map((row) => row['Водитель']))).toEqual(new Set(['Уладзіслаў Ёлкін']))
  })

  test('is exported in English with commas and decimal points, on record', async () => {
    const { text } = await admin.call(paymentsApi.export, { query: period })
    expect(parse(text, { bom: true, columns: true })[5]).toMatchObject({ Operation: 'Refunded to card', Amount: '1.47', Currency: 'BYN' })
    expect((await admin.deeds()).at(-1).action).toBe('payments.export')
  })
})

test('a period\'s rows, cheapest first, are all of its rows and no others', async () => {
  const ride = async (minutes) => (await finishTrip(world, { minutes })).id
  await ride(0)
  await world.advance({ days: 2 })
  const query = { from: today(), order: 'asc' }
  const [dear, free, alsoFree] = [await ride(2), await ride(0), await ride(0)]

  expect((await itemsOf(officeRentalApi.list, { ...query, sort: 'costTotal' })).map(({ id }) => id)).toEqual([free, alsoFree, dear])
  const first = await admin.ok(paymentsApi.charges, { query: { ...query, sort: 'billed', limit: 1 } })
  expect(first.items).toMatchObject([{ rentalId: free }])
  expect(await itemsOf(paymentsApi.charges, { ...query, sort: 'billed', cursor: first.next })).toMatchObject([{ rentalId: alsoFree }, { rentalId: dear }])
})

test('an export needs a whole period, the right way round', async () => {
  expect(await admin.refusal(paymentsApi.export, { query: { from: '2027-01-01' } })).toBe('400 invalid_input')
  expect(await admin.refusal(paymentsApi.export, { query: { from: '2027-01-02', to: '2027-01-01' } })).toBe('400 invalid_input')
})

test('exports that nobody reads hold no connection and no more than a batch, and lose no row when they go on', async () => {
  const from = today()
  const { rental } = await finishTrip(world)
  await sql`
    INSERT INTO movements (charge_id, kind, amount, created_at)
    SELECT ${rental.payment.chargeId}, 'written_off', -n, ${world.ctx.clock.now()} FROM generate_series(1, 1500) AS n
  `.execute(world.db)

  const files = Array.from({ length: world.ctx.config.databasePoolSize + 1 }, () => {
    const chunks = []
    const stream = new Writable({ highWaterMark: 16_384, write: (chunk, _, written) => chunks.push(chunk) && written() })
    stream.cork()
    return { chunks, stream, done: ExportService.write(world.ctx, admin, { from, to: today(), language: 'en' }, stream) }
  })
  await until(() => files.every(({ stream }) => stream.writableNeedDrain))
  expect((await (await startTrip(world)).read()).state).toBe('driving')

  const [{ chunks, stream }, ...stopped] = files
  const heldBytes = stream.writableLength
  stopped.forEach((file) => file.stream.destroy())
  stream.uncork()
  await Promise.all(files.map(({ done }) => done))
  const amounts = parse(Buffer.concat(chunks), { bom: true, columns: true }).map(({ Amount }) => Number(Amount))
  expect(amounts).toEqual([6, 6, ...Array.from({ length: 1500 }, (_, n) => -(n + 1) / 100)])
  expect(heldBytes).toBeLessThan(Buffer.concat(chunks).length / 2)
})
