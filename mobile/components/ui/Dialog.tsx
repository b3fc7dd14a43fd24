import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER, RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import useT from '@/hooks/useT'
import Button from './Button'
import Text from './Text'

interface DialogProps {
  title: string
  text?: string
  children?: ReactNode
  confirmLabel?: string
  /** Without it, the dialog can only be closed. */
  onConfirm?: () => void
  cancelLabel?: string
  onCancel: () => void
  danger?: boolean
  busy?: boolean
}

/** Open for as long as it is mounted. It is drawn above the navigator, so its children can't ask for their screen's route. */
const Dialog = ({ title, text, children, confirmLabel, onConfirm, cancelLabel, onCancel, danger, busy }: DialogProps): ReactElement => {
  const t = useT()
  const { surface } = useColours()
  const { height } = useSafeAreaFrame()
  const { top, bottom } = useSafeAreaInsets()
  // In pixels: on iOS Paper nests two views, and a percentage on the inner one would be a share of the dialog's own height.
  const maxHeight = height - top - bottom - 2 * GUTTER
  return (
    <Portal>
      <Modal visible onDismiss={onCancel} overlayAccessibilityLabel={t('common.dismiss')} contentContainerStyle={styles.frame}>
        <View role="dialog" aria-modal aria-label={title} style={[styles.dialog, { maxHeight, backgroundColor: surface }]}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Text variant="title" role="heading">{title}</Text>
            {text ? <Text tone="muted">{text}</Text> : null}
            {children}
            <View style={styles.buttons}>
              {onConfirm && (
                <Button label={confirmLabel ?? t('common.done')} kind={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
              )}
              <Button label={cancelLabel ?? t(onConfirm ? 'common.cancel' : 'common.close')} kind="text" onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '92%', maxWidth: 400, borderRadius: RADIUS.sheet },
  dialog: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { gap: 12, padding: GUTTER, paddingTop: 24, paddingBottom: 12 },
  buttons: { gap: 4, marginTop: 4 },
})

export default Dialog
