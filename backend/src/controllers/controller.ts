import type { Endpoint, ParsedOf, ReplyOf } from '@hvilina/types'
import type { Request, Response } from 'express'
import type { Voice } from '../lang/i18n'
import type { Context } from '../services/context'
import type { PackedJson } from '../utils/packedJson'

/** A request that has passed its guard and its endpoint's schemas. */
export type Call<E extends Endpoint, Caller> = ParsedOf<E>
  & (E extends { uploadBytes: number } ? { file: Buffer } : unknown)
  & { caller: Caller, voice: Voice, req: Request, res: Response }

/** An answer that is not plain JSON writes itself. */
export type Sender = (res: Response) => unknown

type Answer<E extends Endpoint> = Sender | (E extends { reply: unknown } ? ReplyOf<E> : void)

export type Controller<E extends Endpoint, Caller = unknown> = (ctx: Context, call: Call<E, Caller>) => Answer<E> | Promise<Answer<E>>

export const sendPacked = ({ plain, gzipped, etag }: PackedJson): Sender => (res) => {
  res.setHeader('ETag', etag).setHeader('Cache-Control', 'no-cache').vary('Accept-Encoding')
  // Not `req.fresh`: fetch adds "Cache-Control: no-cache" to a request that names an ETag, and Express then ignores the ETag.
  if (res.req.headers['if-none-match']?.includes(etag)) {
    return res.status(304).end()
  }
  res.setHeader('Content-Type', 'application/json; charset=utf-8')
  return res.req.acceptsEncodings('gzip') ? res.setHeader('Content-Encoding', 'gzip').end(gzipped) : res.end(plain)
}
