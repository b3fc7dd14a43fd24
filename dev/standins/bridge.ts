import { createServer } from 'node:http'
import { promisify } from 'node:util'
import type { BridgeAddress } from '@hvilina/backend/adapters/bridgeClient'
import listen from '@hvilina/backend/utils/listen'
import { newToken } from '@hvilina/backend/utils/vault'
import type { Endpoint, ParsedOf, ReplyOf } from '@hvilina/types'
import express, { type Express, type Request } from 'express'

export interface RunningBridge extends BridgeAddress {
  close: () => Promise<void>
}

type Handler<E extends Endpoint> = (input: ParsedOf<E>, req: Request) => Promise<E extends { reply: unknown } ? ReplyOf<E> : void>

interface Bridge {
  /** For pages that need no key. */
  app: Express
  serve: <E extends Endpoint>(endpoint: E, handler: NoInfer<Handler<E>>) => void
  start: (host: string) => Promise<RunningBridge>
}

/** The server side of one of the backend's own contracts, on a free port and behind a new key. */
export const createBridge = (): Bridge => {
  const key = newToken()
  const app = express().use(express.json())
  return {
    app,
    serve: (endpoint, handler) => app[endpoint.method as Endpoint['method']](endpoint.path, async (req, res) => {
      if (req.headers.authorization !== `Bearer ${key}`) {
        return res.sendStatus(401)
      }
      const input = { body: endpoint.body?.parse(req.body), query: endpoint.query?.parse(req.query) }
      const answer = await handler(input as ParsedOf<typeof endpoint>, req)
      return endpoint.reply ? res.json(answer) : res.sendStatus(204)
    }),
    start: async (host) => {
      const server = createServer(app)
      const port = await listen(server, host, 0)
      return {
        url: `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${port}`,
        key,
        close: () => {
          const closed = promisify(server.close.bind(server))()
          server.closeAllConnections()
          return closed
        },
      }
    },
  }
}
