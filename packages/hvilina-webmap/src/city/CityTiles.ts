import type { MapColours } from '@hvilina/theme'
import type L from 'leaflet'
import PaintedTiles, { type Sheet } from '../PaintedTiles'
import type { Figure, FiguresByPen } from './figures'
import { widthAt } from './pens'

/** How far a wide line or a name reaches beyond its figure. */
const REACH_PX = 80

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
export default class CityTiles extends PaintedTiles {
  constructor(private readonly figures: FiguresByPen, private readonly colours: MapColours, options: L.GridLayerOptions) {
    super({ ...options, pane: 'city' })
  }

  protected override paint(sheet: Sheet): boolean {
    const { context, zoom, viewWith } = sheet
    const view = viewWith(REACH_PX)
    Object.assign(context, { lineCap: 'round', lineJoin: 'round', textAlign: 'center', font: '11px "Manrope Variable", sans-serif' })

    const strokes = [...this.figures]
      .map(([pen, figures]) => ({ pen, visible: zoom < pen.fromZoom ? [] : figures.filter(({ bounds }) => view.intersects(bounds)) }))
      .filter(({ visible }) => visible.length > 0)
    for (const { pen, visible } of strokes) {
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
    return strokes.length > 0
  }
}
