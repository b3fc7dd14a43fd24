import { buffer } from 'node:stream/consumers'
import { S3, type S3ClientConfig } from '@aws-sdk/client-s3'
import type { PhotoStore } from '../ports'

const s3PhotoStore = ({ bucket, ...address }: S3ClientConfig & { bucket: string }): PhotoStore => {
  const s3 = new S3({
    ...address,
    // Few stores besides Amazon's have a host name for each bucket, or take checksums that trail the body.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 10_000 },
  })
  const objectOf = (id: string): { Bucket: string, Key: string } => ({ Bucket: bucket, Key: `${id}.jpg` })
  return {
    put: async (id, jpeg) => {
      await s3.putObject({ ...objectOf(id), Body: jpeg, ContentType: 'image/jpeg' })
    },
    get: async (id) => buffer((await s3.getObject(objectOf(id))).Body as NodeJS.ReadableStream),
    remove: async (id) => {
      await s3.deleteObject(objectOf(id))
    },
  }
}

export default s3PhotoStore
