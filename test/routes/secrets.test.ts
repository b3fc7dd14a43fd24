import { hash } from 'node:crypto'
import { PassThrough } from 'node:stream'
import { createLogger } from '@hvilina/backend/utils/logger'
import { TEST_CARDS } from '@hvilina/dev/standins/provider/testCards'
import { TEST_OPERATOR_PASSWORD, TEST_TOTP_SECRET } from '@hvilina/dev/testLogins'
import { accountApi, cardApi, officeCarApi, officeSessionApi, passApi } from '@hvilina/types'
import { sql } from 'kysely'
import { textedCode } from '../support/applicants'
import { dumpDatabase } from '../support/dumpDatabase'
import { newOperator } from '../support/operators'
import { until } from '../support/until'
import { useWorld } from '../support/world'
import { ENDPOINTS, exampleOf, isOffice, isReading } from './examples'
import { createScene, drafts } from './scene'

const ADDRESS = '203.0.113.77'

let outsideIsDown = false

/** As an HTTP client's does, the error carries the whole request. */
const failing = (port) => Object.fromEntries(Object.entries(port).map(([name, call]) => [name, (...request) =>
  (outsideIsDown ? Promise.reject(Object.assign(new Error('Refused'), { request })) : call(...request))]))

const world = useWorld({
  config: { trustedProxies: 1 },
  adapt: ({ sms, payments, purchases, ...others }) =>
    ({ ...others, sms: failing(sms), payments: failing(payments), purchases: failing(purchases) }),
})

const encodings = (text) => [text, ...['hex', 'base64', 'base64url'].map((encoding) => Buffer.from(text).toString(encoding))]

/** A plain hash hides nothing that is short enough to guess. */
const plainHashes = (text) => ['md5', 'sha1', 'sha256'].flatMap((algorithm) =>
  ['hex', 'base64', 'base64url'].map((encoding) => hash(algorithm, text, encoding)))

/** Whole words only: a few digits turn up by chance inside other values. */
const foundIn = (text, values) =>
  values.filter((value) => new RegExp(`(?<![\\w-])${value.replace(/\W/g, '\\$&')}(?![\\w-])`).test(text))

test('a dump of the database holds no readable secret', async () => {
  const scene = createScene(world)
  const [applicant, driver, admin, invitation] = await Promise.all([scene.applicant(), scene.user(), scene.operator(), scene.invitation()])
  const [card, purchase] = [await scene.typedCard(), await exampleOf(passApi.redeem, scene)]
  await driver.ok(cardApi.link, { body: card })
  await driver.ok(passApi.redeem, purchase)
  await scene.finished()
  await admin.ok(officeCarApi.add, { body: { ...drafts.car(), fuelPin: '0713' } })
  await world.guest.ok(officeSessionApi.signIn, await exampleOf(officeSessionApi.signIn, scene))
  await world.guest.ok(accountApi.requestCode, { body: { phone: driver.phone }, headers: { 'X-Forwarded-For': ADDRESS } })

  const { licenceNumber, fullName } = applicant.application
  const guessable = [licenceNumber, licenceNumber.replace(' ', ''), textedCode(world, driver.phone), '0713', TEST_OPERATOR_PASSWORD, ADDRESS]
  const tokens = [driver.token, applicant.token, admin.token, invitation.token, card.providerToken, purchase.body.receipt]
  const keys = [invitation.totpSecret, TEST_TOTP_SECRET, world.ctx.config.secret, TEST_CARDS.ok.number.replaceAll(' ', '')]
  const dump = await dumpDatabase(world.db)

  expect(foundIn(dump, [fullName, card.last4])).toEqual([fullName, card.last4])
  expect(foundIn(dump, [...[...guessable, ...tokens, ...keys].flatMap(encodings), ...guessable.flatMap(plainHashes)])).toEqual([])
})

/** The lines that the release's logger writes for all that the backend has logged. */
const writtenLog = async () => {
  const lines = []
  const log = createLogger('info', new PassThrough().on('data', (line) => lines.push(String(line))))
  const entries = world.logged.splice(0)
  entries.forEach(({ level, message, ...facts }) => log[level](message, facts))
  await until(() => lines.length === entries.length)
  return lines.join('')
}

/** PostgreSQL then refuses every write, and quotes the whole row in its error. */
const breakEveryTable = async () => {
  for (const { name } of (await world.db.introspection.getTables()).filter((table) => table.schema === 'public' && table.name !== 'rate_limits')) {
    await sql`ALTER TABLE ${sql.table(name)} ADD CONSTRAINT broken CHECK (false) NOT VALID`.execute(world.db)
  }
}

test('the log holds no personal data, also when outside services and the database fail on every route that changes something', async () => {
  const requests = []
  for (const endpoint of ENDPOINTS.filter((candidate) => !isReading(candidate))) {
    const scene = createScene(world)
    const caller = isOffice(endpoint) ? await newOperator(world) : await scene.user()
    requests.push({ endpoint, caller, input: { ...await exampleOf(endpoint, scene), headers: { 'X-Forwarded-For': ADDRESS } } })
  }
  const people = await world.db.selectFrom('users').select(['phone', 'fullName', 'birthDate']).execute()
  const staff = await world.db.selectFrom('operators').select(['name', 'email']).execute()
  const typed = requests.flatMap(({ caller, input: { body = {} } }) =>
    [caller.token, ...['phone', 'code', 'email', 'password', 'token', 'licenceNumber', 'providerToken', 'receipt'].map((field) => body[field])])

  await world.backend.settle()
  await breakEveryTable()
  for (outsideIsDown of [false, true]) {
    for (const { endpoint, caller, input } of requests) {
      await caller.call(endpoint, input)
    }
  }
  await world.backend.catchUp()
  const carried = JSON.stringify(world.logged)
  const log = await writtenLog()

  expect(carried).toContain('Alena Sokal')
  expect(log.match(/violates check constraint/g).length).toBeGreaterThan(100)
  expect(log).toContain('A sign-in code could not be texted')
  expect(foundIn(log, [...[...people, ...staff].flatMap(Object.values), ...typed, ADDRESS].filter(Boolean))).toEqual([])
}, 300_000)
