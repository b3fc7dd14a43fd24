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
  success: '#4FD1A0',
  successTint: '#153A2F',
  warning: '#F5A95B',
  warningTint: '#402D19',
  premium: '#BB9AF7',
  premiumTint: '#32274F',
  danger: '#FF8A93',
  dangerTint: '#45222B',
}

export const palettes: Record<Scheme, Palette> = { light, dark }

/** The palette colour of each car class. */
export const CLASS_TONES = { economy: 'success', comfort: 'warning', premium: 'premium' } as const
