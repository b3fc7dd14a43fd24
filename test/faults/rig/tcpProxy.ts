import { connect, createServer, type Socket } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import listen from '@hvilina/backend/utils/listen'

/** Stands before the server at `target`, and cuts the connections that pass through it. */
export const startProxy = async (target: string, defaultPort?: number) => {
  const url = new URL(target)
  const address = { host: url.hostname, port: Number(url.port || defaultPort), noDelay: true }
  const clients = new Set<Socket>()
  let refusing = false
  let trap = null

  const server = createServer({ noDelay: true }, (client) => {
    if (refusing) {
      return client.destroy()
    }
    const upstream = connect(address)
    clients.add(client)
    client.on('data', (chunk) => {
      upstream.write(chunk)
      if (trap && chunk.includes(trap.text)) {
        client.destroy()
        trap.onCut()
        trap = null
      }
    })
    client.on('error', () => {}).on('close', () => {
      clients.delete(client)
      upstream.end()
    })
    upstream.on('data', (chunk) => client.write(chunk)).on('error', () => {}).on('close', () => client.destroy())
  })
  url.host = `127.0.0.1:${await listen(server, '127.0.0.1', 0)}`
  const cutAll = () => clients.forEach((client) => client.destroy())

  return {
    url: url.href,
    /** Cuts every connection, and takes no new one for a while. */
    cut: async (ms: number) => {
      refusing = true
      cutAll()
      await sleep(ms)
      refusing = false
    },
    /** The next message that holds `text` reaches the server, and its connection is cut before the answer. */
    cutAfter: (text: string, onCut: () => void) => {
      trap = { text, onCut }
    },
    close: () => {
      server.close()
      cutAll()
    },
  }
}
