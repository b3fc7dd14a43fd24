import { once } from 'node:events'
import { createServer } from 'node:http'

export const DROP = (req) => req.socket.destroy()

export const answer = (body, status = 200) => (req, res) => res.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))

/** A server on loopback that answers `routes['GET /path']`, and lists the requests that it saw. */
export const scriptedServer = () => {
  const script = { url: '', routes: {}, seen: [], count: (route) => script.seen.filter((seen) => seen === route).length }
  const server = createServer((req, res) => {
    const route = `${req.method} ${req.url}`
    script.seen.push(route)
    res.setHeader('Connection', 'close')
    const handle = script.routes[route] ?? answer({ code: 'not_found', message: route }, 404)
    handle(req, res)
  })
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening')
    script.url = `http://127.0.0.1:${server.address().port}`
  })
  beforeEach(() => {
    Object.assign(script, { routes: {}, seen: [] })
  })
  afterAll(() => {
    server.close().closeAllConnections()
  })
  return script
}
