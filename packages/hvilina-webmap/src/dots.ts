import { palettes, type Scheme } from '@hvilina/theme'
import type { Point } from '@hvilina/types'
import L from 'leaflet'
import { textElement } from './elements'

export interface Dot extends Point {
  id: string
  colour: string
  /** Shown on hover. */
  label: string
}

export interface Dots {
  layer: L.Layer
  /** Makes the layer show exactly these. Only dots that changed are drawn again. */
  show: (dots: Dot[]) => void
}

/** A whole fleet on the map's canvas. */
export const createDots = (scheme: Scheme, onPick: (id: string) => void): Dots => {
  const style = { radius: 4.5, weight: 1.2, color: palettes[scheme].surface, fillOpacity: 1, bubblingMouseEvents: false }
  const layer = L.layerGroup()
  const drawn = new Map<string, { dot: Dot, marker: L.CircleMarker }>()

  const add = (dot: Dot): L.CircleMarker => L.circleMarker(dot, { ...style, fillColor: dot.colour })
    .bindTooltip(() => textElement(drawn.get(dot.id)?.dot.label ?? ''), { direction: 'top' })
    .on('click', () => onPick(dot.id))
    .addTo(layer)

  const draw = (dot: Dot): void => {
    const { dot: before, marker } = drawn.get(dot.id) ?? { dot, marker: add(dot) }
    if (dot.lat !== before.lat || dot.lng !== before.lng) {
      marker.setLatLng(dot)
    }
    if (dot.colour !== before.colour) {
      marker.setStyle({ fillColor: dot.colour })
    }
    drawn.set(dot.id, { dot, marker })
  }

  const show = (dots: Dot[]): void => {
    const wanted = new Set(dots.map(({ id }) => id))
    for (const [id, { marker }] of drawn) {
      if (!wanted.has(id)) {
        layer.removeLayer(marker)
        drawn.delete(id)
      }
    }
    dots.forEach(draw)
  }

  return { layer, show }
}
