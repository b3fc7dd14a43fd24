import { createRider } from '@hvilina/dev/riders/rider'
import { createDatabaseIfMissing, dropDatabase } from '@hvilina/dev/standins/database'
import { startProvider } from '@hvilina/dev/standins/provider/startProvider'
import { createLogger } from '@hvilina/backend/utils/logger'
import { authenticatorOf } from '@hvilina/backend/utils/totp'
import {
  accountApi, baseMapApi, cardApi, carImportApi, carTopic, firstRunApi, fleetApi, officeSessionApi, officeZoneApi, photoApi, pricingApi,
  receiptApi, rentalApi,
} from '@hvilina/types'
import supertest from 'supertest'
import { createApiClient } from '../support/apiClient'
import { approve, fillApplication } from '../support/applicants'
import { CITY, FLEET, UNIT } from '../support/firstRunFiles'
import { officeHeaders } from '../support/operators'
import { releaseEnvironment } from '../support/releaseEnvironment'
import { PLACES } from '../support/testCity'
import { newDatabaseUrl } from '../support/testDatabase'
import { until } from '../support/until'
import { startKannel } from './programs/kannel'
import { startMosquitto } from './programs/mosquitto'
import { startNginx } from './programs/nginx'
import { atTheEnd, freePorts, newFolder, run, startProgram } from './programs/programs'

const AT_REST = { ...PLACES.centre, fuelPct: 80, doorsClosed: true, ignitionOff: true }
const reason = 'The launch'

let broker, kannel, provider, env, backends

const newDatabase = async () => {
  const url = newDatabaseUrl()
  await createDatabaseIfMissing(url)
  atTheEnd(() => dropDatabase(url))
  return url
}

const startRelease = async (changes = {}) => {
  const [PORT] = await freePorts(1)
  return { url: `http://127.0.0.1:${PORT}`, ...await startProgram('node', ['backend/dist/index.js'], PORT, { ...env, ...changes, PORT }) }
}

/** Follows docs/deployment.md, and resolves to the settings of the copy. */
const backUpAndRestore = async () => {
  const [cwd, copy] = [await newFolder(), { DATABASE_URL: await newDatabase(), PHOTO_DIR: await newFolder() }]
  await run('pg_dump', ['--format=custom', '--file=hvilina.dump', env.DATABASE_URL], { cwd })
  await run('tar', ['-cf', 'photos.tar', '-C', env.PHOTO_DIR, '.'], { cwd })
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${copy.DATABASE_URL}`, 'hvilina.dump'], { cwd })
  await run('tar', ['-xf', 'photos.tar', '-C', copy.PHOTO_DIR], { cwd })
  return copy
}

beforeAll(async () => {
  await run('npm', ['run', 'build'], { env: { ...process.env, NODE_ENV: 'production' } })
  const databaseUrl = await newDatabase()
  provider = await startProvider({ databaseUrl, host: '127.0.0.1', publicUrl: 'http://localhost' }, createLogger('error'))
  atTheEnd(provider.close)
  broker = await startMosquitto([UNIT])
  kannel = await startKannel()
  env = {
    ...releaseEnvironment(),
    DATABASE_URL: databaseUrl,
    MQTT_URL: broker.backendUrl,
    KANNEL_URL: kannel.url,
    KANNEL_PASSWORD: kannel.password,
    PAYMENTS_URL: provider.url,
    PAYMENTS_KEY: provider.key,
    PHOTO_DIR: await newFolder(),
  }
  // Two at once, on the empty database.
  backends = await Promise.all([startRelease(), startRelease()])
}, 600_000)

const npm = (args, changes = {}) => run('npm', ['--silent', ...args], { env: { ...process.env, ...env, ...changes } })

/** Resolves to the headers of their session. */
const firstAdmin = async ({ url }, settings = {}) => {
  const { stdout } = await npm(['run', 'create-admin', 'vera@hvilina.example', 'Vera', 'Lis'], settings)
  const token = /^https:\/\/hvilina\.example\/admin\/join#(.+)$/m.exec(stdout)[1]
  const guest = createApiClient(url)
  const code = authenticatorOf((await guest.ok(officeSessionApi.invitation, { body: { token } })).totpSecret).generate()
  const { headers } = await guest.call(officeSessionApi.join, { body: { token, password: 'storks nest on poles', code } })
  return officeHeaders(/=([\w-]+)/.exec(headers['set-cookie'][0])[1])
}

const newDriver = async ({ url }, admin) => {
  const [guest, phone] = [createApiClient(url), '8 029 123-45-67']
  await guest.ok(accountApi.requestCode, { body: { phone } })
  const [code] = await until(() => /\d{6}/.exec(kannel.parts[0]?.text))
  const { token, user: { id } } = await guest.ok(accountApi.verifyCode, { body: { phone, code } })
  const driver = { id, token, ...createApiClient(url, { Authorization: `Bearer ${token}` }) }
  const application = await fillApplication(driver)
  await driver.ok(accountApi.apply, { body: application })
  await approve(admin, driver)
  await driver.ok(cardApi.link, { body: await provider.book.addCard(id, 'ok', { expMonth: 12, expYear: 2099 }) })
  return { ...application, ...driver }
}

test('a weak secret and a missing setting stop the start', async () => {
  await expect(npm(['start'], { SECRET: 'secret', SELLER_NAME: '' }))
    .rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(/- SECRET is too weak.*\n- SELLER_NAME is missing/) })
})

test('an empty database gets to a paid trip, which outlasts the stop of a backend during its End, and a restore', async () => {
  const [staying, leaving] = backends
  const session = await firstAdmin(staying)
  const [admin, adminElsewhere] = backends.map(({ url }) => createApiClient(url, session))
  expect(await admin.ok(firstRunApi.read)).toEqual({ zones: false, tariffs: false, cars: false })
  // One edit goes through each backend, so neither goes on for some seconds with the zones that it had read before.
  await adminElsewhere.ok(officeZoneApi.add, { body: { kind: 'start_finish', name: 'Minsk', polygon: CITY, reason } })
  const rates = { driveRate: 30, parkRate: 10, extInsuranceRate: 5, freeWaitMin: 15 }
  await admin.ok(pricingApi.setTariff, { body: { class: 'economy', kind: 'minute', ...rates, replaces: null, reason } })
  await admin.ok(carImportApi.run, { file: Buffer.from(FLEET), query: { reason } })
  expect(await admin.ok(firstRunApi.read)).toEqual({ zones: true, tariffs: true, cars: true })

  const unit = await broker.connectCar(UNIT)
  let stopped
  await unit.on('message', async (_, payload) => {
    const { command, requestId } = JSON.parse(payload)
    if (command === 'end') {
      stopped = leaving.stop('SIGTERM')
      await until(() => leaving.output().includes('Stopping'))
    }
    unit.publish(carTopic(UNIT, 'replies'), JSON.stringify({ requestId, ok: true, ...AT_REST }))
  }).subscribeAsync(carTopic(UNIT, 'commands'))

  const driver = await newDriver(staying, admin)
  const car = await until(async () => {
    await unit.publishAsync(carTopic(UNIT, 'telemetry'), JSON.stringify({ at: new Date(), locked: true, ...AT_REST }), { qos: 1 })
    return (await driver.ok(fleetApi.cars))[0]
  })
  const rider = createRider(leaving.url, driver.token)
  const params = await rider.command(await rider.inspect(await rider.book(car)), 'unlock')
  const { costTotal } = await rider.command(params, 'end')
  expect(await stopped).toBe(0)

  await until(async () => (await driver.ok(rentalApi.read, { params })).payment.chargeStatus === 'paid')
  expect((await provider.book.readPage()).items).toMatchObject([{ status: 'captured', amount: costTotal / 2 }])
  const { body: pdf } = await driver.call(receiptApi.read, { params, headers: { Accept: 'application/pdf' } })
  expect(pdf.toString('latin1')).toMatch(/^%PDF-.*DejaVuSans.*%%EOF\n$/s)
  expect(backends.map(({ output }) => output()).join('')).not.toMatch(/"level":"(error|warn)"/)

  const copy = await backUpAndRestore()
  const restored = createApiClient((await startRelease(copy)).url, { Authorization: `Bearer ${driver.token}` })
  for (const read of [[accountApi.me], [receiptApi.read, { params }], [photoApi.download, { params: { id: driver.selfiePhotoId } }]]) {
    expect(await restored.ok(...read)).toEqual(await driver.ok(...read))
  }
  await npm(['run', 'reconcile:release'], copy)
}, 180_000)

test('files are read in a thread, whose refusals arrive whole and which keeps no backend from stopping', async () => {
  const settings = { DATABASE_URL: await newDatabase() }
  const backend = await startRelease(settings)
  const admin = createApiClient(backend.url, await firstAdmin(backend, settings))
  const upload = (shape) => ({ params: { kind: 'green' }, query: { reason }, file: Buffer.from(JSON.stringify(shape)) })

  await admin.ok(baseMapApi.uploadLayer, upload(CITY))
  expect((await admin.ok(baseMapApi.read)).layers).toMatchObject([{ data: { features: [{ geometry: { type: 'MultiPolygon' } }] } }])
  const bowTie = { type: 'Polygon', coordinates: [[[27.5, 53.8], [27.7, 54], [27.7, 53.8], [27.5, 54], [27.5, 53.8]]] }
  expect((await admin.call(officeZoneApi.preview, upload(bowTie))).body)
    .toMatchObject({ code: 'zone_crosses_itself', details: { lat: 53.9, lng: 27.6 } })
  expect(await backend.stop('SIGTERM')).toBe(0)
}, 45_000)

test('nginx serves the back office over TLS, and keeps what was searched for out of its log', async () => {
  const nginx = await startNginx(backends[0].url)
  const get = (path) => supertest(nginx.url).get(path).ca(nginx.ca)

  await get('/').expect('Location', '/admin/')
  const page = await get('/admin/drivers?search=Sokal').expect(200).expect('Cache-Control', /no-store/)
  expect(page.headers['content-security-policy']).toMatch(/^default-src 'self';/)
  await get(/src="(.+?\.js)"/.exec(page.text)[1]).expect(200).expect('Cache-Control', /immutable/)
  await get('/admin/assets/gone.js').expect(404)
  await until(async () => (await nginx.readLog()).includes('/admin/drivers'))
  expect(await nginx.readLog()).not.toContain('Sokal')
})
