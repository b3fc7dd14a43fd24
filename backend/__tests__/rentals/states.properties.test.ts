import { rentalApi } from '@hvilina/types'
import { book, newPhotoIds } from '@hvilina/test/support/rides'
import { PLACES } from '@hvilina/test/support/testCity'
import { useWorld } from '@hvilina/test/support/world'
import fc from 'fast-check'

const world = useWorld()

/** The state after each allowed action, written apart from the product's own table. `ready` is `inspecting` with the photos in. */
const BOOKED = { cancel: 'cancelled', report: 'cancelled', arrive: 'inspecting' }
const ON_TRIP = { unlock: 'driving', lock: 'parked', end: 'finished' }
const NEXT = {
  booked: { ...BOOKED, insure: 'booked' },
  waiting_paid: { ...BOOKED, insure: 'waiting_paid' },
  inspecting: { ...BOOKED, insure: 'inspecting', inspect: 'ready' },
  ready: { ...BOOKED, insure: 'ready', arrive: 'ready', unlock: 'driving' },
  driving: { ...ON_TRIP, insure: 'driving', report: 'driving' },
  parked: { ...ON_TRIP, insure: 'parked', report: 'parked' },
  finished: { rate: 'finished' },
  cancelled: {},
}

const READY = ['arrive', 'inspect']
const WAYS_IN = {
  booked: [],
  waiting_paid: [],
  inspecting: ['arrive'],
  ready: READY,
  driving: [...READY, 'unlock'],
  parked: [...READY, 'unlock', 'lock'],
  finished: [...READY, 'unlock', 'end'],
  cancelled: ['cancel'],
}

const post = (endpoint, body?) => ({ driver, params }) => driver.call(endpoint, { params, body })
const command = (name) => (ride) => ride.driver.call(rentalApi.command, ride.commandInput(name))
const ACTIONS = {
  cancel: post(rentalApi.cancel),
  insure: post(rentalApi.insure),
  arrive: post(rentalApi.arrive, PLACES.centre),
  inspect: async (ride) => post(rentalApi.inspect, { photoIds: await newPhotoIds(world, ride.driver), noNewDamage: true })(ride),
  report: post(rentalApi.reportProblem, { kind: 'dirty' }),
  rate: post(rentalApi.rate, { stars: 5 }),
  unlock: command('unlock'),
  lock: command('lock'),
  end: command('end'),
}

const everythingOf = async ({ id, car, driver }) => {
  const rows = (table, column, value) => world.db.selectFrom(table).selectAll().where(column, '=', value).execute()
  const byRental = ['commands', 'inspections', 'ratings', 'alerts'].map((table) => rows(table, 'rentalId', id))
  return Promise.all([rows('rentals', 'id', id), rows('cars', 'id', car.id), rows('users', 'id', driver.id), ...byRental, car.received.length])
}

const expectRunFollowsTable = async (start, actions) => {
  const ride = await book(world)
  let state = 'booked'
  let reported = false
  if (start === 'waiting_paid') {
    world.backend.clock.advance(16 * 60_000)
    await ride.car.report()
    await world.backend.catchUp()
    state = start
  }
  for (const action of [...WAYS_IN[start], ...actions]) {
    const next = action === 'report' && reported ? undefined : NEXT[state][action]
    const before = next ? null : await everythingOf(ride)
    const { status, body } = await ACTIONS[action](ride)
    const seen = next ? (body.rental ?? body).state : await everythingOf(ride)
    expect([state, action, status, seen]).toEqual([state, action, ...(next ? [200, next.replace('ready', 'inspecting')] : [409, before])])
    state = next ?? state
    reported ||= action === 'report'
  }
}

test.each(Object.keys(NEXT))('in the state %s, every action is allowed or is refused with nothing changed', async (state) => {
  await expectRunFollowsTable(state, Object.keys(ACTIONS).filter((action) => !NEXT[state][action]))
  for (const action of Object.keys(NEXT[state])) {
    await expectRunFollowsTable(state, [action])
  }
})

test('so is every action of any run of them', () => fc.assert(
  fc.asyncProperty(
    fc.constantFrom(...Object.keys(NEXT)),
    fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { minLength: 4, maxLength: 10 }),
    (start, actions) => expectRunFollowsTable(start, actions),
  ),
  { seed: 20270108, numRuns: 25 },
))
