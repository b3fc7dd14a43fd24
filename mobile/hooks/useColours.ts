import { type Palette, palettes, type Scheme } from '@hvilina/theme'
import { createContext, use } from 'react'

export const SchemeContext = createContext<Scheme>('light')

export const useScheme = (): Scheme => use(SchemeContext)

const useColours = (): Palette => palettes[useScheme()]

export default useColours
