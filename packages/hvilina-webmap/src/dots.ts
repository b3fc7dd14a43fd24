import { palettes, type Scheme } from '@hvilina/theme'
import type { Point } from '@hvilina/types'
import L from 'leaflet'
import { textElement } from './elements'
import PaintedTiles, { type Sheet } from './PaintedTiles'

interface DotStyle<Dot> {
  scheme: Scheme
  colourOf: (dot: Dot) => string
  /** Shown on hover. */
  labelOf: (dot: Dot) => string
  onPick: (dot: Dot) => void
}

/** A dot and its place in pixels at zoom 0. */
interface Projected<Dot> {
  dot: Dot
  at: L.Point
}

/** No dot has a larger radius, and the pointer finds one from this far. */
const REACH_PX = 8

/** Dots grow a little as the map comes closer. */
const radiusAt = (zoom: number): number => Math.min(REACH_PX, Math.max(4, zoom - 7.25))

/** A whole fleet on painted tiles. A Leaflet shape for each car is too slow with thousands. */
export class Dots<Dot extends Point> extends PaintedTiles {
  private readonly tooltip = L.tooltip({ direction: 'top', offset: [0, -4] })
  private dots: Projected<Dot>[] = []

  constructor(private readonly style: DotStyle<Dot>) {
    super({ pane: 'markerPane', maxZoom: 19 })
    this.on('remove', () => this.tooltip.remove())
  }

  show(dots: Dot[]): void {
    this.dots = dots.map((dot) => ({ dot, at: L.CRS.EPSG3857.latLngToPoint(dot, 0) }))
    this.repaint()
  }

  override getEvents(): Record<string, L.LeafletEventHandlerFn> {
    const own: L.LeafletEventHandlerFnMap = {
      mousemove: ({ latlng, originalEvent }) => this.label(originalEvent.buttons ? undefined : this.dotNear(latlng)),
      mouseout: () => this.label(undefined),
      click: ({ latlng }) => {
        const dot = this.dotNear(latlng)
        return dot && this.style.onPick(dot)
      },
    }
    return { ...super.getEvents(), ...own as Record<string, L.LeafletEventHandlerFn> }
  }

  protected override paint({ context, origin, scale, zoom, stretch, viewWith }: Sheet): boolean {
    const radius = radiusAt(zoom) / stretch
    const disc = ({ x, y }: L.Point, share: number, colour: string): void => {
      context.fillStyle = colour
      context.beginPath()
      context.arc(x * scale - origin.x, y * scale - origin.y, radius * share, 0, 2 * Math.PI)
      context.fill()
    }
    const dots = this.dotsIn(viewWith(radius))
    for (const { dot, at } of dots) {
      disc(at, 1, palettes[this.style.scheme].surface)
      disc(at, 0.75, this.style.colourOf(dot))
    }
    return dots.length > 0
  }

  private dotsIn(view: L.Bounds): Projected<Dot>[] {
    return this.dots.filter(({ at }) => view.contains(at))
  }

  private dotNear(place: L.LatLng): Dot | undefined {
    const pointer = this._map.project(place, 0)
    const reach = L.point(REACH_PX, REACH_PX).divideBy(2 ** this._map.getZoom())
    return this.dotsIn(L.bounds(pointer.subtract(reach), pointer.add(reach)))
      .sort((a, b) => a.at.distanceTo(pointer) - b.at.distanceTo(pointer))[0]?.dot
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
