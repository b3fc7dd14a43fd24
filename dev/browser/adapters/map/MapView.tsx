import { BELARUS } from '@hvilina/types/driver'
import { createMap } from '@hvilina/webmap'
import type L from 'leaflet'
import { type CSSProperties, type ReactElement, useCallback, useState } from 'react'
import type { MapViewProps } from '@/ports'
import MapContent from './MapContent'

/** The dev city on Leaflet, where a phone has Google's map. */
const MapView = (props: MapViewProps): ReactElement => {
  const { still, greyed, padding } = props
  const [map, setMap] = useState<L.Map | null>(null)

  const mount = useCallback((container: HTMLDivElement) => {
    const created = createMap(container, { centre: BELARUS.centre, zoom: 12, interactive: !still })
    setMap(created)
    return () => void created.remove()
  }, [still])

  return (
    <div className="map" data-greyed={greyed} style={{ '--covered': `${padding?.bottom ?? 0}px` } as CSSProperties}>
      <div ref={mount} />
      {map && <MapContent map={map} {...props} />}
    </div>
  )
}

export default MapView
