import { officeCarApi, rentalApi, todayApi } from '@hvilina/types'
import { createOutage } from '@hvilina/test/support/money'
import { newOperator } from '@hvilina/test/support/operators'
import { book, finishTrip, startTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'
import * as CorrectionService from '../../src/services/billing/CorrectionService'
import * as FineService from '../../src/services/billing/FineService'
import * as PassService from '../../src/services/billing/PassService'
import { inTransaction } from '../../src/services/context'

const outage = createOutage()
const world = useWorld({ adapt: outage.adapt })

// Winding the clock ends an operator's session, so each call takes a new one.
const asStaff = async (endpoint, input?) => (await (await newOperator(world)).call(endpoint, input)).body
const itemsOf = async ({ id }) => (await asStaff(todayApi.attention, { query: { carId: id } })).items
const kindsOf = async (car) => (await itemsOf(car)).map(({ kind }) => kind)

test('the figures count from midnight in the capital, net of credit notes and without fines', async () => {
  // To 00:00 in Minsk, which is still the day before in UTC.
  const { clock } = world.backend
  clock.advance(new Date(clock.now()).setUTCHours(24 + 21, 0, 0, 0) - clock.now().getTime())
  await finishTrip(world, { minutes: 10 })
  await world.advance({ hours: 9 })
  await finishTrip(world, { minutes: 20 })
  await world.advance({ days: 6, hours: 14 })
  await finishTrip(world, { minutes: 29 })

  const { id: rentalId, driver } = await finishTrip(world, { minutes: 20 })
  await finishTrip(world, { minutes: 50, driver: await world.newDriver({ card: 'declined' }) })
  await PassService.grant(world.ctx, driver.id, 'purchase', { class: 'economy', minutes: 200, days: 30, price: 4900 })
  const signature = { operatorId: (await newOperator(world)).id, reason: 'Checked' }
  const charge = await world.db.selectFrom('charges').select('id').where('rentalId', '=', rentalId).executeTakeFirst()
  await inTransaction(world.ctx, async (tx) => {
    await CorrectionService.correct(tx, { chargeId: charge.id, seenTotal: 600, newTotal: 400, ...signature })
    await FineService.add(tx, { rentalId, amount: 8000, ...signature })
  })
  await book(world)

  const { revenueByDay, tripsByHour, ...figures } = await asStaff(todayApi.figures)
  expect(figures).toEqual({
    revenue: { today: 400 + 1500 + 4900, weekAgo: 300 },
    trips: { count: 2, averageMin: 35 },
    fleet: { inUse: 1, total: 6 },
    debt: { amount: 1500, drivers: 1 },
  })
  expect(tripsByHour).toEqual({ today: [1, 1], weekAgo: Array(24).fill(0).with(0, 1).with(9, 1) })
  expect(revenueByDay.map(({ revenue }) => revenue)).toEqual([0, 0, 0, 0, 0, 0, 900, 0, 0, 0, 0, 0, 870, 6800])
})

test.each([
  ['low_fuel', { fuelPct: 8 }, { fuelPct: 90 }],
  ['unlocked', { locked: false }, { locked: true }],
])('%s needs attention for as long as it lasts', async (kind, fault, mended) => {
  const car = await world.newCar()
  await car.become(fault)
  expect(await itemsOf(car)).toMatchObject([{ kind, alertId: null, fuelPct: car.condition.fuelPct }])
  await car.become(mended)
  expect(await kindsOf(car)).toEqual([])
})

test('a silent car is listed with its last report, unless staff hold it', async () => {
  const car = await world.newCar()
  const since = world.ctx.clock.now().toISOString()
  car.mode = 'mute'
  await world.advance({ minutes: 22 })
  expect(await itemsOf(car)).toMatchObject([{ kind: 'silent', since }])
  await asStaff(officeCarApi.hold, { params: car, body: { hold: 'staff', reason: 'In the workshop' } })
  expect(await kindsOf(car)).toEqual([])
})

test('an alert comes first, and is closed once, on record', async () => {
  const car = await world.newCar()
  await car.become({ ...PLACES.outOfZone, ignitionOff: false })
  expect(await kindsOf(car)).toEqual(['moving_unrented', 'outside_zone'])
  const operator = await newOperator(world, 'support')
  const { items, total } = await operator.ok(todayApi.attention)
  expect(await operator.ok(todayApi.attentionCount)).toEqual({ count: total })

  const closure = { params: { id: items[0].alertId }, body: { reason: 'Our tow truck' } }
  await operator.ok(todayApi.closeAlert, closure)
  expect(await operator.refusal(todayApi.closeAlert, closure)).toBe('409 alert_closed')
  expect(await kindsOf(car)).toEqual(['outside_zone'])
  expect(await operator.deeds()).toMatchObject([{ action: 'alert.close', reason: 'Our tow truck' }])
})

test('a trip needs attention abroad, after 24 hours, and when its End gets no answer', async () => {
  const ride = await startTrip(world)
  await world.advance({ hours: 24 })
  expect(await kindsOf(ride.car)).toEqual([])
  await ride.car.become(PLACES.abroad)
  await world.advance({ minutes: 1 })
  expect(await itemsOf(ride.car)).toMatchObject([{ kind: 'abroad', rentalId: ride.id }, { kind: 'long_trip', rentalId: ride.id }])

  const stuck = await startTrip(world)
  await stuck.unanswered('end')
  expect(await itemsOf(stuck.car)).toMatchObject([{ kind: 'end_unanswered', rentalId: stuck.id }])
})

test('a reported car stays listed until staff return it', async () => {
  const { car, driver, params } = await book(world)
  await driver.ok(rentalApi.reportProblem, { params, body: { kind: 'damaged', note: 'Flat tyre' } })
  const items = await itemsOf(car)
  expect(items).toMatchObject([{ kind: 'problem', problem: { kind: 'damaged', note: 'Flat tyre' } }, { kind: 'damage' }])

  await asStaff(todayApi.closeAlert, { params: { id: items[0].alertId }, body: { reason: 'Mechanic sent' } })
  expect(await itemsOf(car)).toMatchObject([{ kind: 'problem', alertId: null }, { kind: 'damage' }])
  await asStaff(officeCarApi.hold, { params: car, body: { hold: null, reason: 'Tyre changed' } })
  expect(await kindsOf(car)).toEqual(['damage'])
})

test('a charge needs attention once it has been unknown for an hour', async () => {
  const driver = await world.newDriver()
  outage.mode = 'down'
  const { car, id } = await finishTrip(world, { driver })
  await world.advance({ minutes: 59 })
  expect(await kindsOf(car)).toEqual([])
  await world.advance({ minutes: 1 })
  expect(await itemsOf(car)).toMatchObject([{ kind: 'charge_unknown', rentalId: id }])
})
