import { photoApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import type { Photo } from '@/ports'
import { upload } from '@/services/apiClient'
import { markUploaded, useKeptPhoto } from '@/stores/photoStore'
import useAdapters from './useAdapters'

export type PhotoUpload
  = | { state: 'empty' }
    | { state: 'sending', photo: Photo, progress: number }
    | { state: 'failed', photo: Photo, error: Error, retry: () => void }
    | { state: 'sent', photo: Photo }

/** Uploads whatever photo a slot holds, also one that was left unsent by a restart. */
const usePhotoUpload = (slot: string): PhotoUpload => {
  const { camera } = useAdapters()
  const kept = useKeptPhoto(slot)
  const [progress, setProgress] = useState(0)
  const { mutate: send, error } = useMutation({
    mutationFn: async (photo: Photo) => upload(photoApi.upload, await camera.toFormPart(photo), setProgress),
    onMutate: () => setProgress(0),
    onSuccess: ({ id }, photo) => markUploaded(slot, photo, id),
  })

  useEffect(() => {
    if (kept && !kept.id) {
      send(kept.photo)
    }
  }, [kept, send])

  if (!kept) {
    return { state: 'empty' }
  }
  const { photo, id } = kept
  if (id) {
    return { state: 'sent', photo }
  }
  return error ? { state: 'failed', photo, error, retry: () => send(photo) } : { state: 'sending', photo, progress }
}

export default usePhotoUpload
