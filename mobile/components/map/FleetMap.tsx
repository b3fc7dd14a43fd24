import type { Car } from '@hvilina/types/driver'
import { type ReactElement, useMemo, useState } from 'react'
import { useMapBarHeight } from '@/components/layout/MapBar'
import useMapCamera from '@/hooks/map/useMapCamera'
import usePickDestination from '@/hooks/map/usePickDestination'
import useShowMap from '@/hooks/navigation/useShowMap'
import useT from '@/hooks/useT'
import type { MapMarker, Viewport } from '@/ports'
import { aimAt, useMapStore } from '@/stores/mapStore'
import { useOrder, useShownDestination } from '@/stores/orderStore'
import { usePosition } from '@/stores/positionStore'
import { indexCars, markersIn } from '@/utils/clusters'
import CityMap from './CityMap'

const CLUSTER_ZOOM_STEP = 2

interface FleetMapProps {
  cars: Car[] | undefined
  greyed: boolean
  /** Stands alone on the map while its sheet is open. */
  chosen: Car | undefined
}

const FleetMap = ({ cars, greyed, chosen }: FleetMapProps): ReactElement => {
  const t = useT()
  const showMap = useShowMap()
  const position = usePosition()
  const camera = useMapCamera(chosen)
  const destination = useShownDestination()
  const picking = useOrder((order) => order.picking)
  const pickDestination = usePickDestination()
  const top = useMapBarHeight()
  const bottom = useMapStore(({ covered }) => covered)
  const [viewport, setViewport] = useState<Viewport>()
  const routeEnd = destination ?? position

  const index = useMemo(() => indexCars(cars ?? []), [cars])
  const markers = useMemo(() => (viewport && !chosen ? markersIn(t, index, viewport) : undefined), [t, index, viewport, chosen])

  const pressMarker = (marker: MapMarker): void => {
    if (marker.kind === 'car') {
      showMap(marker.id)
    } else if (viewport) {
      aimAt([marker], viewport.zoom + CLUSTER_ZOOM_STEP)
    }
  }

  return (
    <CityMap
      camera={camera}
      padding={{ top, bottom }}
      car={chosen}
      markers={markers}
      greyed={greyed}
      position={position}
      destination={destination}
      route={chosen && routeEnd && [chosen, routeEnd]}
      onMarkerPress={pressMarker}
      onPress={picking ? pickDestination : () => chosen && showMap()}
      onViewportChange={setViewport}
    />
  )
}

export default FleetMap
