import { type Palette, palettes, type Scheme } from '@hvilina/theme'
import { useTheme } from 'react-native-paper'

export const useScheme = (): Scheme => (useTheme().dark ? 'dark' : 'light')

const useColours = (): Palette => palettes[useScheme()]

export default useColours
