import { once } from 'node:events'
import type { AddressInfo, Server } from 'node:net'

/** Resolves to the port that the server got; port 0 asks for a free one. */
const listen = async (server: Server, host: string, port: number): Promise<number> => {
  await once(server.listen(port, host), 'listening')
  return (server.address() as AddressInfo).port
}

export default listen
