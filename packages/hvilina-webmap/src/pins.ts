import { palettes } from '@hvilina/theme'
import type { Point } from '@hvilina/types'
import L from 'leaflet'

export interface PinLook {
  colour: string
  /** What a screen reader says, and the tooltip. */
  label: string
}

const PIN_PX = 32
const WHITE = palettes.light.surface

/** A car seen from the front, on a 32 × 32 square. */
const CAR_GLYPH = 'M12 9.5h8q1 0 1.4 1l1.6 4.5v6.5q0 1-1 1h-1q-1 0-1-1v-.7h-8v.7q0 1-1 1h-1q-1 0-1-1V15l1.6-4.5q.4-1 1.4-1z'
  + 'm.2 1.4-1.2 3.4h10l-1.2-3.4zM11.9 16.4a1.1 1.1 0 1 0 .01 0zm8.2 0a1.1 1.1 0 1 0 .01 0z'

/** One car that the page is about. */
export const carPin = (point: Point, { colour, label }: PinLook): L.Marker => {
  const html = `<svg viewBox="0 0 32 32" aria-hidden="true" style="filter:drop-shadow(0 2px 3px ${palettes.light.text}55)">
    <circle cx="16" cy="16" r="14.5" fill="${colour}" stroke="${WHITE}" stroke-width="2.5"/>
    <path d="${CAR_GLYPH}" fill="${WHITE}" fill-rule="evenodd"/>
  </svg>`
  return L.marker(point, { icon: L.divIcon({ html, className: '', iconSize: [PIN_PX, PIN_PX] }), title: label, keyboard: false })
}
