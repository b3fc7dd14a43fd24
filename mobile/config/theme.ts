import { fixedColours, palettes, type Scheme } from '@hvilina/theme'
import { DefaultTheme, type Theme } from '@react-navigation/native'

export const FONTS = { medium: 'Manrope_500Medium', bold: 'Manrope_700Bold', extraBold: 'Manrope_800ExtraBold' } as const

export const TYPE = {
  display: { fontFamily: FONTS.extraBold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
} as const

export const RADIUS = { badge: 8, control: 16, sheet: 26, round: 999 } as const

/** The least height and width of whatever can be tapped. */
export const TOUCH = 48

/** The margin at a screen's sides. */
export const GUTTER = 20

/** The shadow of whatever floats over the map. */
export const FLOATING = { boxShadow: `0 0 0 1px ${fixedColours.rim}, 0 2px 12px ${fixedColours.shadow}` } as const

export const navigationThemeOf = (scheme: Scheme): Theme => {
  const { brand, page, surface, text, line, danger } = palettes[scheme]
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: brand, background: page, card: surface, text, border: line, notification: danger },
  }
}
