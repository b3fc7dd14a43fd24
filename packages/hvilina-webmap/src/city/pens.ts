import type { MapColours } from '@hvilina/theme'

export interface Pen {
  colour: keyof MapColours
  /** The width of a line at zoom 14, in pixels. */
  width: number
  fromZoom: number
}

/** In the order of painting. */
export const PENS = {
  green: { colour: 'green', width: 2, fromZoom: 8 },
  stream: { colour: 'water', width: 1.6, fromZoom: 12 },
  water: { colour: 'water', width: 5, fromZoom: 8 },
  driveway: { colour: 'street', width: 1, fromZoom: 15 },
  lane: { colour: 'street', width: 2, fromZoom: 11 },
  street: { colour: 'street', width: 3.4, fromZoom: 10 },
  mainStreet: { colour: 'street', width: 5.2, fromZoom: 9 },
  avenue: { colour: 'avenue', width: 7.5, fromZoom: 0 },
  station: { colour: 'label', width: 3, fromZoom: 16 },
} as const satisfies Record<string, Pen>

/** By OpenStreetMap's `highway` classes. Any other road is a lane. */
export const ROAD_PENS: Partial<Record<string, Pen>> = {
  motorway: PENS.avenue,
  trunk: PENS.avenue,
  primary: PENS.avenue,
  secondary: PENS.mainStreet,
  tertiary: PENS.street,
  service: PENS.driveway,
}

/** Lines widen more slowly than the ground does, so a city reads from afar and streets don't swallow it up close. */
export const widthAt = ({ width }: Pen, zoom: number): number => Math.max(width / 5, width * 1.55 ** (zoom - 14))
