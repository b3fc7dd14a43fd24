import { palettes, type Scheme } from '@hvilina/theme'
import type { Point, Zone, ZoneKind } from '@hvilina/types'
import L from 'leaflet'

export const zoneStyle = (kind: ZoneKind, scheme: Scheme): L.PathOptions => {
  const { brand, muted, danger } = palettes[scheme]
  return {
    start_finish: { color: brand, weight: 1.5, fillOpacity: 0.035 },
    travel: { color: muted, weight: 1.5, dashArray: '6 6', fill: false },
    no_parking: { color: danger, weight: 1.5, dashArray: '4 4', fillOpacity: 0.14 },
  }[kind]
}

/** Zones as a backdrop: clicks go through them. */
export const zonesLayer = (zones: Pick<Zone, 'kind' | 'polygon'>[], scheme: Scheme): L.FeatureGroup => {
  const shapes = zones.flatMap(({ kind, polygon }) => {
    const draw = (style: L.PathOptions): L.Layer => L.geoJSON(polygon, { ...zoneStyle(kind, scheme), ...style, interactive: false })
    return kind === 'start_finish' ? [draw({ stroke: false, pane: 'shade' }), draw({ fill: false })] : [draw({})]
  })
  return L.featureGroup(shapes).on('add', ({ target }) => target.bringToBack())
}

/** The way that a trip took, with a ring where it began. */
export const trackLayer = (points: Point[], scheme: Scheme): L.Layer => {
  const stroke = { color: palettes[scheme].brand, weight: 4.5, interactive: false }
  const ring = { ...stroke, radius: 6.5, fillColor: palettes.light.surface, fillOpacity: 1 }
  return L.layerGroup([L.polyline(points, stroke), ...points.slice(0, 1).map((start) => L.circleMarker(start, ring))])
}

/** A straight dotted line, for a way that is not known. */
export const dottedLayer = (points: Point[], scheme: Scheme): L.Layer =>
  L.polyline(points, { color: palettes[scheme].brand, weight: 4, dashArray: '0.5 8', interactive: false })
