import { givePass, linkTestCard } from '@hvilina/dev/stack/testDrivers'
import { writeLocalReceipt } from '@hvilina/dev/standins/store/localReceipt'
import { plateKey } from '@hvilina/format'
import { signIn } from '@hvilina/test/support/applicants'
import { createOutage, moneyFaults, setCardOutcome } from '@hvilina/test/support/money'
import { finishTrip, startTrip } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'
import { accountApi, bonusApi, passApi, systemApi } from '@hvilina/types'
import * as BonusService from '../../src/services/billing/BonusService'
import * as PassService from '../../src/services/billing/PassService'
import { inTransaction } from '../../src/services/context'

const outage = createOutage()
const world = useWorld({ adapt: outage.adapt })

describe('Passes', () => {
  const purchaseOf = (tariffId) => ({ body: { tariffId, receipt: writeLocalReceipt(tariffId) } })
  const passesOf = async (driver) => (await driver.ok(passApi.list)).map(({ minutesLeft, status }) => `${minutesLeft} ${status}`)

  const driverWith = async (...passes) => {
    const driver = await world.newDriver()
    await Promise.all(passes.map((pass) => givePass(world.backend, driver.id, { class: 'economy', ...pass })))
    return driver
  }

  test('one store receipt gives one Pass, however often and by whomever it is sent', async () => {
    const [driver, other] = [await world.newDriver(), await world.newDriver()]
    const purchase = purchaseOf('comfort-pass')
    const [first, second] = await Promise.all([driver.ok(passApi.redeem, purchase), driver.ok(passApi.redeem, purchase)])

    expect(first).toMatchObject({ class: 'comfort', minutesTotal: 200, minutesLeft: 200, price: 9800, status: 'active' })
    expect(Date.parse(first.validUntil) - world.ctx.clock.now()).toBe(30 * 86_400_000)
    expect(await driver.ok(passApi.list)).toEqual([second])
    expect(await other.refusal(passApi.redeem, purchase)).toBe('409 purchase_used')
    expect(await passesOf(other)).toEqual([])
  })

  test('a forged receipt, or one for something else, gives nothing', async () => {
    const driver = await world.newDriver()
    for (const body of [
      { tariffId: 'economy-pass', receipt: 'forged' },
      { tariffId: 'premium-pass', receipt: writeLocalReceipt('economy-pass') },
      purchaseOf('economy-minute').body,
    ]) {
      expect(await driver.refusal(passApi.redeem, { body })).toBe('400 purchase_unconfirmed')
    }
    expect(await passesOf(driver)).toEqual([])
  })

  test('a receipt that could not be checked works later, even after its tariff was retired', async () => {
    const driver = await world.newDriver()
    const purchase = purchaseOf('premium-pass')
    outage.mode = 'down'
    expect(await driver.refusal(passApi.redeem, purchase)).toBe('503 store_down')
    outage.mode = null
    await world.db.updateTable('tariffs').set({ retiredAt: new Date() }).where('id', '=', 'premium-pass').execute()
    expect(await driver.ok(passApi.redeem, purchase)).toMatchObject({ class: 'premium', price: 14_700 })
  })

  test('Passes are on sale only with a verifier', async () => {
    expect(await world.guest.ok(systemApi.settings)).toMatchObject({ passesOnSale: true })
    await expect(PassService.redeem({ ...world.ctx, purchases: undefined }, 'anyone', purchaseOf('economy-pass').body))
      .rejects.toMatchObject({ code: 'passes_not_on_sale' })
  })

  test('a 40-minute drive on a Pass with 30 left uses 30 and bills 10', async () => {
    const { driver, rental } = await finishTrip(world, { driver: await driverWith({ minutes: 30 }), minutes: 40, tariffId: 'economy-pass' })
    expect(rental).toMatchObject({ passMinUsed: 30, costTotal: 300, chargeStatus: 'paid' })
    expect(await passesOf(driver)).toEqual(['0 used'])
  })

  test('Passes of the car\'s class drain in order of expiry, and nothing due is paid with no call to the provider', async () => {
    const driver = await driverWith({ minutes: 50, days: 20 }, { minutes: 15, days: 5 }, { minutes: 90, days: 1, class: 'comfort' })
    const { rental } = await finishTrip(world, { driver, minutes: 20 })
    expect(rental).toMatchObject({ costTotal: 0, chargeStatus: 'paid' })
    expect(await passesOf(driver)).toEqual(['45 active', '0 used', '90 active'])
    expect(await world.backend.provider.book.entriesOf(driver.id)).toEqual([])
  })

  test('a Pass covers the trip that starts before it expires, and no later one', async () => {
    const driver = await driverWith({ minutes: 100, days: 1 })
    await world.advance({ hours: 23, minutes: 50 })
    expect((await finishTrip(world, { driver })).rental).toMatchObject({ passMinUsed: 20, costTotal: 0 })
    expect((await finishTrip(world, { driver })).rental).toMatchObject({ passMinUsed: 0, costTotal: 600 })
    expect(await passesOf(driver)).toEqual(['80 expired'])
  })

  test('a Pass is left alone on the daily tariff, and by a trip that began before it was bought', async () => {
    const driver = await driverWith({ minutes: 10 })
    expect((await finishTrip(world, { driver, tariffId: 'economy-daily' })).rental).toMatchObject({ passMinUsed: 0, costTotal: 7900 })
    const trip = await startTrip(world, { driver })
    await world.advance({ minutes: 20 })
    await givePass(world.backend, driver.id, { class: 'economy', minutes: 60, days: 1 })
    expect(await trip.end()).toMatchObject({ passMinUsed: 10, costTotal: 300 })
    expect(await passesOf(driver)).toEqual(['0 used', '60 active'])
  })
})

describe('bonuses', () => {
  const historyOf = async (driver) => (await driver.ok(bonusApi.list)).items.map(({ reason, amount }) => `${reason} ${amount}`)

  test('bonuses pay up to half, rounded down, and the card pays the rest', async () => {
    const driver = await world.newDriver({ bonusBalance: 400 })
    const first = await finishTrip(world, { driver, minutes: 19, extInsurance: true })
    const second = await finishTrip(world, { driver })
    expect(first.rental).toMatchObject({ costTotal: 665, bonusUsed: 332, payment: { cash: 333 } })
    expect(second.rental).toMatchObject({ costTotal: 600, bonusUsed: 68, payment: { cash: 532 } })
    expect(await historyOf(driver)).toEqual(['spend -68', 'spend -332', 'welcome 400'])
    expect((await world.backend.provider.book.entriesOf(driver.id)).map(({ amount }) => amount)).toEqual([333, 532])
  })

  test('from the tenth trip in 30 days on, 5% is credited once the trip is paid', async () => {
    const [driver, car] = [await world.newDriver(), await world.newCar()]
    for (let trip = 1; trip <= 9; trip += 1) {
      await finishTrip(world, { driver, car, minutes: 1 })
    }
    expect(await driver.ok(bonusApi.list)).toMatchObject({ balance: 0, loyaltyTrips: 9 })

    await setCardOutcome(world, driver, 'declined')
    const tenth = await finishTrip(world, { driver, car, minutes: 21 })
    expect(await driver.ok(bonusApi.list)).toMatchObject({ balance: 0, loyaltyTrips: 10 })
    await linkTestCard(world.backend, driver.id, 'ok')
    expect((await tenth.read()).payment.loyaltyBonus).toBe(31)

    await world.advance({ days: 29, hours: 23, minutes: 31 })
    expect(await driver.ok(bonusApi.list)).toMatchObject({ loyaltyTrips: 9 })
    await finishTrip(world, { driver, car, minutes: 1 })
    expect(await historyOf(driver)).toEqual(['spend -15', 'loyalty 31'])
  })

  test('a gift is given once for each request, and the history comes in pages', async () => {
    const driver = await world.newDriver()
    const gifts = Array.from({ length: 42 }, (_, index) => ({ userId: driver.id, amount: 100, requestId: `gift-${index % 21}` }))
    await Promise.all(gifts.map((gift) => inTransaction(world.ctx, (tx) => BonusService.giveGoodwill(tx, gift))))

    const first = await driver.ok(bonusApi.list)
    const second = await driver.ok(bonusApi.list, { query: { cursor: first.next } })
    expect([first.balance, first.items.length, second.items.length, second.next]).toEqual([2100, 20, 1, null])
  })
})

describe('promo codes', () => {
  const addPromo = (code, fields = {}) => world.db.insertInto('promoCodes')
    .values({ id: code, code, codeKey: plateKey(code), amount: 500, startsAt: world.ctx.clock.now(), createdAt: new Date(), ...fields })
    .execute()
  const typed = (code) => ({ body: { code } })

  test('a code works however it is typed, and once per person, also in their next account', async () => {
    await addPromo('TAXI-25')
    const [driver, again] = [await world.newDriver(), await world.newDriver()]
    expect(await driver.ok(bonusApi.redeem, typed(' тахi 25 '))).toMatchObject({ credited: 500, balance: 500 })
    expect(await driver.refusal(bonusApi.redeem, typed('TAXI-25'))).toBe('409 promo_used')

    const person = await world.db.selectFrom('users').select('personId').where('id', '=', driver.id).executeTakeFirst()
    await driver.ok(accountApi.remove)
    await world.db.updateTable('users').set(person).where('id', '=', again.id).execute()
    expect(await again.refusal(bonusApi.redeem, typed('TAXI-25'))).toBe('409 promo_used')
    expect(await again.ok(bonusApi.list)).toMatchObject({ balance: 0 })
  })

  test('a code keeps to its dates, and a refusal does not use it up', async () => {
    const inHours = (hours) => new Date(world.ctx.clock.now().getTime() + hours * 3_600_000)
    await addPromo('SOON', { startsAt: inHours(1), endsAt: inHours(2) })
    const [driver, latecomer] = [await world.newDriver(), await world.newDriver()]
    expect(await driver.refusal(bonusApi.redeem, typed('SOON'))).toBe('409 promo_early')
    await world.advance({ hours: 1 })
    expect(await (await signIn(world)).refusal(bonusApi.redeem, typed('SOON'))).toBe('409 promo_needs_approval')
    expect(await driver.ok(bonusApi.redeem, typed('SOON'))).toMatchObject({ balance: 500 })
    await world.advance({ hours: 1 })
    expect(await latecomer.refusal(bonusApi.redeem, typed('SOON'))).toBe('409 promo_over')
  })

  test('a rush stays within the cap', async () => {
    await addPromo('RUSH', { maxUses: 2 })
    const drivers = await Promise.all(Array.from({ length: 6 }, () => world.newDriver()))
    const answers = await Promise.all(drivers.map((driver) => driver.call(bonusApi.redeem, typed('RUSH'))))
    expect(answers.map(({ body }) => body.code ?? 'ok').sort()).toEqual(['ok', 'ok', ...Array(4).fill('promo_over')])
  })

  test('guessing is cut short', async () => {
    const driver = await world.newDriver()
    const guesses = await Promise.all(Array.from({ length: 21 }, (_, guess) => driver.refusal(bonusApi.redeem, typed(`GUESS${guess}`))))
    expect(guesses.sort()).toEqual([...Array(20).fill('404 promo_unknown'), '429 too_many_requests'])
  })
})

test('after all of that, the books add up', async () => {
  expect(await moneyFaults(world.ctx)).toEqual([])
})
