import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Banner from '@/components/ui/Banner'
import RoundButton from '@/components/ui/RoundButton'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { GUTTER } from '@/config/theme'
import useAndroidBack from '@/hooks/navigation/useAndroidBack'
import useOnline from '@/hooks/useOnline'
import useT from '@/hooks/useT'
import StaleNotice, { type ShownQuery } from './StaleNotice'

interface ScreenProps {
  title: string
  children: ReactNode
  /** The queries whose answers are on the screen. */
  shows?: ShownQuery[]
  /** Stands at the end of the header. */
  action?: ReactNode
  /** Stays under the thumb and above the keyboard. */
  footer?: ReactNode
  /** False where the content scrolls by itself, as a list does. It then brings its own `GUTTER`. */
  scroll?: boolean
  onBack?: () => void
}

/** The frame of every screen without a map. It says by itself when the phone is offline, or what it `shows` could not be refreshed. */
const Screen = ({ title, children, shows = [], action, footer, scroll = true, onBack }: ScreenProps): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const { top, bottom } = useSafeAreaInsets()
  const online = useOnline()
  const focused = useIsFocused()
  useAndroidBack(onBack ?? null)
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Row gap={0} style={[styles.header, { marginTop: top }]}>
        <RoundButton kind="plain" icon="arrow-left" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
        <Text variant="title" role="heading" style={styles.fill}>{title}</Text>
        {action}
      </Row>
      {focused && !online && (
        <View style={styles.notice}><Banner tone="warning" icon="cloud-off-outline" text={t('common.offlineNotice')} /></View>
      )}
      {focused && <StaleNotice queries={shows} style={styles.notice} />}
      <View style={[styles.fill, { marginBottom: bottom }]}>
        {scroll
          ? <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">{children}</ScrollView>
          : <View style={styles.fill}>{children}</View>}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { padding: 8 },
  notice: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 16 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 16 },
})

export default Screen
