import { createRandom } from '@hvilina/dev/random'
import { carReplySchema, carTopic, telemetrySchema } from '@hvilina/types'
import mqtt from 'mqtt'
import { dumpDatabase } from '../support/dumpDatabase'
import { moneyFaults } from '../support/money'
import { newOperator, officeHeaders } from '../support/operators'
import { sendRaw, toJson, toWire } from '../support/rawClient'
import { startTrip } from '../support/rides'
import { until } from '../support/until'
import { useWorld } from '../support/world'
import { ENDPOINTS, exampleOf, isOffice, isReading, nameOf } from './examples'
import { changesBySchema } from './oddInput/changes'
import { ODD_TEXTS } from './oddInput/oddValues'
import { oddRequests } from './oddInput/requests'
import { createScene } from './scene'

/** `npm test` sends a seeded sample of the requests, and `npm run test:input` all of them. */
const SHARE = process.env.ODD_INPUT === 'all' ? 1 : 0.05
const LANES = 8
const LONG_MS = 900_000

const world = useWorld()
const targets = []
let admin

/** A good request, and a way to send changed copies of it with a session that may. */
const aimAt = async (endpoint, scene = createScene(world)) => {
  const example = await exampleOf(endpoint, scene)
  const session = isOffice(endpoint) ? officeHeaders(admin.token) : { Authorization: `Bearer ${(await scene.user()).token}` }
  return { example, send: (oddCase) => sendRaw(world.backend.url, session, oddCase.toWire(example)) }
}

/** The rate limits count refused requests too, and an operator's session notes when it was last used. */
const storedData = () => world.backend.catchUp().then(() => dumpDatabase(world.db, { except: ['rate_limits', 'operator_sessions'] }))

beforeAll(async () => {
  admin = await newOperator(world)
  const shared = createScene(world)
  const random = createRandom('odd input')
  for (const endpoint of ENDPOINTS) {
    const aim = await aimAt(endpoint, isReading(endpoint) ? shared : undefined)
    targets.push({ endpoint, aim, cases: oddRequests(endpoint, aim.example).filter(() => random.chance(SHARE)) })
  }
}, LONG_MS)

describe('a message from a car', () => {
  const CHANNELS = [['telemetry', telemetrySchema], ['replies', carReplySchema]]
  const NOT_JSON = ['', '{', '\0', Buffer.from([0xff, 0xfe]), '['.repeat(2000)]

  const oddMessages = async (schema) => {
    const ride = await startTrip(world)
    const { requestId } = await ride.unanswered('lock')
    const good = { ...ride.car.condition, at: world.ctx.clock.now().toISOString(), requestId, ok: true }
    const messages = changesBySchema(schema).map(({ apply }) => toJson(apply(good)) ?? 'null')
    const isValid = (json) => schema.safeParse(JSON.parse(json)).success
    return { ride, good: toJson(good), valid: messages.filter(isValid), malformed: messages.filter((json) => !isValid(json)) }
  }

  test.each(CHANNELS)('on %s is dropped if it is malformed or from no car of ours, and changes nothing', async (channel, schema) => {
    const { ride, good, malformed } = await oddMessages(schema)
    const { telematicsId } = await world.db.selectFrom('cars').selectAll().where('id', '=', ride.car.id).executeTakeFirstOrThrow()
    const payloads = [...malformed, ...NOT_JSON, good.padEnd(2049), good.padEnd(1e6)]
    const before = await storedData()

    const client = await mqtt.connectAsync(world.backend.brokerUrl)
    ODD_TEXTS.filter((unit) => !/[+#\0]/.test(unit)).forEach((unit) => client.publish(carTopic(unit, channel), good))
    payloads.forEach((payload) => client.publish(carTopic(telematicsId, channel), payload))
    await until(() => world.logged.filter(({ topic }) => topic === carTopic(telematicsId, channel)).length === payloads.length)
    await client.endAsync()

    expect(payloads.length).toBeGreaterThan(400)
    expect(await storedData()).toBe(before)
  })

  test.each(CHANNELS)('on %s with extreme values leaves a trip that can be ended', async (channel, schema) => {
    const { ride, valid } = await oddMessages(schema)
    for (const message of valid.map((json) => JSON.parse(json))) {
      const { requestId } = channel === 'replies' ? await ride.unanswered('lock') : {}
      await (requestId ? ride.car.reply({ requestId }, { ...message, requestId }) : ride.car.report(message))
    }
    await ride.car.become({})
    expect(await ride.end()).toMatchObject({ state: 'finished' })
  })
})

test('malformed requests, of which the schemas give over 10,000, each get a 4xx with a code and change nothing', async () => {
  const queue = targets.flatMap(({ cases, ...target }) =>
    cases.filter(({ malformed }) => malformed).map((oddCase) => ({ ...target, oddCase })))
  const pending = queue.values()
  const wrong = []
  const before = await storedData()

  await Promise.all(Array.from({ length: LANES }, async () => {
    for (const { endpoint, aim, oddCase } of pending) {
      const { status, body } = await aim.send(oddCase)
      if (![400, 404, 413, 415, 422].includes(status) || !body.code) {
        wrong.push(`${nameOf(endpoint)}, ${oddCase.label}: ${status}`)
      }
    }
  }))

  expect(wrong).toEqual([])
  expect(queue.length).toBeGreaterThan(10_000 * SHARE)
  expect(await storedData()).toBe(before)
}, LONG_MS)

/** One after another, and on new things whenever an earlier case has used its own up. Resolves to those that got a 5xx. */
const tryExtremes = async ({ endpoint, aim, cases }) => {
  const failed = []
  let used = false
  const unchanged = { label: 'unchanged', toWire: (input) => toWire(endpoint, input) }
  for (const oddCase of [...cases.filter(({ malformed }) => !malformed), ...(isReading(endpoint) ? [unchanged] : [])]) {
    let response = await aim.send(oddCase)
    // An odd id is not found anyway, and every reason is stored alike.
    if (used && [404, 409, 410].includes(response.status) && !/^reason$|id$/i.test(oddCase.field)) {
      aim = await aimAt(endpoint)
      used = false
      response = await aim.send(oddCase)
    }
    used ||= response.status < 300 && !isReading(endpoint)
    if (response.status >= 500) {
      failed.push(`${nameOf(endpoint)}, ${oddCase.label}: ${response.status}`)
    }
  }
  return failed
}

test('extreme values that fit the schemas, forged cursors and odd files give no 5xx, then or when they are read back', async () => {
  const failed = []
  for (const target of targets) {
    failed.push(...await tryExtremes(target))
  }
  await world.backend.catchUp()
  expect(failed).toEqual([])
  expect(await moneyFaults(world.ctx)).toEqual([])
}, LONG_MS)
