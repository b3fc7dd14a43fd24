import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { TOUCH } from '@/config/theme'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

/** The base of whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
const Touchable = ({ style, onPress, ...props }: TouchableProps): ReactElement => (
  <Pressable role="button" onPress={() => onPress()} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...props} />
)

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
})

export default Touchable
