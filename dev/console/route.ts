import type { Endpoint, ParsedOf, ReplyOf } from '@hvilina/types'
import type { Request } from 'express'
import type { Simulation } from '../stack/startSimulation'
import type { Addresses } from './consoleApi'
import type { MobileNetwork } from './mobileNetwork'

/** All that the console can reach. */
export interface Reach extends Simulation {
  network: MobileNetwork
  addresses: Addresses
}

interface ConsoleRoute {
  endpoint: Endpoint
  serve: (reach: Reach, req: Request) => unknown
}

type Handler<E extends Endpoint> = (reach: Reach, input: ParsedOf<E>) => ReplyOf<E> | Promise<ReplyOf<E>>

export const route = <E extends Endpoint>(endpoint: E, handle: NoInfer<Handler<E>>): ConsoleRoute => ({
  endpoint,
  serve: (reach, { params, query, body }) =>
    handle(reach, { params, query: endpoint.query?.parse(query), body: endpoint.body?.parse(body ?? {}) } as ParsedOf<E>),
})
