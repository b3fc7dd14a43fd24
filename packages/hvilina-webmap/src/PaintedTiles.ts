import L from 'leaflet'

const TILE_PX = 256
/** So many rows and columns beyond the view stay painted, for a pan that comes back. */
const KEPT_TILES = 3
/** Once painting has taken this much of a frame, the other tiles wait for the next. */
const FRAME_BUDGET_MS = 6

/** What a tile is painted on, in the tile's own pixels, and its place in the world. */
export interface Sheet {
  context: OffscreenCanvasRenderingContext2D
  origin: L.Point
  /** Tile pixels to a pixel at zoom 0. */
  scale: number
  zoom: number
  /** Screen pixels to a tile pixel: between whole zoom levels Leaflet stretches its tiles. */
  stretch: number
  /** The tile and a margin round it, in pixels at zoom 0. */
  viewWith: (marginPx: number) => L.Bounds
}

/**
 * Tiles that are painted in the browser, a few in each frame. Each is handed over as a finished bitmap, because with no GPU
 * Chromium copies a plain 2D canvas again in every frame of a pan.
 */
export default abstract class PaintedTiles extends L.GridLayer {
  private readonly places = new Map<HTMLElement, L.Coords>()
  private readonly stale = new Map<HTMLElement, L.Coords>()
  private frame = 0

  constructor(options: L.GridLayerOptions) {
    super({ ...options, tileSize: TILE_PX, keepBuffer: KEPT_TILES, updateWhenIdle: false, updateWhenZooming: false })
    this.on('tileunload', ({ tile }) => [this.places, this.stale].forEach((tiles) => tiles.delete(tile)))
  }

  /** Says whether anything lies on the tile. A blank one is hidden, since each one shown costs time in every frame. */
  protected abstract paint(sheet: Sheet): boolean

  override getEvents(): Record<string, L.LeafletEventHandlerFn> {
    return { ...super.getEvents?.(), zoomend: () => this.repaint() }
  }

  /** Each tile keeps its old picture until the new one is ready. */
  protected repaint(): void {
    this.places.forEach((coords, tile) => this.stale.set(tile, coords))
    this.paintSoon()
  }

  protected override createTile(coords: L.Coords): HTMLElement {
    const tile = Object.assign(document.createElement('canvas'), { hidden: true })
    // A tile has a pixel for each of the screen's but seldom lies on whole ones, so smoothing would only blur it, and slowly.
    tile.style.imageRendering = 'pixelated'
    this.places.set(tile, coords)
    this.stale.set(tile, coords)
    this.paintSoon()
    return tile
  }

  private paintSoon(): void {
    this.frame ||= requestAnimationFrame(() => {
      const deadline = performance.now() + FRAME_BUDGET_MS
      this.frame = 0
      for (const [tile, coords] of this.stale) {
        if (performance.now() > deadline) {
          return this.paintSoon()
        }
        this.stale.delete(tile)
        this.paintTile(tile as HTMLCanvasElement, coords)
      }
    })
  }

  private paintTile(tile: HTMLCanvasElement, coords: L.Coords): void {
    const stretch = 2 ** (this._map.getZoom() - Math.round(this._map.getZoom()))
    const size = Math.round(TILE_PX * stretch * devicePixelRatio)
    const context = new OffscreenCanvas(size, size).getContext('2d') as OffscreenCanvasRenderingContext2D
    const origin = coords.multiplyBy(TILE_PX)
    const scale = 2 ** coords.z
    const corner = (offset: number): L.Point => origin.add([offset, offset]).divideBy(scale)
    const viewWith = (marginPx: number): L.Bounds => L.bounds(corner(-marginPx), corner(TILE_PX + marginPx))

    context.scale(size / TILE_PX, size / TILE_PX)
    const hidden = !this.paint({ context, origin, scale, zoom: coords.z, stretch, viewWith })
    Object.assign(tile, { width: size, height: size, hidden })
    tile.getContext('bitmaprenderer')?.transferFromImageBitmap(context.canvas.transferToImageBitmap())
  }
}
