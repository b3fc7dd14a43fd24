import { randomUUID } from 'node:crypto'
import { givePass } from '@hvilina/dev/stack/testDrivers'
import { newOperator } from '@hvilina/test/support/operators'
import { book, finishTrip, startTrip } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'
import { accountApi, correctionApi, officeRentalApi, passApi, rentalApi } from '@hvilina/types'

const world = useWorld()
const reason = 'The driver called'
let support

beforeEach(async () => {
  support = await newOperator(world, 'support')
})

const now = () => world.ctx.clock.now().toISOString()
const storyOf = ({ params }) => support.ok(officeRentalApi.story, { params })
const listed = async (query) => (await support.ok(officeRentalApi.list, { query })).items.map(({ id }) => id)
const actions = async () => (await support.deeds()).map(({ action }) => action)
const staffCommand = ({ params }, command) => ({ params, body: { command, reason, requestId: randomUUID() } })
const correction = ({ chargeId, total }, repricing) => ({ params: { id: chargeId }, body: { repricing, seenTotal: total, reason } })

describe('reading rentals', () => {
  test('the list finds them by phone, name, plate, state and day, and sorts by cost', async () => {
    const driver = await world.newDriver({ phone: '+375291234567', fullName: 'Алесь Ёлкин' })
    const dear = await finishTrip(world, { driver, minutes: 30 })
    await world.advance({ days: 2 })
    const cheap = await finishTrip(world, { driver, minutes: 5 })
    const running = await startTrip(world, { car: cheap.car })
    await world.advance({ minutes: 3 })
    const day = new Date(dear.rental.bookedAt).toLocaleDateString('sv', { timeZone: 'Europe/Minsk' })

    expect(await listed({ driver: '8 029 123-45-67' })).toEqual([cheap.id, dear.id])
    expect(await listed({ driver: 'елкин', sort: 'costTotal' })).toEqual([dear.id, cheap.id])
    expect(await listed({ plate: cheap.rental.car.plate.toLowerCase() })).toEqual([running.id, cheap.id])
    expect(await listed({ carId: cheap.car.id, stage: 'finished' })).toEqual([cheap.id])
    expect(await listed({ userId: driver.id, from: day, to: day })).toEqual([dear.id])
    expect((await support.ok(officeRentalApi.list, { query: { stage: 'driving' } })).items)
      .toMatchObject([{ id: running.id, tripMin: 3, costTotal: 90, chargeStatus: null }])
  })

  test('the story tells all that happened in order, beside the inspection before', async () => {
    const earlier = await finishTrip(world)
    const ride = await startTrip(world, { car: earlier.car, driver: await world.newDriver({ bonusBalance: 100 }) })
    await world.advance({ minutes: 10 })
    await ride.car.become({ ...PLACES.acrossTown, doorsClosed: false })
    await ride.command('end')
    await world.advance({ minutes: 1 })
    await ride.car.become({ doorsClosed: true })
    const { payment } = await ride.end()
    await support.ok(correctionApi.correct, correction(payment, { by: 'amount', newTotal: 300 }))
    await world.backend.settle()

    const story = await storyOf(ride)
    expect(story.timeline.map((entry) => entry.step ?? entry.action ?? `${entry.command}: ${entry.refusal ?? entry.status}`)).toEqual([
      'booked', 'arrived', 'inspected', 'unlock: confirmed', 'driving', 'last_moved', 'end: doors_open', 'end: confirmed', 'closed',
      'billed', 'bonus_spent', 'captured', 'rental.correct', 'credited', 'refunded',
    ])
    expect(story).toMatchObject({ inspection: { rentalId: ride.id }, previousInspection: { rentalId: earlier.id } })
    expect(story.track.at(-1)).toEqual(PLACES.acrossTown)
    expect((await storyOf(earlier)).previousInspection).toBeNull()
    expect((await support.call(officeRentalApi.receipt, ride)).type).toBe('application/pdf')
  })

  test('the story shows a look at the fuel card, a problem, a declined card and the rating', async () => {
    const { driver, car, params, end } = await startTrip(world, { driver: await world.newDriver({ card: 'declined' }) })
    await world.db.updateTable('cars').set({ fuelPinSealed: world.ctx.vault.seal('1234') }).where('id', '=', car.id).execute()
    await world.advance({ minutes: 10 })
    await car.become({ fuelPct: 20 })
    await driver.ok(rentalApi.fuelCard, { params })
    await driver.ok(rentalApi.reportProblem, { params, body: { kind: 'dirty', note: 'Sand' } })
    await end()
    await driver.ok(rentalApi.rate, { params, body: { stars: 2 } })

    const story = await storyOf({ params })
    expect(story.timeline.filter(({ at }) => at === now()).map(({ step, command }) => step ?? command))
      .toEqual(['fuel_card', 'problem', 'end', 'closed', 'billed', 'declined'])
    expect(story).toMatchObject({ problem: { note: 'Sand', outcome: 'noted' }, rental: { rating: { stars: 2 } } })
  })

  test('the story of a deleted account keeps the bill and nothing of the person, and can be changed no more', async () => {
    const ride = await finishTrip(world)
    await ride.driver.ok(accountApi.remove)

    expect(await storyOf(ride)).toMatchObject({ driver: null, track: [], inspection: null, rental: { costTotal: 600 } })
    expect(await support.refusal(correctionApi.correct, correction(ride.rental.payment, { by: 'all' }))).toBe('409 account_deleted')
  })
})

describe('stepping into a rental', () => {
  test('support skips the position check, opens the car and locks it, each on record', async () => {
    const ride = await book(world)
    await support.ok(officeRentalApi.waiveArrival, { params: ride.params, body: { reason } })
    await support.ok(officeRentalApi.command, staffCommand(ride, 'unlock'))
    expect((await ride.read()).state).toBe('driving')

    await support.ok(officeRentalApi.command, staffCommand(ride, 'lock'))
    expect((await ride.read()).state).toBe('parked')
    expect(await actions()).toEqual(['rental.waive_arrival', 'rental.unlock', 'rental.lock'])
  })

  test('the page of a past rental can not command the car under its next driver', async () => {
    const past = await finishTrip(world)
    await startTrip(world, { car: past.car })
    const heard = past.car.received.length

    expect(await support.refusal(officeRentalApi.command, staffCommand(past, 'lock'))).toBe('409 wrong_state')
    expect(past.car.received).toHaveLength(heard)
  })

  test('a free cancel waives paid waiting, and is refused once the driver has set off', async () => {
    const waiting = await book(world)
    const driving = await startTrip(world)
    await world.advance({ minutes: 25 })

    await support.ok(officeRentalApi.cancel, { params: waiting.params, body: { reason } })
    expect(await waiting.read()).toMatchObject({ state: 'cancelled', costTotal: 0 })
    expect(await support.refusal(officeRentalApi.cancel, { params: driving.params, body: { reason } })).toBe('409 wrong_state')
    expect(await actions()).toEqual(['rental.cancel'])
  })

  test('a trip stuck outside the zone ends at the chosen time, for the price that was previewed', async () => {
    const { params, car, read } = await startTrip(world)
    await world.advance({ minutes: 40 })
    await car.become(PLACES.outOfZone)
    const at = now()
    await world.advance({ hours: 2 })

    expect(await support.refusal(officeRentalApi.end, { params, body: { at: '2099-01-01T00:00:00Z', reason } })).toBe('400 bad_end_time')
    const preview = await support.ok(officeRentalApi.previewEnd, { params, body: { at } })
    expect(preview.costTotal).toBe(1200)
    expect((await read()).state).toBe('driving')

    await support.ok(officeRentalApi.end, { params, body: { at, reason } })
    expect(await read()).toMatchObject({ ...preview, state: 'finished', endedAt: at })
    expect(await support.deeds()).toMatchObject([{ action: 'rental.end', reason, details: { time: at } }])
  })

  test.each([['free', 0], ['noted', 50]])('a third problem in a week is decided once, as %s', async (outcome, total) => {
    const driver = await world.newDriver()
    let ride
    for (let reports = 0; reports < 3; reports++) {
      ride = await book(world, { driver })
      await world.advance({ minutes: 20 })
      await driver.ok(rentalApi.reportProblem, { params: ride.params, body: { kind: 'dirty' } })
    }
    await world.backend.settle()
    expect(await listed({ stage: 'review' })).toEqual([ride.id])

    const decision = { params: ride.params, body: { outcome, reason } }
    await support.ok(officeRentalApi.decideProblem, decision)
    expect(await ride.read()).toMatchObject({ problem: { outcome }, payment: { amount: 50, total } })
    expect(await support.refusal(officeRentalApi.decideProblem, decision)).toBe('409 wrong_state')
    expect(await listed({ stage: 'review' })).toEqual([])
  })
})

describe('adjusting a charge', () => {
  test('650 corrected to 400 returns 125 and 125 as previewed, and once when two operators do it together', async () => {
    const ride = await startTrip(world, { driver: await world.newDriver({ bonusBalance: 1000 }) })
    await world.advance({ minutes: 20 })
    await ride.command('lock')
    await world.advance({ minutes: 5 })
    const order = correction((await ride.end()).payment, { by: 'amount', newTotal: 400 })
    const credit = { amount: 250, toBonus: 125, toCard: 125, offDebt: 0 }
    expect(await support.ok(correctionApi.preview, { params: order.params, body: order.body.repricing })).toMatchObject(credit)

    const operators = [support, await newOperator(world)]
    const answers = await Promise.all(operators.map((operator) => operator.call(correctionApi.correct, order)))
    expect(answers.map(({ body }) => body.code).sort()).toEqual(['charge_changed', undefined])
    expect((await ride.read()).payment).toMatchObject({ total: 400, creditNotes: [credit] })
  })

  test('a trip is repriced as if it had ended earlier, and its Pass gets the minutes back', async () => {
    const driver = await world.newDriver()
    await givePass(world.backend, driver.id, { class: 'economy', minutes: 30 })
    const ride = await startTrip(world, { driver, extInsurance: true })
    await world.advance({ minutes: 12 })
    const endedAt = now()
    await world.advance({ minutes: 28 })
    const { payment, startedAt } = await ride.end()

    for (const outside of [new Date(Date.parse(startedAt) - 1).toISOString(), now()]) {
      expect(await support.refusal(correctionApi.correct, correction(payment, { by: 'time', endedAt: outside }))).toBe('400 bad_repricing_time')
    }
    await support.ok(correctionApi.correct, correction(payment, { by: 'time', endedAt }))
    expect((await ride.read()).payment).toMatchObject({ amount: 500, total: 60, creditNotes: [{ toCard: 440, passMinutes: 18 }] })
    expect(await driver.ok(passApi.list)).toMatchObject([{ minutesLeft: 18 }])
  })

  test('a correction never raises a charge', async () => {
    const { rental } = await finishTrip(world)
    expect(await support.refusal(correctionApi.correct, correction(rental.payment, { by: 'amount', newTotal: 601 }))).toBe('400 not_lower')
    expect(await actions()).toEqual([])
  })

  test('a fine that is sent twice is charged once', async () => {
    const { params, read } = await finishTrip(world)
    const fine = { params, body: { amount: 2100, seenFines: 0, reason: 'Speeding' } }

    const answers = await Promise.all([support.call(officeRentalApi.fine, fine), support.call(officeRentalApi.fine, fine)])
    await world.backend.settle()
    expect(answers.map(({ body }) => body.code).sort()).toEqual(['fined_meanwhile', undefined])
    expect((await read()).payment.fines).toMatchObject([{ amount: 2100, reason: 'Speeding', chargeStatus: 'paid' }])
    expect(await actions()).toEqual(['rental.fine'])
  })

  test('a fine of 21.00 that is typed as 2100 is refused, and nothing is charged or recorded', async () => {
    const { params, read } = await finishTrip(world)
    const { body } = await support.call(officeRentalApi.fine, { params, body: { amount: 210_000, seenFines: 0, reason: 'Speeding' } })
    expect(body).toMatchObject({ code: 'fine_too_large', message: expect.stringContaining('at most 1,000.00') })
    expect([(await read()).payment.fines, await actions()]).toEqual([[], []])
  })
})
