import { fixedColours } from '@hvilina/theme'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Overlay from '@/components/ui/Overlay'
import RoundButton from '@/components/ui/RoundButton'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { RADIUS } from '@/config/theme'
import useAndroidBack from '@/hooks/navigation/useAndroidBack'
import useAdapters from '@/hooks/useAdapters'
import useT from '@/hooks/useT'
import type { Photo, Shutter, ViewfinderProps } from '@/ports'
import * as toast from '@/utils/toast'

interface CameraOverlayProps {
  title: string
  facing: ViewfinderProps['facing']
  onPhoto: (photo: Photo) => Promise<void>
  onClose: () => void
}

/** The viewfinder over the whole screen. It closes once `onPhoto` has taken the photo. */
const CameraOverlay = ({ title, facing, onPhoto, onClose }: CameraOverlayProps): ReactElement => {
  const t = useT()
  const { Viewfinder } = useAdapters().camera
  const { top, bottom } = useSafeAreaInsets()
  const shutter = useRef<Shutter>(null)
  const [ready, setReady] = useState(false)
  const shot = useMutation({ mutationFn: async () => shutter.current?.take().then(onPhoto), onSuccess: onClose, onError: toast.failure })
  const waiting = !ready || shot.isPending
  useAndroidBack(onClose)

  return (
    <Overlay>
      <View role="dialog" aria-modal aria-label={title} style={[styles.overlay, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap={12} style={styles.header}>
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text variant="heading" style={styles.title}>{title}</Text>
        </Row>
        <View style={styles.viewfinder}><Viewfinder ref={shutter} facing={facing} onReady={() => setReady(true)} /></View>
        <Touchable aria-label={t('common.photo.take')} disabled={waiting} onPress={shot.mutate} style={styles.shutter}>
          <View style={[styles.disc, waiting && styles.waiting]} />
        </Touchable>
      </View>
    </Overlay>
  )
}

const { ink, white } = fixedColours

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: ink },
  header: { padding: 16 },
  title: { color: white },
  viewfinder: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  shutter: { alignSelf: 'center', margin: 24, padding: 4, borderWidth: 4, borderRadius: RADIUS.round, borderColor: white },
  disc: { width: 60, height: 60, borderRadius: RADIUS.round, backgroundColor: white },
  waiting: { opacity: 0.4 },
})

export default CameraOverlay
