import { connectCarLink } from '@hvilina/backend/adapters/mqttCarLink'
import { startServer } from '@hvilina/backend/server'
import { accountApi, bonusApi, cardApi, debtApi, officeSessionApi, photoApi, rentalApi } from '@hvilina/types'
import { createApiClient } from '../support/apiClient'
import { newPhone } from '../support/applicants'
import { startTrip } from '../support/rides'
import { PLACES } from '../support/testCity'
import { useWorld } from '../support/world'

const world = useWorld({ config: { sharedLimitScale: 1, trustedProxies: 1 } })

/** A second instance on the same database. No proxy stands before it, so it believes no forwarded header. */
let direct

beforeAll(async () => {
  const { config, log, clock, sms, photos, payments } = world.ctx
  const cars = await connectCarLink(world.backend.brokerUrl, log)
  const server = await startServer({ ...config, trustedProxies: 0 }, { clock, sms, photos, payments, cars }, log)
  direct = { ...createApiClient(`http://127.0.0.1:${server.port}`), close: () => server.close().then(cars.close) }
})
beforeEach(() => world.db.deleteFrom('rateLimits').execute())

const from = (address) => ({ 'X-Forwarded-For': address })

/** Every counter that has been touched, but for the one over everyone, is now far past its limit. */
const useUpEveryLimit = () => world.db.updateTable('rateLimits').set({ points: 1_000_000 }).where('key', 'not like', '%overall%').execute()

const askForCode = async (client, address, phone = newPhone()) =>
  (await client.call(accountApi.requestCode, { body: { phone }, headers: from(address) })).status

const guessPassword = async (client, address) => (await client.call(officeSessionApi.signIn, {
  body: { email: `${newPhone().slice(1)}@hvilina.example`, password: 'a guess', code: '000000' },
  headers: from(address),
})).status

describe('with two instances', () => {
  afterAll(() => direct.close())

  test('requests at once to both share one allowance', async () => {
    const phone = newPhone()
    const statuses = await Promise.all([world.guest, direct].flatMap((client) =>
      Array.from({ length: 5 }, () => askForCode(client, '192.0.2.1', phone))))
    expect(statuses.sort()).toEqual([...Array(5).fill(204), ...Array(5).fill(429)])
  })

  describe.each([['sign-in codes', askForCode], ['operator sign-in', guessPassword]])('the limit per address on %s', (_name, attempt) => {
    test.each([
      ['192.0.2.1', '192.0.2.2', false],
      ['192.0.2.1', '198.51.100.7, 192.0.2.1', true],
      ['192.0.2.1', '::ffff:192.0.2.1', true],
      ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
      ['2001:db8:0:1::1', '2001:0DB8:0000:0001:ffff:ffff:ffff:ffff', true],
      ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
      ['no address', 'nor is this', true],
    ])('once used up by %s, also stops %s: %s', async (first, second, stopped) => {
      await attempt(world.guest, first)
      await useUpEveryLimit()
      expect(await attempt(world.guest, second) === 429).toBe(stopped)
    })

    test('goes by the connection where no proxy is trusted', async () => {
      await attempt(direct, '192.0.2.1')
      await useUpEveryLimit()
      expect(await attempt(direct, '192.0.2.2')).toBe(429)
    })
  })
})

test('a hundred phones behind one address get their codes, and a flood from there keeps no approved driver out', async () => {
  const statuses = await Promise.all(Array.from({ length: 101 }, () => askForCode(world.guest, '192.0.2.1')))
  expect(statuses.sort()).toEqual([...Array(100).fill(204), 429])

  await useUpEveryLimit()
  expect(await askForCode(world.guest, '192.0.2.1', (await world.newDriver()).phone)).toBe(204)
})

test('a driver who has used up every limit still sees, locks, unlocks and ends their trip', async () => {
  const [ride, otherCar] = [await startTrip(world), await world.newCar()]
  const tryEveryLimit = () => Promise.all([
    [accountApi.requestCode, { body: { phone: ride.driver.phone } }],
    [photoApi.upload, { file: Buffer.from('no photo') }],
    [rentalApi.quote, { body: { carId: otherCar.id, ...PLACES.airport } }],
    [bonusApi.redeem, { body: { code: 'GUESS' } }],
    [cardApi.form],
    [debtApi.pay],
  ].map((request) => ride.driver.refusal(...request)))
  const counters = () => world.db.selectFrom('rateLimits').selectAll().orderBy('key').execute()
  await tryEveryLimit()
  await useUpEveryLimit()
  expect(new Set(await tryEveryLimit())).toEqual(new Set(['429 too_many_requests']))

  const before = await counters()
  expect((await ride.driver.ok(rentalApi.current)).rental.id).toBe(ride.id)
  expect([(await ride.command('lock')).ok, (await ride.command('unlock')).ok]).toEqual([true, true])
  expect(await ride.end()).toMatchObject({ state: 'finished' })
  expect(await counters()).toEqual(before)
})
