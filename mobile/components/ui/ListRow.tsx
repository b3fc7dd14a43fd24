import type { ReactElement, ReactNode } from 'react'
import { type AccessibilityProps, StyleSheet, View } from 'react-native'
import useLargeType from '@/hooks/useLargeType'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface ListRowProps extends AccessibilityProps {
  title: string
  detail?: string | null
  icon?: IconName
  /** Stands at the start, in place of an icon. */
  leading?: ReactNode
  /** A short text at the end. */
  value?: string
  /** Stands at the end, in place of the arrow that a row with `onPress` has. */
  trailing?: ReactNode
  danger?: boolean
  disabled?: boolean
  onPress?: () => void
}

const ListRow = ({ title, detail, icon, leading, value, trailing, danger, disabled, onPress, ...access }: ListRowProps): ReactElement => {
  const large = useLargeType()
  const content = (
    <>
      {icon && !large ? <Icon name={icon} size={24} tone={danger ? 'danger' : 'brand'} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" tone={danger ? 'danger' : 'text'}>{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {value && large ? <Text tone="muted">{value}</Text> : null}
      </View>
      {value && !large ? <Text tone="muted" align="right">{value}</Text> : null}
      {trailing === undefined ? onPress && <Icon name="chevron-right" tone="outline" /> : trailing}
    </>
  )
  return onPress
    ? <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...access}>{content}</Touchable>
    : <View style={styles.row} {...access}>{content}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 6 },
  texts: { flexGrow: 1, flexShrink: 1 },
})

export default ListRow
