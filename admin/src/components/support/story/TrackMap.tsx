import { formatPlate } from '@hvilina/format'
import type { RentalStory } from '@hvilina/types'
import type { ReactNode } from 'react'
import CityMap from '@/components/map/CityMap'
import { CarPin, FitView, PlacePin, TrackLayer, ZonesLayer } from '@/components/map/layers'
import { strings } from '@/lang/support/story'

/** The way that the car took, and where it is or was left. A closed rental with no track has no map. */
const TrackMap = ({ story: { rental, track } }: { story: RentalStory }): ReactNode => {
  const { car, live, fixDestLat, fixDestLng } = rental
  const place = live ?? track.at(-1)
  return place && (
    <CityMap label={strings.TRACK} sx={{ flex: '1 0 280px', maxHeight: 560 }}>
      <ZonesLayer />
      <TrackLayer points={track} />
      {fixDestLat !== null && fixDestLng !== null && <PlacePin lat={fixDestLat} lng={fixDestLng} />}
      <CarPin lat={place.lat} lng={place.lng} label={formatPlate(car.plate)} carClass={car.class} />
      <FitView points={[...track, place]} />
    </CityMap>
  )
}

export default TrackMap
