// For tests that send many requests, or ones that no well-behaved client would.
import { once } from 'node:events'
import { request } from 'node:http'
import { stringify } from 'node:querystring'
import { text } from 'node:stream/consumers'
import { toRequest } from '@hvilina/types'

/** JSON has no Infinity, but a parser makes one of a number that is too large. */
export const toJson = (value) => JSON.stringify(value, (_key, part) => (part === Infinity ? '∞' : part))?.replaceAll('"∞"', '1e999')

export const multipart = (...files) => ({
  headers: { 'Content-Type': 'multipart/form-data; boundary=part' },
  payload: Buffer.concat([
    ...files.flatMap(([field, bytes]) => [`--part\r\nContent-Disposition: form-data; name="${field}"; filename="f"\r\n\r\n`, bytes, '\r\n']),
    '--part--\r\n',
  ].map((piece) => Buffer.from(piece))),
})

/** What goes over the wire for an input. */
export const toWire = (endpoint, { file, body, query, params }) => ({
  method: endpoint.method,
  path: `${toRequest(endpoint, { params }).url}?${stringify(query)}`,
  ...(file ? multipart(['file', file]) : { headers: { 'Content-Type': 'application/json' }, payload: toJson(body) }),
})

/** Sends the bytes as they are. Resolves to the status, and the body if it is JSON. */
export const sendRaw = async (url, session, { headers, payload, ...options }) => {
  // A connection that breaks once the answer has begun fails the reading of it too.
  const sent = request(url, { ...options, headers: { ...session, ...headers } }).on('error', () => {}).end(payload)
  const [response] = await once(sent, 'response')
  const body = await text(response)
  return { status: response.statusCode, body: response.headers['content-type']?.startsWith('application/json') ? JSON.parse(body) : {} }
}
