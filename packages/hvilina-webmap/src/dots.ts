import { palettes, type Scheme } from '@hvilina/theme'
import type { Point } from '@hvilina/types'
import L from 'leaflet'
import { textElement } from './elements'
import { paintTile } from './paintTile'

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

const TILE_PX = 192
/** Canvas pixels to a CSS pixel. */
const DENSITY = 2
/** No dot is wider, and the pointer finds one from half as far. */
const WIDEST_PX = 16
const DOTS_PER_FRAME = 200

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

/**
 * A whole fleet, stamped onto canvas tiles. Panning moves finished pictures, and new positions are painted one tile a frame,
 * so no frame has to draw thousands of cars.
 */
export class Dots<Dot extends Point> extends L.GridLayer {
  private readonly tooltip = L.tooltip({ direction: 'top', offset: [0, -4] })
  private readonly tiles = new Map<HTMLCanvasElement, L.Coords>()
  private readonly stale = new Set<HTMLCanvasElement>()
  private dots: Projected<Dot>[] = []
  private frame = 0

  constructor(private readonly style: DotStyle<Dot>) {
    super({ pane: 'markerPane', tileSize: TILE_PX, maxZoom: 19, updateWhenIdle: false, updateWhenZooming: false })
    this.on('tileunload', ({ tile }: { tile: HTMLElement }) => this.tiles.delete(tile as HTMLCanvasElement))
    this.on('remove', () => this.tooltip.remove())
  }

  show(dots: Dot[]): void {
    this.dots = dots.map((dot) => ({ dot, at: L.CRS.EPSG3857.latLngToPoint(dot, 0) }))
    this.repaint(this.tiles.keys())
  }

  override getEvents(): Record<string, L.LeafletEventHandlerFn> {
    const own: L.LeafletEventHandlerFnMap = {
      zoomend: () => this.repaint(this.tiles.keys()),
      mousemove: ({ latlng, originalEvent }) => this.label(originalEvent.buttons ? undefined : this.dotNear(latlng)),
      mouseout: () => this.label(undefined),
      click: ({ latlng }) => {
        const dot = this.dotNear(latlng)
        return dot && this.style.onPick(dot)
      },
    }
    return { ...super.getEvents?.(), ...own as Record<string, L.LeafletEventHandlerFn> }
  }

  protected override createTile(coords: L.Coords): HTMLElement {
    const tile = Object.assign(document.createElement('canvas'), { width: TILE_PX * DENSITY, height: TILE_PX * DENSITY })
    this.tiles.set(tile, coords)
    this.repaint([tile])
    return tile
  }

  private repaint(tiles: Iterable<HTMLCanvasElement>): void {
    [...tiles].forEach((tile) => this.stale.add(tile))
    this.frame ||= requestAnimationFrame(() => this.paintNext())
  }

  /** Tiles with few dots share a frame. */
  private paintNext(): void {
    this.frame = 0
    let stamped = 0
    for (const tile of this.stale) {
      if (stamped > DOTS_PER_FRAME) {
        return this.repaint([])
      }
      const coords = this.tiles.get(tile)
      stamped += coords ? this.paint(tile, coords) : 0
      this.stale.delete(tile)
    }
  }

  /** Returns how many dots the tile holds. */
  private paint(tile: HTMLCanvasElement, coords: L.Coords): number {
    const { scheme, colourOf } = this.style
    const zoom = this._map.getZoom()
    const scale = 2 ** coords.z
    const origin = coords.multiplyBy(TILE_PX)
    // Dots grow a little as the map comes closer. Between whole zoom levels Leaflet stretches the tile, which is undone here.
    const size = Math.ceil(Math.min(WIDEST_PX, Math.max(9, 2 * zoom - 14)) * DENSITY * 2 ** (Math.round(zoom) - zoom))
    const dots = this.dotsAround(origin.add([TILE_PX / 2, TILE_PX / 2]).divideBy(scale), (TILE_PX / 2 + WIDEST_PX) / scale)

    const stamps: Record<string, HTMLCanvasElement> = {}
    // On whole pixels a stamp is copied, not resampled.
    const edgeOf = (centre: number): number => Math.round(centre * DENSITY - size / 2)
    paintTile(tile, (context) => dots.forEach(({ dot, at }) => {
      const colour = colourOf(dot)
      stamps[colour] ??= stampOf(colour, palettes[scheme].surface, size)
      context.drawImage(stamps[colour], edgeOf(at.x * scale - origin.x), edgeOf(at.y * scale - origin.y))
    }))
    return dots.length
  }

  private dotsAround({ x, y }: L.Point, reach: number): Projected<Dot>[] {
    return this.dots.filter(({ at }) => Math.abs(at.x - x) <= reach && Math.abs(at.y - y) <= reach)
  }

  private dotNear(place: L.LatLng): Dot | undefined {
    const pointer = this._map.project(place, 0)
    return this.dotsAround(pointer, WIDEST_PX / 2 / 2 ** this._map.getZoom())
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
