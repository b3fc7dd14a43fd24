import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { FLOATING, RADIUS, TOUCH } from '@/config/theme'
import useColours from '@/hooks/useColours'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface RoundButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  /** `floating` stands over the map, `active` too but filled, and `plain` is the bare icon. */
  kind?: 'floating' | 'active' | 'plain'
}

const RoundButton = ({ icon, label, onPress, kind = 'floating' }: RoundButtonProps): ReactElement => {
  const { brand, surface } = useColours()
  const active = kind === 'active'
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, kind !== 'plain' && [FLOATING, { backgroundColor: active ? brand : surface }]]}
    >
      <Icon name={icon} size={24} tone={active ? 'onBrand' : 'text'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', borderRadius: RADIUS.round },
})

export default RoundButton
