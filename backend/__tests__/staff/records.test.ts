import { wallTime } from '@hvilina/format'
import { accountApi, auditApi, correctionApi, disputeApi, driverApi, officeDisputeApi, officeRentalApi, paymentsApi, searchApi } from '@hvilina/types'
import { sql } from 'kysely'
import { newOperator } from '@hvilina/test/support/operators'
import { finishTrip } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'
import { matchesDriver } from '../../src/models/staff/driverSearch'
import { inTransaction } from '../../src/services/context'
import * as AuditService from '../../src/services/staff/AuditService'

const world = useWorld()

let admin
let trip
beforeAll(async () => {
  admin = await newOperator(world)
  trip = await finishTrip(world, {
    driver: await world.newDriver({ phone: '+375291234567', fullName: 'Пётр Д’ячэнка-Іваноў' }),
    car: await world.newCar({ plate: '8810 PX-7', plateKey: '8810PX7' }),
  })
})

describe('the search box', () => {
  const idsFound = async (text, operator = admin) => (await operator.ok(searchApi.find, { query: { text } })).map(({ id }) => id)

  test.each(['8 029 123-45-67', '+375 (29) 1234567', '375291234567', '123-45-67', 'петр', 'ІВАН пёт', 'д\'ячэнка'])(
    'finds a driver by "%s"',
    async (text) => expect(await idsFound(text)).toEqual([trip.driver.id]),
  )

  test.each(['8810 PX-7', '8810рх7', '8810', 'рх-7'])('finds a car by "%s"', async (text) => {
    expect(await idsFound(text)).toEqual([trip.car.id])
  })

  test('finds a rental by its number and by its receipt', async () => {
    for (const text of ['100001', '#100 001', trip.rental.payment.receiptNumber, 'чек № 1']) {
      expect(await idsFound(text)).toEqual([trip.id])
    }
  })

  test.each(['%%', '__', 'ʼʼ', 'a\\ & !(b:* <-> |', '9'.repeat(40)])('takes "%s" as plain text', async (text) => {
    expect(await idsFound(text)).toEqual([])
  })

  test('shows a fleet manager cars, and neither people nor their trips', async () => {
    const manager = await newOperator(world, 'fleet')
    expect(await Promise.all(['8810', 'петр', '100001'].map((text) => idsFound(text, manager)))).toEqual([[trip.car.id], [], []])
  })
})

describe('among 5,500 drivers with one initial, of whom 600 are namesakes', () => {
  beforeAll(() => sql`
    INSERT INTO users (id, phone, full_name, created_at)
    SELECT n, '+37525' || n || '000', CASE WHEN n <= 600 THEN 'Пётр ' || n ELSE 'П' END, now() FROM generate_series(1, 5500) n;
    SELECT gin_clean_pending_list('users_by_name');
    ANALYZE users`.execute(world.db))

  test.each([['іван', 'users_by_name'], ['45-67', 'users_by_phone_ending']])('"%s" is looked up in the index %s', async (text, index) => {
    expect(JSON.stringify(await world.db.selectFrom('users').select('id').where(matchesDriver(text, 'BY')).explain())).toContain(index)
  })

  test('a list finds a driver\'s rows alike by the initial, the common name and the rare one, and nobody else\'s', async () => {
    for (const { driver, params, rental: { payment } } of [trip, await finishTrip(world)]) {
      const body = { repricing: { by: 'amount', newTotal: 400 }, seenTotal: 600, reason: 'Our fault' }
      await admin.ok(correctionApi.correct, { params: { id: payment.chargeId }, body })
      await driver.ok(disputeApi.open, { params, body: { text: 'Still too much' } })
    }
    for (const driver of ['п', 'петр', 'іван', 'петр і']) {
      expect((await admin.ok(officeRentalApi.list, { query: { driver } })).items).toMatchObject([{ id: trip.id }])
      for (const list of [paymentsApi.charges, paymentsApi.refunds, officeDisputeApi.list]) {
        expect((await admin.ok(list, { query: { driver } })).items).toMatchObject([{ rentalId: trip.id }])
      }
    }
  })

  test.each([['петр 1', 'asc'], ['петр 2', 'desc'], ['7000', 'asc']])('"%s" pages %s by name through all who match', async (search, order) => {
    const found = []
    for (let cursor; cursor !== null;) {
      const { items, next } = await admin.ok(driverApi.list, { query: { search, sort: 'fullName', order, cursor } })
      found.push(...items)
      cursor = next
    }
    expect(found.length).toBeGreaterThan(100)
    expect(found).toMatchObject(
      await world.db.selectFrom('users').select('id').where(matchesDriver(search, 'BY')).orderBy('fullName', order).orderBy('id', order).execute(),
    )
  })

  test('the beginnings of a name follow it when it changes, and go with the account', async () => {
    const { id, ok } = await world.newDriver({ fullName: 'Ян Яр' })
    const beginnings = async () =>
      (await world.db.selectFrom('nameBeginnings').selectAll().where('userId', '=', id).orderBy('beginning').execute()).map(({ beginning }) => beginning)
    expect(await beginnings()).toEqual(['я', 'ян', 'яр'])
    await world.db.updateTable('users').set({ fullName: 'Al Ёж' }).where('id', '=', id).execute()
    expect(await beginnings()).toEqual(['a', 'al', 'е', 'еж'])
    await ok(accountApi.remove)
    expect(await beginnings()).toEqual([])
  })
})

describe('the audit log', () => {
  const record = (operator, deed, at = world.ctx.clock.now()) => inTransaction(
    { ...world.ctx, clock: { now: () => at } },
    (tx) => AuditService.record(tx, operator, { action: 'zone.add', reason: 'Roadworks', ...deed }),
  )
  const entries = async (query) => (await admin.ok(auditApi.list, { query })).items

  test.each(['asc', 'desc'])('pages %s through entries of one instant with no gap and no repeat', async (order) => {
    const operator = await newOperator(world)
    const counts = [...Array(60).keys()]
    for (const count of counts) {
      await record(operator, { details: { count } })
    }
    const query = { operatorId: operator.id, order }
    const first = await admin.ok(auditApi.list, { query })
    const second = await admin.ok(auditApi.list, { query: { ...query, cursor: first.next } })
    expect([...first.items, ...second.items].map(({ details }) => details.count)).toEqual(order === 'asc' ? counts : counts.toReversed())
    expect(second.next).toBeNull()
  })

  test('refuses a cursor that it did not make', async () => {
    expect(await admin.refusal(auditApi.list, { query: { cursor: 'made-up' } })).toBe('400 unreadable_request')
  })

  test('counts days as they pass in the capital', async () => {
    for (const at of ['2026-03-04T20:59:59Z', '2026-03-04T21:00:00Z', '2026-03-05T20:59:59Z', '2026-03-05T21:00:00Z']) {
      await record(admin, { action: 'map.edit' }, new Date(at))
    }
    const found = await entries({ action: 'map.edit', from: '2026-03-05', to: '2026-03-05' })
    expect(found.map(({ at }) => wallTime(at, 'Europe/Minsk'))).toEqual(['23:59', '00:00'].map((time) => ({ date: '2026-03-05', time })))
  })

  test.each(['UPDATE audit_log SET reason = \'\'', 'DELETE FROM audit_log', 'TRUNCATE audit_log'])('refuses %s', async (statement) => {
    await record(admin, {})
    await expect(sql.raw(statement).execute(world.db)).rejects.toThrow('only ever added to')
  })

  test('forgets a deleted driver and what was written of them, and keeps who did what', async () => {
    const operator = await newOperator(world, 'support')
    const { id, driver } = await finishTrip(world)
    await record(operator, { action: 'driver.block', subject: { kind: 'driver', id: driver.id } })
    await record(operator, { action: 'rental.fine', subject: { kind: 'rental', id }, details: { amount: 500 } })
    expect(await entries({ subjectId: driver.id })).toMatchObject([{ subject: { label: 'Test Driver' }, reason: 'Roadworks' }])

    await world.db.deleteFrom('users').where('id', '=', driver.id).execute()
    expect(await entries({ operatorId: operator.id })).toMatchObject([
      { operatorName: operator.name, action: 'rental.fine', subject: { id }, reason: null, details: { amount: 500 } },
      { operatorName: operator.name, action: 'driver.block', subject: null, reason: null },
    ])
    expect(JSON.stringify(await operator.deeds())).not.toContain(driver.id)
  })
})
