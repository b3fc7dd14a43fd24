import { createServer, type RequestListener } from 'node:http'
import { promisify } from 'node:util'
import listen from './listen'

const IDLE_SWEEP_MS = 50

export interface HttpServer {
  port: number
  /** Resolves once the requests in flight are answered. */
  close: () => Promise<void>
}

export const serveHttp = async (host: string, port: number, handle: RequestListener): Promise<HttpServer> => {
  // Longer than a proxy keeps an idle connection, or a request could be sent down one that we are just closing.
  const server = createServer({ keepAliveTimeout: 65_000 }, (req, res) => {
    if (!server.listening) {
      res.setHeader('Connection', 'close')
    }
    handle(req, res)
  })
  return {
    port: await listen(server, host, port),
    close: async () => {
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS)
      await promisify(server.close.bind(server))().finally(() => clearInterval(sweep))
    },
  }
}
