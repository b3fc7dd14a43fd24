import type { Photo } from '@/ports'
import { createPersonalStore } from './keptStore'

interface KeptPhoto {
  photo: Photo
  /** The server's id, once the photo is uploaded. */
  id: string | null
}

/** The photos of unsent forms, by the name of their slot. */
const usePhotoStore = createPersonalStore<Record<string, KeptPhoto>>('photos', {})

export const useKeptPhoto = (slot: string): KeptPhoto | undefined => usePhotoStore((photos) => photos[slot])

export const keepPhoto = (slot: string, photo: Photo): void => {
  usePhotoStore.setState({ [slot]: { photo, id: null } })
}

/** Does nothing where the slot has got another photo meanwhile. */
export const markUploaded = (slot: string, photo: Photo, id: string): void => {
  usePhotoStore.setState((photos) => (photos[slot]?.photo === photo ? { [slot]: { photo, id } } : photos))
}

export const forgetPhotos = (slots: readonly string[]): void => {
  usePhotoStore.setState((photos) => Object.fromEntries(Object.entries(photos).filter(([slot]) => !slots.includes(slot))), true)
}
