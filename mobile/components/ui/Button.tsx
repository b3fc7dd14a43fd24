import type { Palette } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const KINDS = {
  primary: { fill: 'brand', ink: 'onBrand' },
  secondary: { fill: 'line', ink: 'text' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  text: { fill: null, ink: 'brand' },
} as const satisfies Record<string, { fill: keyof Palette | null, ink: keyof Palette }>

export interface ButtonProps {
  label: string
  onPress: () => void
  kind?: keyof typeof KINDS
  icon?: IconName
  /** Shows progress and takes no second tap. */
  busy?: boolean
  /** Why the button can't be used now: it is disabled, and this stands under it. */
  reason?: string | null
  /** For a button whose reason already stands beside it. */
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

const Button = ({ label, onPress, kind = 'primary', icon, busy = false, reason, disabled, style }: ButtonProps): ReactElement => {
  const colours = useColours()
  const off = Boolean(disabled || reason) && !busy
  const { fill } = KINDS[kind]
  const ink = off ? 'outline' : KINDS[kind].ink
  return (
    <View style={[styles.frame, style]}>
      <Touchable
        onPress={onPress}
        disabled={off || busy}
        aria-busy={busy}
        accessibilityHint={reason ?? undefined}
        style={[styles.button, fill && [styles.filled, { backgroundColor: colours[off ? 'line' : fill] }]]}
      >
        {busy ? <ActivityIndicator color={colours[ink]} aria-hidden /> : icon && <Icon name={icon} tone={ink} />}
        <Text variant="button" tone={ink} align="center">{label}</Text>
      </Touchable>
      {reason ? <Text variant="caption" align="center">{reason}</Text> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: 8, flexShrink: 1 },
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, borderRadius: RADIUS.control },
  filled: { minHeight: 54, paddingHorizontal: 12 },
})

export default Button
