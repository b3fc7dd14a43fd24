export type Scheme = 'light' | 'dark'

const light = {
  brand: '#2B54E6',
  brandTint: '#ECF0FE',
  onBrand: '#FFFFFF',
  text: '#121829',
  muted: '#5D6579',
  page: '#F4F6FA',
  surface: '#FFFFFF',
  line: '#E3E6EE',
  /** The edge of a control, at 3:1 to the surface. */
  outline: '#868EA3',
  success: '#087A52',
  successTint: '#E0F5EC',
  warning: '#A85207',
  warningTint: '#FDF0E1',
  premium: '#6B35C4',
  premiumTint: '#F0E9FB',
  danger: '#C22935',
  dangerTint: '#FDECEE',
}

export type Palette = typeof light

const dark: Palette = {
  brand: '#7C9BFF',
  brandTint: '#252F52',
  onBrand: '#121829',
  text: '#F1F3F9',
  muted: '#A3ACC2',
  page: '#171C2C',
  surface: '#20263A',
  line: '#313A56',
  outline: '#737D99',
  success: '#4FD1A0',
  successTint: '#153A2F',
  warning: '#F5A95B',
  warningTint: '#402D19',
  premium: '#BB9AF7',
  premiumTint: '#32274F',
  danger: '#FF8A93',
  dangerTint: '#45222B',
}

/** The colours that carry a meaning. Each has a tint to stand on. */
export type Tone = 'brand' | 'success' | 'warning' | 'premium' | 'danger'

export const palettes: Record<Scheme, Palette> = { light, dark }

/** The palette colour of each car class. */
export const CLASS_TONES = { economy: 'success', comfort: 'warning', premium: 'premium' } as const

/** What looks the same in both schemes. */
export const fixedColours = {
  white: '#FFFFFF',
  ink: '#121829',
  scrim: 'rgba(10, 14, 26, 0.55)',
  shadow: 'rgba(18, 24, 41, 0.16)',
  /** Sets a dark surface off from a dark map, where a shadow can't. */
  rim: 'rgba(255, 255, 255, 0.12)',
  star: '#F2A60D',
  carBody: '#FBFCFE',
  carEdge: '#C5CBDA',
  carGlass: '#27304A',
  headlight: '#FFD166',
  tailLight: '#EF4B55',
} as const
