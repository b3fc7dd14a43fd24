import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Button from '@/components/ui/Button'
import Dialog from '@/components/ui/Dialog'
import Text from '@/components/ui/Text'
import useAdapters from '@/hooks/useAdapters'
import usePhotoUpload from '@/hooks/usePhotoUpload'
import useT from '@/hooks/useT'
import type { Photo, ViewfinderProps } from '@/ports'
import { keepPhoto } from '@/stores/photoStore'
import { Failure, messageOf } from '@/utils/failure'
import * as toast from '@/utils/toast'
import CameraOverlay from './CameraOverlay'
import PhotoTile from './PhotoTile'

interface PhotoSlotProps {
  /** The name that the photo is kept under. */
  slot: string
  label: string
  /** What to aim at; it stands over the viewfinder. */
  prompt?: string
  source: ViewfinderProps['facing'] | 'library'
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

const refuseFile = (): void => toast.failure(new Failure('unreadable_photo'))

/** One photo of a form: taken or picked, shrunk, kept across a restart, and uploaded by itself. */
const PhotoSlot = ({ slot, label, prompt = label, source, disabled, style }: PhotoSlotProps): ReactElement => {
  const t = useT()
  const { camera, openSettings } = useAdapters()
  const upload = usePhotoUpload(slot)
  const [shown, setShown] = useState<'camera' | 'denied' | null>(null)
  const close = (): void => setShown(null)

  const keep = useCallback(async (photo: Photo | null): Promise<void> => {
    if (photo) {
      keepPhoto(slot, await camera.shrink(photo))
    }
  }, [camera, slot])

  useEffect(() => {
    if (source === 'library') {
      camera.recoverPick().then(keep).catch(refuseFile)
    }
  }, [camera, keep, source])

  const choose = (): void => {
    if (source === 'library') {
      camera.pick().then(keep).catch(refuseFile)
    } else {
      camera.requestPermission().then((allowed) => setShown(allowed ? 'camera' : 'denied'), toast.failure)
    }
  }

  return (
    <View style={[styles.slot, style]}>
      <PhotoTile
        label={label}
        icon={source === 'library' ? 'image-outline' : 'camera-outline'}
        upload={upload}
        disabled={disabled}
        onPress={upload.state === 'failed' ? upload.retry : choose}
      />
      {upload.state === 'failed' && (
        <>
          <Text variant="caption" tone="danger" role="alert">{messageOf(upload.error)}</Text>
          <Button kind="text" label={t('common.photo.another')} onPress={choose} />
        </>
      )}
      {shown === 'camera' && source !== 'library' && <CameraOverlay title={prompt} facing={source} onPhoto={keep} onClose={close} />}
      {shown === 'denied' && (
        <Dialog
          title={t('common.photo.noCamera')}
          text={t('common.photo.allowCamera')}
          confirmLabel={t('common.openSettings')}
          onConfirm={() => void openSettings().then(close)}
          onCancel={close}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  slot: { gap: 4 },
})

export default PhotoSlot
