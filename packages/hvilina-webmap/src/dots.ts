import { palettes, type Scheme } from '@hvilina/theme'
import type { Point } from '@hvilina/types'
import L from 'leaflet'
import { textElement } from './elements'

export interface DotStyle<Dot> {
  scheme: Scheme
  colourOf: (dot: Dot) => string
  /** Shown on hover. */
  labelOf: (dot: Dot) => string
  onPick: (dot: Dot) => void
}

/** How far the canvas reaches beyond each edge of the view, as a share of it: a pan uncovers dots that are already painted. */
const OVERHANG = 0.4
/** How near the pointer must come to a dot, in pixels. */
const REACH_PX = 8

const sizeAt = (zoom: number): number => Math.round(Math.min(16, Math.max(9, 2 * zoom - 14)))

const stampOf = (fill: string, ring: string, size: number): HTMLCanvasElement => {
  const stamp = Object.assign(document.createElement('canvas'), { width: size, height: size })
  const context = stamp.getContext('2d') as CanvasRenderingContext2D
  for (const [colour, share] of [[ring, 0.5], [fill, 0.39]] as const) {
    context.fillStyle = colour
    context.beginPath()
    context.arc(size / 2, size / 2, size * share, 0, 2 * Math.PI)
    context.fill()
  }
  return stamp
}

/** A whole fleet stamped onto one canvas. A Leaflet shape for each car is too slow with thousands. */
export class Dots<Dot extends Point> extends L.Layer {
  private readonly canvas = L.DomUtil.create('canvas', 'leaflet-image-layer leaflet-zoom-animated')
  private readonly tooltip = L.tooltip({ direction: 'top', offset: [0, -4] })
  private dots: Dot[] = []
  /** The dots on the canvas, each with its layer point. */
  private painted: [Dot, L.Point][] = []
  /** Where the canvas begins, and the zoom that it was painted at. */
  private corner = { place: L.latLng(0, 0), zoom: 0 }

  constructor(private readonly style: DotStyle<Dot>) {
    super()
  }

  show(dots: Dot[]): void {
    this.dots = dots
    if (this._map) {
      this.paint()
    }
  }

  override onAdd(): this {
    this.getPane('markerPane')?.append(this.canvas)
    this.paint()
    return this
  }

  override onRemove(): this {
    this.canvas.remove()
    this.tooltip.remove()
    return this
  }

  override getEvents(): Record<string, L.LeafletEventHandlerFn> {
    return {
      moveend: () => this.paint(),
      zoom: () => this.stretch(this._map.getCenter(), this._map.getZoom()),
      zoomanim: (event) => this.stretch((event as L.ZoomAnimEvent).center, (event as L.ZoomAnimEvent).zoom),
      mousemove: (event) => this.label((event as L.LeafletMouseEvent).originalEvent.buttons ? undefined : this.dotUnder(event)),
      mouseout: () => this.label(undefined),
      click: (event) => {
        const dot = this.dotUnder(event)
        return dot && this.style.onPick(dot)
      },
    }
  }

  private paint(): void {
    const { _map: map, canvas, style } = this
    const origin = map.containerPointToLayerPoint(map.getSize().multiplyBy(-OVERHANG)).round()
    const extent = map.getSize().multiplyBy(1 + 2 * OVERHANG).round()
    const area = L.latLngBounds(map.layerPointToLatLng(origin), map.layerPointToLatLng(origin.add(extent)))
    this.corner = { place: area.getNorthWest(), zoom: map.getZoom() }
    this.painted = this.dots
      .filter(({ lat, lng }) => area.contains(L.latLng(lat, lng)))
      .map((dot) => [dot, map.latLngToLayerPoint(dot)])

    Object.assign(canvas, { width: extent.x * devicePixelRatio, height: extent.y * devicePixelRatio })
    Object.assign(canvas.style, { width: `${extent.x}px`, height: `${extent.y}px` })
    L.DomUtil.setPosition(canvas, origin)

    const context = canvas.getContext('2d')
    const size = Math.round(sizeAt(map.getZoom()) * devicePixelRatio)
    const stamps: Record<string, HTMLCanvasElement> = {}
    // On whole pixels a stamp is copied, not resampled.
    const edge = (centre: number): number => Math.round(centre * devicePixelRatio - size / 2)
    for (const [dot, { x, y }] of this.painted) {
      const colour = style.colourOf(dot)
      stamps[colour] ??= stampOf(colour, palettes[style.scheme].surface, size)
      context?.drawImage(stamps[colour], edge(x - origin.x), edge(y - origin.y))
    }
  }

  /** During a zoom the last picture is scaled along with the map. */
  private stretch(centre: L.LatLng, zoom: number): void {
    const { _map: map, canvas, corner } = this
    const inView = map.project(corner.place, zoom).subtract(map.project(centre, zoom)).add(map.getSize().divideBy(2))
    L.DomUtil.setTransform(canvas, map.containerPointToLayerPoint(inView), map.getZoomScale(zoom, corner.zoom))
  }

  private dotUnder(event: L.LeafletEvent): Dot | undefined {
    const gap = ([, point]: [Dot, L.Point]): number => point.distanceTo((event as L.LeafletMouseEvent).layerPoint)
    return this.painted.filter((entry) => gap(entry) <= REACH_PX).sort((a, b) => gap(a) - gap(b))[0]?.[0]
  }

  private label(dot: Dot | undefined): void {
    this._map.getContainer().style.cursor = dot ? 'pointer' : ''
    if (dot) {
      this.tooltip.setLatLng(dot).setContent(textElement(this.style.labelOf(dot))).addTo(this._map)
    } else {
      this.tooltip.remove()
    }
  }
}
