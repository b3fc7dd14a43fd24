import L from 'leaflet'
// Geoman extends the global that Leaflet sets, so it must come second.
import '@geoman-io/leaflet-geoman-free'
import '@geoman-io/leaflet-geoman-free/dist/leaflet-geoman.css'
import type { Area } from '@hvilina/types'
import { useEffectEvent, useLayoutEffect, useState } from 'react'
import { colours } from '@/config/theme'
import { useMap } from '@/context/MapContext'
import { language } from '@/utils/language'

// Otherwise Geoman gives an editor to every shape on every map.
L.PM.setOptIn(true)
// Its handles are markers that answer only to a pointer, so they must not pose as buttons for the keyboard.
L.Marker.mergeOptions({ keyboard: false })

const INK = { color: colours.premium, weight: 2.5, fillOpacity: 0.12 }
/** A border has thousands of corners. Only those nearest the pointer get a handle. */
const MOST_HANDLES = 120

const geomanOf = (map: L.Map): L.PM.PMMap => {
  L.Util.setOptions(map, { pmIgnore: false })
  L.PM.reInitLayer(map as L.Evented as L.Layer)
  map.pm.setLang(language)
  return map.pm
}

const areaOf = (shape: L.Layer): Area => (shape as L.Polygon).toGeoJSON().geometry as Area

/** Lets the operator draw one outline on the map. */
export const OutlinePen = ({ onDrawn }: { onDrawn: (outline: Area) => void }): null => {
  const map = useMap()
  const report = useEffectEvent(onDrawn)
  useLayoutEffect(() => {
    const finish: L.PM.CreateEventHandler = ({ layer }) => report(areaOf(layer.remove()))
    const geoman = geomanOf(map)
    map.on('pm:create', finish)
    geoman.enableDraw('Polygon', { templineStyle: INK, hintlineStyle: { ...INK, dashArray: '4 6' }, allowSelfIntersection: false })
    return () => {
      map.off('pm:create', finish)
      geoman.disableDraw('Polygon')
    }
  }, [map])
  return null
}

/** Shows an outline with handles on its corners. */
export const OutlineEditor = ({ initial, onChange }: { initial: Area, onChange: (outline: Area) => void }): null => {
  const map = useMap()
  const [outline] = useState(initial)
  const report = useEffectEvent(onChange)
  useLayoutEffect(() => {
    geomanOf(map)
    const corners = L.GeoJSON.coordsToLatLngs(outline.coordinates, outline.type === 'Polygon' ? 1 : 2)
    const shape = L.polygon(corners, { ...INK, pmIgnore: false }).addTo(map)
    shape.on('pm:edit', () => report(areaOf(shape)))
    shape.pm.enable({ snappable: false, removeLayerBelowMinVertexCount: false, limitMarkersToCount: MOST_HANDLES })
    return () => void shape.off('pm:edit').remove()
  }, [map, outline])
  return null
}
