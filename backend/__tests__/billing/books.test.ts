import { givePass, linkTestCard } from '@hvilina/dev/stack/testDrivers'
import { createOutage, moneyFaults, providerBook } from '@hvilina/test/support/money'
import { newOperator } from '@hvilina/test/support/operators'
import { book, finishTrip, startTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'
import { accountApi, noticeApi, passApi, receiptApi, rentalApi } from '@hvilina/types'
import { sql } from 'kysely'
import * as CorrectionService from '../../src/services/billing/CorrectionService'
import * as DebtService from '../../src/services/billing/DebtService'
import * as FineService from '../../src/services/billing/FineService'
import receiptPages from '../../src/services/billing/pdf/receiptPages'
import * as ReceiptService from '../../src/services/billing/ReceiptService'
import { inTransaction } from '../../src/services/context'

const outage = createOutage()
const world = useWorld({ adapt: outage.adapt })

let signature
beforeAll(async () => {
  signature = { operatorId: (await newOperator(world)).id, reason: 'Agreed with Alena by phone' }
})

const asStaff = (work) => inTransaction(world.ctx, work).finally(world.backend.settle)
const correct = ({ chargeId, total }, newTotal, more?) =>
  asStaff((tx) => CorrectionService.correct(tx, { ...signature, chargeId, seenTotal: total, newTotal, ...more }))
const fine = (trip, amount) => asStaff((tx) => FineService.add(tx, { ...signature, rentalId: trip.id, amount }))

/** 20 minutes of driving after 5 of paid waiting. */
const tripOf650 = async (driverOptions?) => {
  const ride = await book(world, { driver: await world.newDriver(driverOptions) })
  await world.advance({ minutes: 20 })
  await ride.inspect()
  await ride.command('unlock')
  await world.advance({ minutes: 20 })
  const { costTotal: runningCost } = await ride.read()
  return { ...ride, runningCost, payment: (await ride.end()).payment }
}

describe('receipts', () => {
  test('the running cost, the receipt, its PDF and the provider agree', async () => {
    const { driver, params, runningCost } = await tripOf650({ bonusBalance: 1000 })
    const receipt = await driver.ok(receiptApi.read, { params })
    expect(runningCost).toBe(650)
    expect(receipt).toMatchObject({ costTotal: 650, bonusUsed: 325, cash: 325, vatPct: 20, vat: 108, seller: world.ctx.config.seller })
    expect(receipt.lockedAt).toBe(world.ctx.clock.now().toISOString())
    expect(await providerBook(world, driver)).toEqual(['captured 325'])

    const [{ sections }] = receiptPages(receipt, world.ctx.voices.be)
    expect(sections.slice(1).flat().map(({ label, value }) => `${label}: ${value}`)).toEqual([
      'У дарозе · 20 хв × 0,30: 6,00',
      'Бясплатнае чаканне · 15 хв: 0,00',
      'Платнае чаканне · 5 хв × 0,10: 0,50',
      'Разам: 6,50',
      'У тым ліку ПДВ 20%: 1,08',
      'Бонусамі: 3,25',
      'Карткай: 3,25',
    ])
  })

  test.each([['daily', 8035], ['fix', 945]])('on the %s tariff too, 27 insured minutes cost %i everywhere', async (kind, cost) => {
    const [driver, car] = [await world.newDriver(), await world.newCar()]
    const quote = kind === 'fix' ? await driver.ok(rentalApi.quote, { body: { carId: car.id, ...PLACES.acrossTown } }) : null
    const trip = await startTrip(world, { driver, car, tariffId: `economy-${kind}`, quoteId: quote?.id, extInsurance: true })
    await world.advance({ minutes: 27 })
    const figures = [await trip.read(), await trip.end(), await driver.ok(receiptApi.read, trip)]
    expect(figures.map(({ costTotal }) => costTotal)).toEqual([cost, cost, cost])
    expect(await providerBook(world, driver)).toEqual([`captured ${cost}`])
  })

  test('the PDF has a page for each paper, in the language asked for, and only its driver gets it', async () => {
    const trip = await finishTrip(world)
    await correct(trip.rental.payment, 400)
    await fine(trip, 2100)
    const request = { params: trip.params, headers: { Accept: 'application/pdf', 'Accept-Language': 'ru' } }
    const { type, body } = await trip.driver.call(receiptApi.read, request)
    expect(type).toBe('application/pdf')
    expect(body.toString('latin1').match(/\/Type \/Page\b|\/Lang \(\w+\)/g).sort()).toEqual(['/Lang (ru)', ...Array(3).fill('/Type /Page')])
    expect(await (await world.newDriver()).refusal(receiptApi.read, request)).toBe('404 no_receipt')
  })

  test('a cancelled booking has a receipt only if its waiting was billed', async () => {
    const [free, late] = [await book(world), await book(world)]
    await free.cancel()
    await world.advance({ minutes: 35 })
    expect(await free.driver.refusal(receiptApi.read, free)).toBe('404 no_receipt')
    expect(await late.driver.ok(receiptApi.read, late)).toMatchObject({ costTotal: 200, startedAt: null })
  })

  test('numbers have no gaps, through races and rollbacks', async () => {
    const trips = [await finishTrip(world), await finishTrip(world), await finishTrip(world)]
    await expect(asStaff(async (tx) => {
      await FineService.add(tx, { ...signature, rentalId: trips[0].id, amount: 100 })
      throw new Error('Rolled back')
    })).rejects.toThrow('Rolled back')
    const fines = await Promise.all(trips.map((trip) => fine(trip, 100)))
    expect(fines.map(({ receiptNumber }) => receiptNumber - trips[2].rental.payment.receiptNumber).sort()).toEqual([1, 2, 3])
  })

  test.each([
    ...['receipts', 'movements', 'bonus_entries', 'attempts', 'refunds']
      .flatMap((table) => [`UPDATE ${table} SET amount = 1`, `DELETE FROM ${table}`]),
    'UPDATE attempts SET status = \'declined\'',
  ])('the database refuses %s', async (statement) => {
    await expect(sql.raw(statement).execute(world.db)).rejects.toThrow('is refused')
  })
})

describe('corrections', () => {
  test('650 paid half and half, corrected to 400, returns 125 and 125 as previewed, and leaves the receipt as it was', async () => {
    const { driver, params, payment } = await tripOf650({ bonusBalance: 325 })
    const receipt = await driver.ok(receiptApi.read, { params })
    const preview = await CorrectionService.preview(world.ctx, { chargeId: payment.chargeId, newTotal: 400 })
    expect(preview).toEqual({ amount: 250, toBonus: 125, toCard: 125, offDebt: 0, passMinutes: 0 })

    expect(await correct(payment, 400)).toMatchObject(preview)
    expect(await driver.ok(accountApi.me)).toMatchObject({ bonusBalance: 125 })
    expect(await providerBook(world, driver)).toEqual(['captured 325', 'refunded 125'])
    expect(await driver.ok(receiptApi.read, { params }))
      .toMatchObject({ ...receipt, later: [{ kind: 'credit', corrects: receipt.number, reason: signature.reason, vat: 42 }] })
    expect((await driver.ok(noticeApi.poll)).at(-1).body).toBe(`It is now 4.00\u00a0Br. Reason: ${signature.reason}`)
  })

  test('two operators who correct one trip at once refund once', async () => {
    const { driver, rental } = await finishTrip(world)
    const results = await Promise.allSettled([correct(rental.payment, 400), correct(rental.payment, 400)])
    expect(results.map(({ reason }) => reason?.code ?? 'done').sort()).toEqual(['charge_changed', 'done'])
    expect(await providerBook(world, driver)).toEqual(['captured 600', 'refunded 200'])
  })

  test('a correction never raises a charge, and waits for an outcome that is unknown', async () => {
    const driver = await world.newDriver()
    outage.mode = 'mute'
    const { rental } = await finishTrip(world, { driver })
    await expect(correct(rental.payment, 0)).rejects.toMatchObject({ code: 'charge_pending' })
    outage.mode = null
    await world.advance({ minutes: 1 })
    await expect(correct(rental.payment, 601)).rejects.toMatchObject({ code: 'not_lower' })
  })

  test('a refund whose answer was lost is asked for again, and paid once', async () => {
    const { driver, rental } = await finishTrip(world)
    const refunds = () => world.db.selectFrom('refunds').select('status').where('chargeId', '=', rental.payment.chargeId).execute()
    outage.mode = 'mute'
    await correct(rental.payment, 0)
    expect(await refunds()).toEqual([{ status: 'pending' }])
    outage.mode = null
    await world.advance({ minutes: 1 })
    expect(await refunds()).toEqual([{ status: 'refunded' }])
    expect(await providerBook(world, driver)).toEqual(['captured 600', 'refunded 600'])
  })

  test('cash comes off a debt first, and the card then pays only what is left', async () => {
    const { driver, payment } = await tripOf650({ card: 'declined', bonusBalance: 325 })
    expect(await correct(payment, 400)).toMatchObject({ toBonus: 125, offDebt: 125, toCard: 0 })
    await linkTestCard(world.backend, driver.id, 'ok')
    expect(await providerBook(world, driver)).toEqual(['declined 325', 'declined 200', 'captured 200'])
  })

  test('a debt that was written off is never charged or refunded', async () => {
    const { driver, rental, read } = await finishTrip(world, { driver: await world.newDriver({ card: 'declined' }) })
    const writeOff = () => asStaff((tx) => DebtService.writeOff(tx, driver.id))
    expect(await writeOff()).toBe(600)
    await expect(writeOff()).rejects.toMatchObject({ code: 'no_debt' })
    await correct(rental.payment, 400)
    await world.advance({ days: 1 })
    expect((await read()).payment).toMatchObject({ chargeStatus: 'paid', total: 400, writtenOff: 400, card: null })
    expect(await providerBook(world, driver)).toEqual(['declined 600'])
  })

  test('Pass minutes go back to the Pass', async () => {
    const driver = await world.newDriver()
    await givePass(world.backend, driver.id, { class: 'economy', minutes: 30 })
    const { rental } = await finishTrip(world, { driver, minutes: 40 })
    expect(await correct(rental.payment, 0, { passMinUsed: 12 })).toMatchObject({ toCard: 300, passMinutes: 18 })
    expect(await driver.ok(passApi.list)).toMatchObject([{ minutesLeft: 18, status: 'active' }])
  })

  test('minutes that go back to an expired Pass can be used for a week', async () => {
    const driver = await world.newDriver()
    await givePass(world.backend, driver.id, { class: 'economy', minutes: 30 })
    const { rental } = await finishTrip(world, { driver, minutes: 40 })
    await world.db.updateTable('passes').set({ validUntil: world.ctx.clock.now() }).where('userId', '=', driver.id).execute()
    await correct(rental.payment, 0, { passMinUsed: 12 })
    const inAWeek = new Date(world.ctx.clock.now().getTime() + 7 * 86_400_000).toISOString()
    expect(await driver.ok(passApi.list)).toMatchObject([{ minutesLeft: 18, status: 'active', validUntil: inAWeek }])
    expect((await finishTrip(world, { driver })).rental).toMatchObject({ passMinUsed: 18, costTotal: 60 })
  })

  test('a fine is a charge of its own that the driver is told of, takes no bonuses, and can be corrected', async () => {
    const trip = await finishTrip(world, { driver: await world.newDriver({ bonusBalance: 1000 }) })
    await fine(trip, 2100)
    const { total, fines: [charge] } = (await trip.read()).payment
    expect(total).toBe(600)
    expect(charge).toMatchObject({ amount: 2100, bonusUsed: 0, chargeStatus: 'paid', reason: signature.reason })
    expect(await trip.driver.ok(noticeApi.poll)).toMatchObject([{ kind: 'extra_charge', rentalId: trip.id }])
    await correct(charge, 0)
    expect(await providerBook(world, trip.driver)).toEqual(['captured 300', 'captured 2100', 'refunded 2100'])
  })
})

describe('reconcile', () => {
  test('it passes after an account is deleted, and the receipts stay with no link to the person', async () => {
    const { id, driver, payment } = await tripOf650({ bonusBalance: 1000 })
    await givePass(world.backend, driver.id, { class: 'economy', minutes: 30 })
    await correct(payment, 400)
    await driver.ok(accountApi.remove)

    expect(await moneyFaults(world.ctx)).toEqual([])
    expect(await ReceiptService.read(world.ctx, id)).toMatchObject({ costTotal: 650, later: [{ amount: 250, reason: null }] })
    const tables = ['cards', 'passes', 'charges', 'receipts', 'receiptReasons', 'attempts', 'bonusEntries']
    const rows = await Promise.all(tables.map((table) => world.db.selectFrom(table).selectAll().execute()))
    expect(JSON.stringify(rows)).not.toContain(driver.id)
    await expect(correct({ ...payment, total: 400 }, 0)).rejects.toMatchObject({ code: 'account_deleted' })
  })

  test('it names each row that was tampered with', async () => {
    const { id, driver, payment: { chargeId, receiptNumber } } = await tripOf650({ bonusBalance: 100 })
    const pass = await givePass(world.backend, driver.id, { class: 'economy', minutes: 30 })
    const { id: key } = await world.db.selectFrom('attempts').select('id').where('chargeId', '=', chargeId).executeTakeFirst()
    await sql.raw(`
      UPDATE rentals SET pass_minutes = 1, pass_min_used = 1 WHERE id = '${id}';
      UPDATE charges SET billed = billed + 1, captured = captured + 1 WHERE id = '${chargeId}';
      UPDATE passes SET minutes_left = 29 WHERE id = '${pass.id}';
      UPDATE users SET bonus_balance = 7, debt = 7 WHERE id = '${driver.id}';
      UPDATE receipt_counter SET last_number = last_number + 1;
      UPDATE local_provider.book SET key = 'stray' WHERE key = '${key}'
    `).execute(world.db)

    expect((await moneyFaults(world.ctx)).map((fault) => fault.replace(/ \{.*/, '')).sort()).toEqual([
      `Rental ${id}: its cost differs from the price of its events`,
      `Charge ${chargeId}: its sums differ from its movements`,
      `Charge ${chargeId}: "billed" differs from its receipt`,
      `Charge ${chargeId}: "captured" differs from its attempts`,
      `Rental ${id}: its cost differs from its charge`,
      `Rental ${id}: its Pass minutes differ from what the Passes gave`,
      `Pass ${pass.id}: its minutes differ from its uses`,
      `User ${driver.id}: the bonus balance differs from its entries`,
      `User ${driver.id}: the debt differs from the charges`,
      'Debt total: it differs from the charges',
      `Receipt ${Number(receiptNumber) + 1}: the run of numbers has a gap here`,
      'Payment stray: the provider\'s book says otherwise',
      `Payment ${key}: the provider's book does not have it`,
    ].sort())
  })
})
