import { CLASS_GLYPHS, CLASS_TONES, palettes, PIN, type Scheme } from '@hvilina/theme'
import type { CarClass, Point } from '@hvilina/types'
import L from 'leaflet'

// Pins keep their light colours on a dark map too, where their white ring sets them off.
const { light } = palettes

const iconOf = (size: number, drawing: string, iconAnchor?: L.PointTuple): L.DivIcon => L.divIcon({
  html: `<svg viewBox="0 0 ${size} ${size}" aria-hidden="true" style="display:block;overflow:visible">${drawing}</svg>`,
  className: '',
  iconSize: [size, size],
  iconAnchor,
})

const SHADOW = `style="filter:drop-shadow(0 2px 2.5px ${light.text}44)"`

const disc = (size: number, fill: string, ring: string): string =>
  `<circle cx="50%" cy="50%" r="${(size - PIN.ring) / 2}" fill="${fill}" stroke="${ring}" stroke-width="${PIN.ring}" ${SHADOW}/>`

export const carIcon = (carClass: CarClass, size: number, colour: string = light[CLASS_TONES[carClass]]): L.DivIcon => iconOf(
  size,
  `${disc(size, colour, light.surface)}
  <path d="${CLASS_GLYPHS[carClass]}" transform="scale(${size / 42}) translate(9 9)" fill="${light.surface}" fill-rule="evenodd"/>`,
)

export const clusterIcon = (count: number, scheme: Scheme): L.DivIcon => {
  const { surface, line, text } = palettes[scheme]
  return iconOf(
    PIN.clusterSize,
    `${disc(PIN.clusterSize, surface, scheme === 'light' ? surface : line)}
    <text x="50%" y="50%" text-anchor="middle" dominant-baseline="central" font-size="14" font-weight="700" fill="${text}">${count}</text>`,
  )
}

export const positionIcon = (): L.DivIcon =>
  iconOf(48, `<circle cx="50%" cy="50%" r="50%" fill="${light.brand}" opacity=".16"/>${disc(18, light.brand, light.surface)}`)

export const destinationIcon = (): L.DivIcon => iconOf(
  40,
  `<path d="M20 39S7 26 7 15a13 13 0 0 1 26 0c0 11-13 24-13 24z" fill="${light.brand}" stroke="${light.surface}" stroke-width="2" ${SHADOW}/>
  <circle cx="20" cy="15" r="5" fill="${light.surface}"/>`,
  [20, 40],
)

export interface PinLook {
  /** The tooltip. */
  label: string
  carClass?: CarClass
  /** In place of the class's own. */
  colour?: string
}

/** One car that a page is about. */
export const carPin = (point: Point, { label, carClass = 'economy', colour }: PinLook): L.Marker =>
  L.marker(point, { icon: carIcon(carClass, PIN.size, colour), title: label, keyboard: false })
