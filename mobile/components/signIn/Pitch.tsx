import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Logo from '@/components/ui/Logo'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useT from '@/hooks/useT'

/** What Hvilina is, for someone who has not signed in. */
const Pitch = ({ children }: { children?: ReactNode }): ReactElement => {
  const t = useT()
  return (
    <Card style={styles.card}>
      <Row gap={14}>
        <Logo size={56} />
        <View style={styles.texts}>
          <Text variant="heading">{t('menu.pitch')}</Text>
          <Text variant="caption">{t('menu.pitchText')}</Text>
        </View>
      </Row>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  texts: { flex: 1 },
})

export default Pitch
