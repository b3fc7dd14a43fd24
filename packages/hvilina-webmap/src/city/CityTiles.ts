import type { MapColours } from '@hvilina/theme'
import L from 'leaflet'
import type { Figure, FiguresByPen } from './figures'
import { widthAt } from './pens'

const TILE_PX = 512
/** Canvas pixels to a CSS pixel: sharp on dense screens, and between whole zoom levels on others. */
const DENSITY = 2
/** How far a wide line or a name reaches beyond its figure. */
const REACH_PX = 80

/** A tile's canvas and its place in the world. */
interface Sheet {
  context: CanvasRenderingContext2D
  origin: L.Point
  scale: number
}

const trace = ({ context, origin, scale }: Sheet, figures: Figure[]): void => {
  context.beginPath()
  for (const path of figures.flatMap(({ paths }) => paths)) {
    path.forEach(({ x, y }, index) => context[index === 0 ? 'moveTo' : 'lineTo'](x * scale - origin.x, y * scale - origin.y))
  }
}

const paintPoint = ({ context, origin, scale }: Sheet, { bounds, name }: Figure, colours: MapColours): void => {
  const { x, y } = bounds.getCenter().multiplyBy(scale).subtract(origin)
  Object.assign(context, { lineWidth: 3, strokeStyle: colours.land })
  context.beginPath()
  context.roundRect(x - 4, y - 4, 8, 8, 2.5)
  context.stroke()
  context.fill()
  context.strokeText(name, x, y + 17)
  context.fillText(name, x, y + 17)
}

/** Paints GeoJSON onto canvas tiles, so that panning moves finished pictures and draws only what comes into view. */
export default class CityTiles extends L.GridLayer {
  constructor(private readonly figures: FiguresByPen, private readonly colours: MapColours, options: L.GridLayerOptions) {
    super({ ...options, pane: 'city', tileSize: TILE_PX, updateWhenIdle: false, updateWhenZooming: false })
  }

  protected override createTile(coords: L.Coords): HTMLElement {
    const canvas = Object.assign(document.createElement('canvas'), { width: TILE_PX * DENSITY, height: TILE_PX * DENSITY })
    const context = canvas.getContext('2d')
    if (context) {
      context.scale(DENSITY, DENSITY)
      Object.assign(context, { lineCap: 'round', lineJoin: 'round', textAlign: 'center', font: '11px "Manrope Variable", sans-serif' })
      this.paint({ context, origin: coords.multiplyBy(TILE_PX), scale: 2 ** coords.z }, coords.z)
    }
    return canvas
  }

  private paint(sheet: Sheet, zoom: number): void {
    const { context, origin, scale } = sheet
    const corner = (offset: number): L.Point => origin.add([offset, offset]).divideBy(scale)
    const view = L.bounds(corner(-REACH_PX), corner(TILE_PX + REACH_PX))

    for (const [pen, figures] of this.figures) {
      const visible = zoom < pen.fromZoom ? [] : figures.filter(({ bounds }) => view.intersects(bounds))
      const ofForm = (form: Figure['form']): Figure[] => visible.filter((figure) => figure.form === form)
      const colour = this.colours[pen.colour]
      Object.assign(context, { fillStyle: colour, strokeStyle: colour, lineWidth: widthAt(pen, zoom) })

      for (const area of ofForm('area')) {
        trace(sheet, [area])
        context.fill('evenodd')
      }
      trace(sheet, ofForm('line'))
      context.stroke()
      ofForm('point').forEach((point) => paintPoint(sheet, point, this.colours))
    }
  }
}
