import type { Tone } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Action } from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Icon, { type IconName } from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import { GUTTER, RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'

interface EmptyStateProps {
  icon: IconName
  title: string
  /** What to do next. */
  text: string
  tone?: Tone
  action?: Action
}

/** Fills the place of content that isn't there. */
const EmptyState = ({ icon, title, text, tone = 'brand', action }: EmptyStateProps): ReactElement => (
  <View style={styles.state}>
    <View style={[styles.disc, { backgroundColor: useColours()[`${tone}Tint`] }]}><Icon name={icon} size={34} tone={tone} /></View>
    <Text variant="heading" role="heading" align="center">{title}</Text>
    <Text tone="muted" align="center">{text}</Text>
    {action && <Button kind="text" {...action} />}
  </View>
)

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: GUTTER },
  disc: { padding: 20, marginBottom: 8, borderRadius: RADIUS.round },
})

export default EmptyState
