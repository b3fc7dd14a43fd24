import { randomBytes, randomUUID } from 'node:crypto'
import kannelSmsGateway from '@hvilina/backend/adapters/kannelSmsGateway'
import { connectCarLink } from '@hvilina/backend/adapters/mqttCarLink'
import s3PhotoStore from '@hvilina/backend/adapters/s3PhotoStore'
import { createLogger } from '@hvilina/backend/utils/logger'
import { carTopic } from '@hvilina/types'
import { PLACES } from '../support/testCity'
import { until } from '../support/until'
import { startKannel } from './programs/kannel'
import { startMosquitto } from './programs/mosquitto'
import { atTheEnd } from './programs/programs'
import { startSeaweed } from './programs/seaweed'

const log = createLogger('error')

describe('Mosquitto', () => {
  const reporters = []
  let broker
  let link
  beforeAll(async () => {
    broker = await startMosquitto(['unit-1', 'unit-2', 'unit-3'])
    link = await connectCarLink(broker.backendUrl, log)
    atTheEnd(link.close)
    await link.listenToTelemetry((unit) => reporters.push(unit))
  })

  const unlock = (unit) => {
    const requestId = randomUUID()
    link.send(unit, { carId: unit, command: 'unlock', rentalId: null, requestId, expiresAt: new Date().toISOString() })
    return requestId
  }
  const listeningCar = async (unit, topics = [carTopic(unit, 'commands')], options = {}) => {
    const client = await broker.connectCar(unit, options)
    const heard = []
    await client.on('message', (_, payload) => heard.push(JSON.parse(payload).requestId)).subscribeAsync(topics, { qos: 1 })
    /** The broker keeps order, so whatever was sent before this last command has come by now, or never will. */
    const heardBeforeNow = async () => {
      const last = unlock(unit)
      await until(() => heard.includes(last))
      return heard.splice(0).slice(0, -1)
    }
    return { client, heardBeforeNow }
  }

  test.each([
    ['no login', undefined, { password: undefined }],
    ['a wrong password', 'unit-1', { password: 'a guess' }],
    ['the backend\'s login', 'backend', {}],
  ])('turns %s away from the cars\' port', async (_, username, options) => {
    await expect(broker.connectCar(username, options)).rejects.toThrow('Not authorized')
  })

  test('lets a car neither hear, nor speak for, nor push out another', async () => {
    const honest = await listeningCar('unit-1')
    const nosy = await listeningCar('unit-2', ['#', carTopic('unit-1', 'commands')], { clientId: 'unit-1' })
    const command = unlock('unit-1')
    expect([await honest.heardBeforeNow(), await nosy.heardBeforeNow()]).toEqual([[command], []])

    const report = JSON.stringify({ at: new Date(), ...PLACES.centre, fuelPct: 50, locked: true, doorsClosed: true, ignitionOff: true })
    for (const topic of [carTopic('unit-1', 'commands'), carTopic('unit-1', 'telemetry'), carTopic('unit-2', 'telemetry')]) {
      await nosy.client.publishAsync(topic, report, { qos: 1 })
    }
    await until(() => reporters.includes('unit-2'))
    expect([reporters, await honest.heardBeforeNow()]).toEqual([['unit-2'], []])
  })

  test('gives a car that reconnects no old command, even if it asks to keep its session', async () => {
    const [topics, keepSession] = [[carTopic('unit-3', 'commands')], { clean: false, clientId: 'unit-3' }]
    await (await listeningCar('unit-3', topics, keepSession)).client.endAsync()
    unlock('unit-3')
    await (await listeningCar('unit-1')).heardBeforeNow()
    expect(await (await listeningCar('unit-3', topics, keepSession)).heardBeforeNow()).toEqual([])
  })
})

test('Kannel hands the carrier a long Cyrillic text whole and with its expiry, logs none of it, and wants its password', async () => {
  const { url, password, parts, readLogs } = await startKannel()
  const account = { url, username: 'hvilina', password, from: 'Hvilina' }
  const text = `481516 — ваш код. ${'Вы выехалі за межы краіны: вярніцеся ў зону паездак. '.repeat(3)}+&=%`
  await kannelSmsGateway(account, log).send('+375291234567', text, 5)
  await until(() => parts.map((part) => part.text).join('').length >= text.length)

  expect(parts.map((part) => part.text).join('')).toBe(text)
  expect(parts[0]).toMatchObject({ from: 'Hvilina', to: '375291234567' })
  expect((parts[0].until - Date.now()) / 60_000).toBeCloseTo(5, 0)
  expect(await readLogs()).not.toMatch(/481516|375291234567/)
  await expect(kannelSmsGateway({ ...account, password: 'a guess' }, log).send('+375291234567', text, 5)).rejects.toThrow('403')
})

test('SeaweedFS keeps a photo private, gives it back, and forgets it', async () => {
  const settings = await startSeaweed()
  const [photos, jpeg] = [s3PhotoStore(settings), randomBytes(600_000)]
  await photos.put('licence', jpeg)
  expect((await photos.get('licence')).equals(jpeg)).toBe(true)
  expect((await fetch(`${settings.endpoint}/photos/licence.jpg`)).status).toBe(403)

  await photos.remove('licence')
  await photos.remove('licence')
  await expect(photos.get('licence')).rejects.toMatchObject({ name: 'NoSuchKey' })
}, 180_000)
