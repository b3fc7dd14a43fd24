import type { ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'
import Badge from '@/components/ui/Badge'
import Icon, { type IconName } from '@/components/ui/Icon'
import ProgressBar from '@/components/ui/ProgressBar'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import type { PhotoUpload } from '@/hooks/usePhotoUpload'
import useT from '@/hooks/useT'

const ACTIONS = { empty: 'add', sending: 'sending', failed: 'resend', sent: 'replace' } as const

interface PhotoTileProps {
  label: string
  icon: IconName
  upload: PhotoUpload
  disabled?: boolean
  onPress: () => void
}

const PhotoTile = ({ label, icon, upload, ...press }: PhotoTileProps): ReactElement => {
  const t = useT()
  const { brand, brandTint, line, surface } = useColours()
  const name = t(`common.photo.${ACTIONS[upload.state]}`, { label })

  if (upload.state === 'empty') {
    return (
      <Touchable aria-label={name} {...press} style={[styles.tile, styles.empty, { borderColor: brand, backgroundColor: brandTint }]}>
        <Icon name={icon} size={30} tone="brand" />
        <Text variant="strong" tone="brand" align="center">{label}</Text>
      </Touchable>
    )
  }
  return (
    <Touchable aria-label={name} {...press} style={[styles.tile, styles.filled, { backgroundColor: line }]}>
      <Image source={{ uri: upload.photo.uri }} style={StyleSheet.absoluteFill} />
      <Row gap={4} style={[styles.tag, { backgroundColor: surface }]}>
        {upload.state === 'sent' && <Icon name="check-circle" size={16} tone="success" />}
        <Text variant="label">{label}</Text>
      </Row>
      {upload.state === 'sending' && <ProgressBar share={upload.progress} label={name} />}
      {upload.state === 'failed' && <Badge tone="danger" icon="refresh" label={t('common.photo.notSent')} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: { minHeight: 128, gap: 4, padding: 8, borderRadius: RADIUS.control, overflow: 'hidden' },
  empty: { alignItems: 'center', borderWidth: 1.5, borderStyle: 'dashed' },
  filled: { justifyContent: 'space-between' },
  tag: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.badge },
})

export default PhotoTile
