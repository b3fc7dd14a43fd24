import type { Palette } from '@hvilina/theme'
import type { ReactElement, ReactNode } from 'react'
import { type AccessibilityProps, StyleSheet, View } from 'react-native'
import { FLOATING, RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface ChipProps extends AccessibilityProps {
  label: string
  icon?: IconName
  iconTone?: keyof Palette
  /** Stands at the start, in place of an icon. */
  leading?: ReactNode
  /** Makes it a choice: give it the `role` of a checkbox or a radio button too. */
  checked?: boolean
  /** For a chip over the map. */
  floating?: boolean
  onPress?: () => void
}

const Chip = ({ label, icon, iconTone, leading, checked, floating, onPress, ...access }: ChipProps): ReactElement => {
  const { brand, brandTint, line, surface } = useColours()
  const resting = { backgroundColor: surface, borderColor: floating ? surface : line }
  const pill = (
    <View style={[styles.pill, floating && FLOATING, checked ? { backgroundColor: brandTint, borderColor: brand } : resting]}>
      {icon ? <Icon name={icon} size={18} tone={iconTone} /> : leading}
      <Text variant="label">{label}</Text>
    </View>
  )
  return onPress
    ? <Touchable onPress={onPress} aria-checked={checked} style={styles.frame} {...access}>{pill}</Touchable>
    : <View style={styles.frame} {...access}>{pill}</View>
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, paddingVertical: 3 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.sheet,
  },
})

export default Chip
