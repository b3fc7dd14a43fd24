import { connect, createServer, type Socket } from 'node:net'
import { pipeline, Transform } from 'node:stream'
import listen from '@hvilina/backend/utils/listen'
import type { Signal } from './consoleApi'

const SLOW_MS = 2500

export interface MobileNetwork {
  url: string
  signal: Signal
  close: () => void
}

const airOf = (network: MobileNetwork): Transform => new Transform({
  transform: (chunk, _encoding, done) => {
    setTimeout(() => done(network.signal === 'none' ? new Error('No signal') : null, chunk), network.signal === 'slow' ? SLOW_MS : 0)
  },
})

/** A relay in front of the backend that can be slowed and cut, so that the app meets a bad signal as it would on a phone. */
export const startMobileNetwork = async (apiUrl: string): Promise<MobileNetwork> => {
  const { hostname, port } = new URL(apiUrl)
  const phones = new Set<Socket>()
  const server = createServer({ noDelay: true }, (phone) => {
    phones.add(phone)
    pipeline(phone, airOf(network), connect({ host: hostname, port: Number(port), noDelay: true }), phone, () => phones.delete(phone))
  })

  const network: MobileNetwork = {
    url: `http://127.0.0.1:${await listen(server, '127.0.0.1', 0)}`,
    signal: 'good',
    close: () => {
      server.close()
      phones.forEach((phone) => phone.destroy())
    },
  }
  return network
}
