import type { ReactNode } from 'react'
import useAdapters from '@/hooks/useAdapters'
import { useScheme } from '@/hooks/useColours'
import useT from '@/hooks/useT'
import useZones from '@/hooks/useZones'
import type { MapViewProps } from '@/ports'
import { carMarker, type PlacedCar } from '@/utils/markers'

export interface CityMapProps extends Omit<MapViewProps, 'scheme' | 'zones'> {
  /** The one car that the map is about, in place of `markers`. */
  car?: PlacedCar | null
}

/** The map in the app's theme, with the zones unless it is `still`. A build with no map draws nothing. */
const CityMap = ({ car, markers, ...props }: CityMapProps): ReactNode => {
  const t = useT()
  const { MapView } = useAdapters()
  const scheme = useScheme()
  const { data: zones } = useZones()
  const pins = car ? [carMarker(t, car, !props.still)] : markers
  return MapView && <MapView scheme={scheme} zones={props.still ? undefined : zones} markers={pins} {...props} />
}

export default CityMap
