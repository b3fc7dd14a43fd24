/** The logo on a 48 × 48 tile: a filled map pin, and clock hands stroked over it in the tile's colour. */
export const LOGO = {
  size: 48,
  radius: 13,
  pin: 'M24 8c-7.2 0-13 5.7-13 12.8C11 30 24 41 24 41s13-11 13-20.2C37 13.7 31.2 8 24 8z',
  hands: 'M24 14v7l4.5 3',
  handsWidth: 2.8,
} as const
