// A backend process of the fault run: the real server and adapters, some of whose calls fail until the parent says 'calm'.
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import folderPhotoStore from '@hvilina/backend/adapters/folderPhotoStore'
import httpPaymentProvider from '@hvilina/backend/adapters/httpPaymentProvider'
import httpPurchaseVerifier from '@hvilina/backend/adapters/httpPurchaseVerifier'
import { connectCarLink } from '@hvilina/backend/adapters/mqttCarLink'
import { startServer } from '@hvilina/backend/server'
import choresInPlace from '@hvilina/dev/standins/choresInPlace'
import { createRandom } from '@hvilina/dev/random'
import { sharedClock } from './sharedClock'

process.on('disconnect', () => process.exit())
process.send({ event: 'loaded' })
const [{ seed, config, brokerUrl, provider, verifier, photoFolder, clockFile }] = await once(process, 'message')

const random = createRandom(seed)
let calm = false

const strikes = (fault, probability) => {
  const struck = !calm && random.chance(probability)
  if (struck) {
    process.send({ event: 'fault', fault })
  }
  return struck
}

const failing = (fault, probability, call) => async (...input) => {
  if (strikes(fault, probability)) {
    throw new Error(fault)
  }
  return call(...input)
}

/** The provider may act on a request some time after we have stopped waiting for it. */
const timingOut = (call) => failing('provider times out before it acts', 0.06, async (request) => {
  if (strikes('provider times out and still acts', 0.06)) {
    await Promise.race([sleep(random.pick([0, 500])).then(() => call(request)), sleep(100)])
    throw new Error('Timed out')
  }
  return call(request)
})

const log = { info: () => {}, warn: () => {}, error: (message, { error }) => process.send({ event: 'logged', message, stack: error.stack }) }
const payments = httpPaymentProvider(provider)
const photos = folderPhotoStore(photoFolder)

const server = await startServer(config, {
  clock: sharedClock(clockFile),
  cars: await connectCarLink(brokerUrl, log),
  sms: { send: failing('SMS gateway down', 0.25, () => {}) },
  photos: { ...photos, put: failing('photo store full', 0.2, photos.put) },
  payments: { ...payments, charge: timingOut(payments.charge), refund: timingOut(payments.refund) },
  purchases: httpPurchaseVerifier(verifier),
  runChore: choresInPlace,
}, log).catch((error) => {
  log.error('The server cannot start', { error })
  process.exit(1)
})

process.on('message', () => {
  calm = true
  void server.catchUp()
})
process.send({ event: 'serving', port: server.port })
