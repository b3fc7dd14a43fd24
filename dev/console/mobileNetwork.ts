import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'
import { pipeline, Transform } from 'node:stream'
import type { Signal } from './consoleApi'

const SLOW_MS = 2500

export interface MobileNetwork {
  url: string
  signal: () => Signal
  setSignal: (signal: Signal) => void
  stop: () => void
}

/** A relay in front of the backend that can be slowed and cut, so that the app meets a bad signal as it would on a phone. */
export const startMobileNetwork = async (apiUrl: string): Promise<MobileNetwork> => {
  const { hostname, port } = new URL(apiUrl)
  const phones = new Set<Socket>()
  let signal: Signal = 'good'

  const server = createServer({ noDelay: true }, (phone) => {
    const air = new Transform({
      transform: (chunk, _encoding, done) => {
        setTimeout(() => done(signal === 'none' ? new Error('No signal') : null, chunk), signal === 'slow' ? SLOW_MS : 0)
      },
    })
    phones.add(phone)
    pipeline(phone, air, connect({ host: hostname, port: Number(port), noDelay: true }), phone, () => phones.delete(phone))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    signal: () => signal,
    setSignal: (next) => {
      signal = next
    },
    stop: () => {
      server.close()
      phones.forEach((phone) => phone.destroy())
    },
  }
}
