import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const ICONS = {
  brand: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const

export interface Action {
  label: string
  onPress: () => void
  busy?: boolean
}

interface BannerProps {
  text: string
  title?: string
  tone?: keyof typeof ICONS
  icon?: IconName
  action?: Action
}

/** A notice that stays for as long as its cause does. */
const Banner = ({ text, title, tone = 'brand', icon = ICONS[tone], action }: BannerProps): ReactElement => {
  const colours = useColours()
  const backgroundColor = colours[`${tone}Tint`]
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.texts}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="caption" tone="text">{text}</Text>
        {action && (
          <Touchable onPress={action.onPress} disabled={action.busy} aria-busy={action.busy} style={styles.action}>
            <Text variant="strong" tone={tone}>{action.label}</Text>
            {action.busy && <ActivityIndicator color={colours[tone]} aria-hidden />}
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS.control },
  texts: { flex: 1, justifyContent: 'center' },
  action: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 8, marginTop: -6, marginBottom: -12 },
})

export default Banner
