import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import RoundButton from '@/components/ui/RoundButton'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { GUTTER } from '@/config/theme'
import useAndroidBack from '@/hooks/navigation/useAndroidBack'
import useT from '@/hooks/useT'

interface SheetPageProps {
  /** For a page that was opened from another. */
  header?: { title: string, onBack: () => void }
  children: ReactNode
  /** Stays in view when the rest has to scroll. */
  footer?: ReactNode
}

const SheetPage = ({ header, children, footer }: SheetPageProps): ReactElement => {
  const t = useT()
  useAndroidBack(header?.onBack ?? null)
  return (
    <>
      {header && (
        <Row gap={0} style={styles.header}>
          <RoundButton kind="plain" icon="arrow-left" label={t('common.back')} onPress={header.onBack} />
          <Text variant="title" role="heading">{header.title}</Text>
        </Row>
      )}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 8, paddingBottom: 4 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 16 },
})

export default SheetPage
