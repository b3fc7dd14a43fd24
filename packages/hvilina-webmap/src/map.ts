import type { Point } from '@hvilina/types'
import L from 'leaflet'
import { PANES } from './panes'

interface MapSetup {
  centre: Point
  zoom: number
  /** False for a picture of a map, which lets the page scroll over it. */
  interactive?: boolean
}

const MARGIN_PX = 32
const CLOSEST_FIT_ZOOM = 17

/** An empty map that follows the size of its container. `remove()` ends it. */
export const createMap = (container: HTMLElement, { centre, zoom, interactive = true }: MapSetup): L.Map => {
  const map = L.map(container, {
    center: centre,
    zoom,
    minZoom: 5,
    maxZoom: 19,
    zoomSnap: 0.25,
    zoomControl: false,
    // Fading restyles every new tile in every frame of a pan.
    fadeAnimation: false,
    renderer: L.svg({ padding: 0.5 }),
    dragging: interactive,
    keyboard: interactive,
    boxZoom: interactive,
    touchZoom: interactive,
    doubleClickZoom: interactive,
    scrollWheelZoom: interactive,
  })
  map.attributionControl.setPrefix(false)
  Object.entries(PANES).forEach(([name, zIndex]) => Object.assign(map.createPane(name).style, { zIndex }))
  // Leaflet's panes have z-indexes in the hundreds, which would otherwise cover the page's own sheets and menus.
  Object.assign(container.style, { isolation: 'isolate', fontFamily: 'inherit' })

  const sizes = new ResizeObserver(() => map.invalidateSize())
  sizes.observe(container)
  return map.on('unload', () => sizes.disconnect())
}

/** Brings all the points into view. With none, the view stays. */
export const fitPoints = (map: L.Map, points: Point[]): void => {
  if (points.length > 0) {
    map.fitBounds(L.latLngBounds(points), { padding: [MARGIN_PX, MARGIN_PX], maxZoom: CLOSEST_FIT_ZOOM, animate: false })
  }
}

/** Puts a layer on the map, and returns what takes it off again: the shape of a React effect. */
export const showLayer = (map: L.Map, layer: L.Layer): () => void => {
  layer.addTo(map)
  return () => {
    layer.remove()
  }
}
