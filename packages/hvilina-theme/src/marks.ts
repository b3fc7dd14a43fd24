/** The logo on a 48 × 48 tile: a filled map pin, and clock hands stroked over it in the tile's colour. */
export const LOGO = {
  size: 48,
  radius: 13,
  pin: 'M24 8c-7.2 0-13 5.7-13 12.8C11 30 24 41 24 41s13-11 13-20.2C37 13.7 31.2 8 24 8z',
  hands: 'M24 14v7l4.5 3',
  handsWidth: 2.8,
} as const

/** Each class has a shape besides its colour: a car from the front, a car from the side, a crown. 24 × 24, filled even-odd. */
export const CLASS_GLYPHS = {
  economy: 'M7 4.5h10a2 2 0 0 1 1.9 1.4L21 12v6.5a1 1 0 0 1-1 1h-1.5a1 1 0 0 1-1-1v-1h-11v1a1 1 0 0 1-1 1H4a1 1 0 0 1-1-1V12l2.1-6.1A2 2 0 0 1 7 4.5zm0 2-1.3 4h12.6L17 6.5zM5.5 14a1.4 1.4 0 1 0 2.8 0 1.4 1.4 0 0 0-2.8 0zm10.2 0a1.4 1.4 0 1 0 2.8 0 1.4 1.4 0 0 0-2.8 0z',
  comfort: 'M7 6h7a2 2 0 0 1 1.5.7L18.5 10l3 .8A2 2 0 0 1 23 12.7V15a1 1 0 0 1-1 1h-.7a3.6 3.6 0 1 0-7.2 0H9.9a3.6 3.6 0 1 0-7.2 0H2a1 1 0 0 1-1-1v-3.5A1.5 1.5 0 0 1 2.5 10l2.9-3.3A2 2 0 0 1 7 6zm0 1.6L5 10h4.7V7.6zm4.2 0V10h5L14 7.6zM3.8 16a2.5 2.5 0 1 0 5 0 2.5 2.5 0 0 0-5 0zm11.4 0a2.5 2.5 0 1 0 5 0 2.5 2.5 0 0 0-5 0z',
  premium: 'M12 3.5l4 6.5 5.5-4-2 10h-15l-2-10L8 10zM4.5 17.5h15v1a1 1 0 0 1-1 1h-13a1 1 0 0 1-1-1z',
} as const

/** The diameters of the round map pins, in px, with their white ring. */
export const PIN = { size: 32, chosenSize: 44, clusterSize: 36, ring: 2.5 } as const
