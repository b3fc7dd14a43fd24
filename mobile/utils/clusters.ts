import type { Car } from '@hvilina/types/driver'
import Supercluster from 'supercluster'
import type { Translate } from '@/lang/i18n'
import type { MapMarker, Viewport } from '@/ports'
import { carMarker } from './markers'

/** A map stutters past 150 markers, and a few are not cars. */
const MOST_MARKERS = 145

/** The share of the viewport that is also drawn beyond each edge, so that a short pan meets no gap. */
const OVERSCAN = 0.15

const FARTHEST_ZOOM = 3

/** From closer than this, every car has its own pin. */
const CLOSEST_CLUSTERED_ZOOM = 17

type Level = Supercluster<{ car: Car }>

type CarIndex = (zoom: number) => Level

/** Clusters a zoom level when it is first looked at: a list lasts one poll, and most of its levels never are. */
export const indexCars = (cars: Car[]): CarIndex => {
  const levels: Level[] = []
  return (zoom) => {
    const maxZoom = Math.min(Math.max(zoom, FARTHEST_ZOOM), CLOSEST_CLUSTERED_ZOOM)
    return levels[maxZoom] ??= new Supercluster<{ car: Car }>({ extent: 256, radius: 30, minZoom: maxZoom, maxZoom })
      .load(cars.map((car) => ({ type: 'Feature', properties: { car }, geometry: { type: 'Point', coordinates: [car.lng, car.lat] } })))
  }
}

/** The cars and clusters in view. Where they would be too many, they are clustered as from farther away. */
export const markersIn = (t: Translate, index: CarIndex, { bounds, zoom }: Viewport): MapMarker[] => {
  const [west, south, east, north] = bounds
  const [dx, dy] = [(east - west) * OVERSCAN, (north - south) * OVERSCAN]
  const level = Math.round(zoom)
  const features = index(level).getClusters([west - dx, south - dy, east + dx, north + dy], level)
  if (features.length > MOST_MARKERS && zoom > 0) {
    return markersIn(t, index, { bounds, zoom: zoom - 1 })
  }
  return features.map(({ properties, geometry: { coordinates: [lng = 0, lat = 0] } }) => {
    if (!('cluster' in properties)) {
      return carMarker(t, properties.car, false)
    }
    const count = properties.point_count
    // Supercluster's own ids change with every list. This one lasts for as long as the cluster does.
    return { kind: 'cluster', id: `${count}@${lat},${lng}`, lat, lng, count, label: t('map.clusterPin', { count }) }
  })
}
