import type { Scheme } from './palette'

const light = { land: '#ECEFF4', water: '#BFD9F5', green: '#D8EBD9', street: '#FFFFFF', avenue: '#FDF1CF', label: '#5D6579' }

export type MapColours = typeof light

export const mapColours: Record<Scheme, MapColours> = {
  light,
  dark: { land: '#161B2B', water: '#172C4D', green: '#182A28', street: '#2B3350', avenue: '#3F4668', label: '#A3ACC2' },
}
