import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import useColours from '@/hooks/useColours'
import useT from '@/hooks/useT'

const Loading = (): ReactElement => {
  const t = useT()
  return <ActivityIndicator size="large" color={useColours().brand} aria-label={t('common.loading')} style={styles.spinner} />
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 32 },
})

export default Loading
