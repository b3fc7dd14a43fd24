import { createServer } from 'node:http'
import { linkTestCard } from '@hvilina/dev/stack/testDrivers'
import { createOutage, moneyFaults, providerBook, setCardOutcome } from '@hvilina/test/support/money'
import { book, finishTrip } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'
import { accountApi, cardApi, debtApi, noticeApi, rentalApi } from '@hvilina/types'
import axios from 'axios'
import httpPaymentProvider from '../../src/adapters/httpPaymentProvider'
import listen from '../../src/utils/listen'

const outage = createOutage()
const world = useWorld({ adapt: outage.adapt })

beforeEach(() => {
  outage.mode = null
})

const driverWith = async (...outcomes) => {
  const driver = await world.newDriver({ card: 'none' })
  const cards = []
  for (const outcome of outcomes) {
    cards.push(await linkTestCard(world.backend, driver.id, outcome))
  }
  return { ...driver, cards }
}

const bookingRefusal = async (driver) =>
  driver.refusal(rentalApi.book, { body: { carId: (await world.newCar()).id, tariffId: 'economy-minute' } })

describe('cards', () => {
  const fillForm = async (driver, typed = {}) => {
    const { url } = await driver.ok(cardApi.form)
    return (await axios.post(url, { number: '4242424242424242', expiry: '03/99', code: '123', ...typed }, { proxy: false })).data
  }

  test('a card is stored as the provider describes it, once, with no readable token', async () => {
    const driver = await driverWith()
    const { card } = await fillForm(driver)
    const linked = await driver.ok(cardApi.link, { body: { ...card, last4: '9999' } })
    await driver.ok(cardApi.link, { body: card })

    expect(linked).toMatchObject({ brand: 'Visa', last4: '4242', expMonth: 3, expYear: 2099, isDefault: true })
    expect(await driver.ok(cardApi.list)).toEqual([linked])
    expect(JSON.stringify(await world.db.selectFrom('cards').selectAll().execute())).not.toContain(card.providerToken)
  })

  test('a token that is made up, or came from another driver\'s form, is refused', async () => {
    const [driver, other] = [await driverWith(), await driverWith()]
    const { card } = await fillForm(other)
    expect(await driver.refusal(cardApi.link, { body: card })).toBe('400 card_unconfirmed')
    expect(await driver.refusal(cardApi.link, { body: { ...card, providerToken: 'made-up' } })).toBe('400 card_unconfirmed')
    expect(await driver.ok(cardApi.list)).toEqual([])
  })

  test('the local form names each field at fault', async () => {
    expect(await fillForm(await driverWith(), { number: '4111 1111 1111 1111', expiry: '01/20', code: '1' }))
      .toEqual({ faults: ['number', 'expiry', 'code'] })
  })

  test('a provider that is down is named as the cause', async () => {
    const driver = await driverWith()
    outage.mode = 'down'
    expect(await driver.refusal(cardApi.form)).toBe('503 payments_down')
  })

  test('the default can be changed, deleting it promotes another, and nobody else can do either', async () => {
    const driver = await driverWith('ok', 'declined', 'lost_reply')
    const defaults = (cards) => cards.map(({ last4, isDefault }) => `${last4}${isDefault ? ' default' : ''}`)
    const params = driver.cards[1]

    const stranger = await driverWith()
    expect(await stranger.refusal(cardApi.makeDefault, { params })).toBe('404 not_found')
    expect(await stranger.refusal(cardApi.remove, { params })).toBe('404 not_found')
    expect(defaults(await driver.ok(cardApi.makeDefault, { params }))).toEqual(['4242', '0002 default', '4444'])
    expect(defaults(await driver.ok(cardApi.remove, { params }))).toEqual(['4242', '4444 default'])
  })

  test('a card stays during a rental; once deleted, the provider forgets it and its trips still name it', async () => {
    const driver = await driverWith()
    const { card } = await fillForm(driver)
    const params = await driver.ok(cardApi.link, { body: card })
    const trip = await finishTrip(world, { driver })
    const booking = await book(world, { driver })
    expect(await driver.refusal(cardApi.remove, { params })).toBe('409 rental_active')

    await booking.cancel()
    expect(await driver.ok(cardApi.remove, { params })).toEqual([])
    await world.backend.settle()
    expect(await world.ctx.payments.findCard(card.providerToken)).toBeNull()
    expect((await trip.read()).payment.card).toEqual({ brand: 'Visa', last4: '4242' })
    expect(await bookingRefusal(driver)).toBe('409 no_card')
  })
})

describe('charging', () => {
  test('the default card is tried first, then each other card once, for the full amount', async () => {
    const driver = await driverWith('declined', 'ok', 'declined', 'ok')
    await driver.ok(cardApi.makeDefault, { params: driver.cards[2] })
    const { rental } = await finishTrip(world, { driver })
    expect(rental.payment).toMatchObject({ chargeStatus: 'paid', cash: 600, owed: 0, card: { last4: '4242' } })
    expect(await providerBook(world, driver)).toEqual(['declined 600', 'declined 600', 'captured 600'])
  })

  test('a provider that captures and then loses its reply charges once', async () => {
    const driver = await driverWith('lost_reply', 'ok')
    const { rental } = await finishTrip(world, { driver })
    expect(rental.payment).toMatchObject({ chargeStatus: 'paid', card: { last4: '4444' } })
    expect(await providerBook(world, driver)).toEqual(['captured 600'])
  })

  test.each(['down', 'mute'])('with the provider %s, a charge stays pending on its one card and key until it answers', async (mode) => {
    const driver = await driverWith('ok', 'ok')
    outage.mode = mode
    const trip = await finishTrip(world, { driver })
    await world.advance({ minutes: 5 })
    expect((await trip.read()).chargeStatus).toBe('pending')
    expect(await driver.refusal(cardApi.remove, { params: driver.cards[0] })).toBe('409 charge_pending')
    expect(await driver.refusal(accountApi.remove)).toBe('409 charge_pending')
    await (await book(world, { driver })).cancel()

    outage.mode = null
    await world.advance({ minutes: 1 })
    expect((await trip.read()).chargeStatus).toBe('paid')
    expect(await providerBook(world, driver)).toEqual(['captured 600'])
  })

  test.each([[402, '{"status":"declined"}'], [503, ''], [200, '{"status":"processing"}'], [200, '<html>']])(
    'a bridge that answers %i %s has given no outcome',
    async (status, body) => {
      const bridge = createServer((_, res) => res.writeHead(status, { Connection: 'close' }).end(body))
      const provider = httpPaymentProvider({ url: `http://127.0.0.1:${await listen(bridge, '127.0.0.1', 0)}`, key: 'key' })
      const answer = provider.charge({ key: 'one', token: 'card', amount: 600, currency: 'BYN' }).finally(() => bridge.close())
      await expect(answer).rejects.toThrow()
    },
  )

  test('a charge blocks booking from its first decline, while the next card is still being tried', async () => {
    const driver = await driverWith('declined', 'ok')
    const { charge } = world.ctx.payments
    const spy = import.meta.jest.spyOn(world.ctx.payments, 'charge').mockRejectedValue(new Error('Timed out')).mockImplementationOnce(charge)
    const { rental } = await finishTrip(world, { driver })
    expect(rental.chargeStatus).toBe('failed')
    expect(await bookingRefusal(driver)).toBe('409 debt_open')

    spy.mockRestore()
    expect(await driver.ok(debtApi.pay)).toMatchObject({ debt: 0 })
    expect(await providerBook(world, driver)).toEqual(['declined 600', 'captured 600'])
  })
})

describe('debt', () => {
  test('when every card declines the driver is told once, and can neither book nor leave until a new card pays', async () => {
    const driver = await driverWith('declined')
    const trip = await finishTrip(world, { driver })
    expect(trip.rental.chargeStatus).toBe('debt')
    expect(await driver.ok(debtApi.pay)).toMatchObject({ debt: 600 })
    expect((await driver.ok(noticeApi.poll)).map(({ kind }) => kind)).toEqual(['debt_open'])
    expect(await bookingRefusal(driver)).toBe('409 debt_open')
    expect(await driver.refusal(cardApi.remove, { params: driver.cards[0] })).toBe('409 debt_open')
    expect((await driver.call(accountApi.remove)).body).toMatchObject({ code: 'debt_open', details: { amount: 600 } })

    await linkTestCard(world.backend, driver.id, 'ok')
    expect((await trip.read()).chargeStatus).toBe('paid')
    expect(await driver.ok(accountApi.me)).toMatchObject({ debt: 0 })
  })

  test('a debt is tried again after 1, 3 and 7 days, and then no more', async () => {
    const { driver } = await finishTrip(world, { driver: await driverWith('declined') })
    const tries = []
    for (const hours of [23, 1, 47, 1, 95, 1, 500]) {
      await world.advance({ hours })
      tries.push((await providerBook(world, driver)).length)
    }
    expect(tries).toEqual([1, 2, 2, 3, 3, 4, 4])
  })

  test('"Pay now" racing itself and a retry charges once', async () => {
    const { driver } = await finishTrip(world, { driver: await driverWith('declined') })
    await setCardOutcome(world, driver, 'lost_reply')

    await Promise.all([world.advance({ days: 1 }), ...Array.from({ length: 8 }, () => driver.ok(debtApi.pay))])
    expect(await driver.ok(accountApi.me)).toMatchObject({ debt: 0 })
    expect(await providerBook(world, driver)).toEqual(['declined 600', 'captured 600'])
  })

  test('a blocked driver can still add a card and pay', async () => {
    const { driver } = await finishTrip(world, { driver: await driverWith('declined') })
    await world.db.updateTable('users').set({ status: 'blocked' }).where('id', '=', driver.id).execute()
    await driver.ok(cardApi.link, { body: await world.backend.provider.book.addCard(driver.id, 'ok', { expMonth: 1, expYear: 2099 }) })
    expect(await driver.ok(debtApi.pay)).toMatchObject({ debt: 0 })
  })
})

test('after all of that, our books agree with the provider\'s', async () => {
  expect(await moneyFaults(world.ctx)).toEqual([])
})
