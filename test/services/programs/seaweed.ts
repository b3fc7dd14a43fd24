import { writeFile } from 'node:fs/promises'
import { S3 } from '@aws-sdk/client-s3'
import { newSecret } from '../../support/releaseEnvironment'
import { freePorts, newFolder, startProgram } from './programs'

/** SeaweedFS with one private bucket. Resolves to the settings that reach it. */
export const startSeaweed = async () => {
  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`])
  const [folder, ports] = [await newFolder(), await freePorts(listeners.length)]
  const [accessKey, secretKey] = ['hvilina', newSecret()]
  const identity = { name: accessKey, credentials: [{ accessKey, secretKey }], actions: ['Admin'] }
  await writeFile(`${folder}/s3.json`, JSON.stringify({ identities: [identity] }))
  await startProgram('weed', [
    'server', '-s3', '-ip=127.0.0.1', '-master.telemetry=false', '-master.volumeSizeLimitMB=16', '-volume.max=32', '-s3.port.iceberg=0',
    `-dir=${folder}`, `-s3.config=${folder}/s3.json`, `-s3.localSocket=${folder}/s3.sock`, `-filer.localSocket=${folder}/filer.sock`,
    ...listeners.map((listener, index) => `-${listener}=${ports[index]}`),
  ], ports[0])

  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey }
  const address = { endpoint: `http://127.0.0.1:${ports[0]}`, region: 'us-east-1', credentials }
  await new S3({ ...address, forcePathStyle: true }).createBucket({ Bucket: 'photos' })
  return { ...address, bucket: 'photos' }
}
