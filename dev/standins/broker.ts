import { createServer } from 'node:net'
import listen from '@hvilina/backend/utils/listen'
import { Aedes } from 'aedes'

interface Broker {
  url: string
  close: () => Promise<void>
}

/** An MQTT broker on a free loopback port, with no logins. */
export const startBroker = async (): Promise<Broker> => {
  const aedes = await Aedes.createBroker()
  const server = createServer({ noDelay: true }, (socket) => aedes.handle(socket))
  const port = await listen(server, '127.0.0.1', 0)
  return {
    url: `mqtt://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => {
      server.close()
      aedes.close(resolve)
    }),
  }
}
