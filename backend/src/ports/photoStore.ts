/** Private storage of JPEG files by photo id. */
export interface PhotoStore {
  put: (id: string, jpeg: Buffer) => Promise<void>
  get: (id: string) => Promise<Buffer>
  /** Succeeds also when there is no such photo. */
  remove: (id: string) => Promise<void>
}
