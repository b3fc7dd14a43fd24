import createIconSet from '@expo/vector-icons/createIconSet'
import type { Palette } from '@hvilina/theme'
import type { ReactElement } from 'react'
import glyphs from '@/assets/fonts/icons.json'
import font from '@/assets/fonts/icons.ttf'
import useColours from '@/hooks/useColours'

/** The Material Community icons that the app holds. `npm run fonts -w mobile -- <name>` adds one. */
export type IconName = keyof typeof glyphs

export const Glyph = createIconSet<IconName, 'HvilinaIcons'>(glyphs, 'HvilinaIcons', font)

interface IconProps {
  name: IconName
  size?: number
  tone?: keyof Palette
}

/** Screen readers pass over it: the text beside it, or its button's label, says the same. */
const Icon = ({ name, size = 22, tone = 'text' }: IconProps): ReactElement => (
  <Glyph name={name} size={size} color={useColours()[tone]} aria-hidden />
)

export default Icon
