import { fixedColours } from '@hvilina/theme'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER, RADIUS } from '@/config/theme'
import { onAndroidBack } from '@/hooks/navigation/useAndroidBack'
import useColours from '@/hooks/useColours'
import useT from '@/hooks/useT'
import Button from './Button'
import Overlay from './Overlay'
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
  const { top, bottom } = useSafeAreaInsets()
  useEffect(() => onAndroidBack(onCancel), [onCancel])
  return (
    <Overlay>
      <View
        accessibilityViewIsModal
        aria-live="polite"
        onAccessibilityEscape={onCancel}
        style={[styles.frame, { paddingTop: top + GUTTER, paddingBottom: bottom + GUTTER }]}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          importantForAccessibility="no"
          onPress={() => onCancel()}
          style={styles.scrim}
        />
        <View role="dialog" aria-modal aria-label={title} style={[styles.dialog, { backgroundColor: surface }]}>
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
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: fixedColours.scrim },
  dialog: { flexShrink: 1, width: '92%', maxWidth: 400, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { gap: 12, padding: GUTTER, paddingTop: 24, paddingBottom: 12 },
  buttons: { gap: 4, marginTop: 4 },
})

export default Dialog
