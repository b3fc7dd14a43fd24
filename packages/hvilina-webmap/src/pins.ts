import { DESTINATION_PIN, drawCarPin, palettes, PIN, pinDisc, type PinDrawing, POSITION_PIN, type Scheme } from '@hvilina/theme'
import type { CarClass, Point } from '@hvilina/types'
import L from 'leaflet'

const iconOf = ({ size, svg }: PinDrawing, iconAnchor?: L.PointTuple): L.DivIcon => L.divIcon({
  html: `<svg viewBox="0 0 ${size} ${size}" aria-hidden="true" style="display:block;overflow:visible">${svg}</svg>`,
  className: '',
  iconSize: [size, size],
  iconAnchor,
})

export const carIcon = (carClass: CarClass, size: number, colour?: string): L.DivIcon => iconOf(drawCarPin(carClass, size, colour))

export const clusterIcon = (count: number, scheme: Scheme): L.DivIcon => {
  const { surface, line, text } = palettes[scheme]
  return iconOf({
    size: PIN.clusterSize,
    svg: `${pinDisc(PIN.clusterSize, surface, scheme === 'light' ? surface : line)}
      <text x="50%" y="50%" text-anchor="middle" dominant-baseline="central" font-size="14" font-weight="700" fill="${text}">${count}</text>`,
  })
}

export const positionIcon = (): L.DivIcon => iconOf(POSITION_PIN)

export const destinationIcon = (): L.DivIcon => iconOf(DESTINATION_PIN, [DESTINATION_PIN.size / 2, DESTINATION_PIN.size])

interface PinLook {
  /** The tooltip. */
  label: string
  carClass?: CarClass
  /** In place of the class's own. */
  colour?: string
}

/** One car that a page is about. */
export const carPin = (point: Point, { label, carClass = 'economy', colour }: PinLook): L.Marker =>
  L.marker(point, { icon: carIcon(carClass, PIN.size, colour), title: label, keyboard: false })
