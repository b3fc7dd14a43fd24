import type { Tone } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import Icon, { type IconName } from './Icon'
import Row from './Row'
import Text from './Text'

interface BadgeProps {
  label: string
  /** Grey without one. */
  tone?: Tone
  icon?: IconName
}

const Badge = ({ label, tone, icon }: BadgeProps): ReactElement => (
  <Row gap={4} style={[styles.badge, { backgroundColor: useColours()[tone ? `${tone}Tint` as const : 'line'] }]}>
    {icon && <Icon name={icon} size={14} tone={tone ?? 'muted'} />}
    <Text variant="label" tone={tone ?? 'muted'}>{label}</Text>
  </Row>
)

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.badge },
})

export default Badge
