import { access, constants, mkdir } from 'node:fs/promises'
import path from 'node:path'
import folderPhotoStore from './adapters/folderPhotoStore'
import httpPaymentProvider from './adapters/httpPaymentProvider'
import httpPurchaseVerifier from './adapters/httpPurchaseVerifier'
import kannelSmsGateway from './adapters/kannelSmsGateway'
import { connectCarLink } from './adapters/mqttCarLink'
import threadChoreRunner from './adapters/threadChoreRunner'
import loadSettings from './config/loadSettings'
import type { PhotoStore } from './ports'
import { startServer } from './server'
import { createLogger } from './utils/logger'

const { config, logLevel, mqttUrl, sms, payments, purchases, bucket, photoFolder } = loadSettings()
const log = createLogger(logLevel)

const openPhotoStore = async (): Promise<PhotoStore> => {
  if (bucket) {
    // The S3 client is large, so it is loaded only where it is used.
    return (await import('./adapters/s3PhotoStore')).default(bucket)
  }
  await mkdir(photoFolder, { recursive: true, mode: 0o700 })
  await access(photoFolder, constants.W_OK)
  return folderPhotoStore(photoFolder)
}

const serve = async (): Promise<void> => {
  const photos = await openPhotoStore()
  const cars = await connectCarLink(mqttUrl, log)
  const server = await startServer({ ...config, officeFolder: path.join(import.meta.dirname, '../../admin/dist') }, {
    clock: { now: () => new Date() },
    cars,
    photos,
    sms: kannelSmsGateway(sms, log),
    payments: httpPaymentProvider(payments),
    runChore: threadChoreRunner(path.join(import.meta.dirname, 'choreThread.js')),
    purchases: purchases && httpPurchaseVerifier(purchases),
  }, log)
  log.info('Serving', { host: config.host, port: server.port })

  await new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop))
  log.info('Stopping once the requests in flight are answered')
  await server.close()
  await cars.close()
}

await serve().catch((error: Error) => {
  // A host with several addresses fails with an error for each, and with no message of its own.
  log.error('The server cannot run', { error: error instanceof AggregateError ? error.errors[0] : error })
  process.exit(1)
})
