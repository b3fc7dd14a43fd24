import { mapColours, type Scheme } from '@hvilina/theme'
import L from 'leaflet'
import CityTiles from './city/CityTiles'
import { type CityLayer, figuresOf } from './city/figures'
import { textElement } from './elements'

export interface BaseMap {
  layers: CityLayer[]
  /** A `{z}/{x}/{y}` address on the operator's own tile server, drawn in place of the layers. */
  tileUrl?: string | null
  /** Plain text. */
  attribution?: string | null
}

/** The ground under everything else. */
export const baseLayer = ({ layers, tileUrl, attribution }: BaseMap, scheme: Scheme): L.Layer => {
  const colours = mapColours[scheme]
  const options = { attribution: textElement(attribution ?? '').innerHTML, maxZoom: 19 }
  const layer = tileUrl ? L.tileLayer(tileUrl, options) : new CityTiles(figuresOf(layers), colours, options)

  return layer.on('add', () => {
    const container = layer.getPane()?.closest<HTMLElement>('.leaflet-container')
    const credit = container?.querySelector<HTMLElement>('.leaflet-control-attribution')
    container?.style.setProperty('background', colours.land)
    credit?.setAttribute('style', `background:${colours.land};color:${colours.label};font-size:10px;margin:4px 8px;border-radius:4px`)
  })
}
