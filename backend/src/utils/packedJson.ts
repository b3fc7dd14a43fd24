import { hash } from 'node:crypto'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'

/** An answer that many callers share, serialised and compressed once. */
export interface PackedJson {
  plain: Buffer
  gzipped: Buffer
  etag: string
}

export const packJson = async (value: unknown): Promise<PackedJson> => {
  const plain = Buffer.from(JSON.stringify(value))
  return { plain, gzipped: await promisify(gzip)(plain), etag: `W/"${hash('sha1', plain, 'base64url')}"` }
}
