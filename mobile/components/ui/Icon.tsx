import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { Palette } from '@hvilina/theme'
import type { ReactElement } from 'react'
import useColours from '@/hooks/useColours'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  tone?: keyof Palette
}

/** Screen readers pass over it: the text beside it, or its button's label, says the same. */
const Icon = ({ name, size = 22, tone = 'text' }: IconProps): ReactElement => (
  <MaterialCommunityIcons name={name} size={size} color={useColours()[tone]} aria-hidden />
)

export default Icon
