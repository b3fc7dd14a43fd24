import type { z } from 'zod'

/** One HTTP operation. The server validates with it, the clients call through it, and the OpenAPI document is made from it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** With `:name` for each of `params`. */
  path: string
  summary: string
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** The most that the JSON body may weigh, where 16 kB is not enough. */
  bodyBytes?: number
  /** The request is multipart, with one file of at most this many bytes in the field `file`. */
  uploadBytes?: number
  /** The JSON answer, sent with 200. An operation with neither this nor `download` answers 204. */
  reply?: z.ZodType
  /** The media type of an answer that is a file. */
  download?: string
}

export type Api = Record<string, Endpoint>

type Part = 'params' | 'query' | 'body'

/** What a client sends. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> }

/** What the server has once the input is parsed. */
export type ParsedOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> }

export type ReplyOf<E extends Endpoint> = E extends { reply: infer Reply } ? z.output<Reply> : undefined

/** The arguments of a client's call: the input may be left out where an operation takes none. */
export type CallArgs<E extends Endpoint> = Part & keyof E extends never ? [] : [input: InputOf<E>]

interface HttpRequest {
  method: Endpoint['method']
  url: string
  params: object | undefined
  data: object | undefined
}

/** The request for a call, in the shape that axios takes. */
export const toRequest = <E extends Endpoint>(endpoint: E, ...[input]: CallArgs<E>): HttpRequest => {
  const { params, query, body } = (input ?? {}) as { params?: Record<string, string>, query?: object, body?: object }
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''))
  return { method: endpoint.method, url, params: query, data: body }
}
