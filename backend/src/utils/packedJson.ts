import { hash } from 'node:crypto'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'

/** An answer that many callers share, serialised and compressed once. */
export interface PackedJson {
  plain: Buffer
  gzipped: Buffer
  etag: string
}

export const packJsonText = async (json: string): Promise<PackedJson> => {
  const plain = Buffer.from(json)
  return { plain, gzipped: await promisify(gzip)(plain), etag: `W/"${hash('sha1', plain, 'base64url')}"` }
}

export const packJson = (value: unknown): Promise<PackedJson> => packJsonText(JSON.stringify(value))
