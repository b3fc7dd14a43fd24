import { fixedColours } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'
import type { IconName } from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'

export interface SwitchRowProps {
  title: string
  detail?: string
  icon?: IconName
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

const GLIDE = { transitionProperty: 'all', transitionDuration: 150 } as const

/** The whole row is the switch. */
const SwitchRow = ({ value, onChange, ...row }: SwitchRowProps): ReactElement => {
  const { brand, outline } = useColours()
  const track = (
    <Animated.View style={[styles.track, GLIDE, { backgroundColor: value ? brand : outline, opacity: row.disabled ? 0.5 : 1 }]}>
      <Animated.View style={[styles.thumb, GLIDE, { transform: [{ translateX: value ? 20 : 0 }] }]} />
    </Animated.View>
  )
  return <ListRow {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: fixedColours.white },
})

export default SwitchRow
