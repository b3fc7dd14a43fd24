import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { PhotoStore } from '../ports'

const folderPhotoStore = (folder: string): PhotoStore => {
  // Subfolders keep each directory small when there are millions of photos.
  const fileOf = (id: string): string => path.join(folder, id.slice(0, 2).toLowerCase(), `${id}.jpg`)
  return {
    put: async (id, jpeg) => {
      await mkdir(path.dirname(fileOf(id)), { recursive: true, mode: 0o700 })
      await writeFile(fileOf(id), jpeg, { mode: 0o600, flush: true })
    },
    get: (id) => readFile(fileOf(id)),
    remove: (id) => rm(fileOf(id), { force: true }),
  }
}

export default folderPhotoStore
