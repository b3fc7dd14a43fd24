import type { ReactNode } from 'react'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import useAdapters from '@/hooks/useAdapters'
import { useScheme } from '@/hooks/useColours'
import useT from '@/hooks/useT'
import useZones from '@/hooks/useZones'
import type { MapViewProps } from '@/ports'
import { carMarker, type PlacedCar } from '@/utils/markers'

/** What the camera keeps to aim at under the tallest sheet, in px. Google's map on Android crashes with nothing left. */
const LEAST_WINDOW = 128

export interface CityMapProps extends Omit<MapViewProps, 'scheme' | 'zones'> {
  /** The one car that the map is about, in place of `markers`. */
  car?: PlacedCar | null
}

/** The map in the app's theme, with the zones unless it is `still`. A build with no map draws nothing. */
const CityMap = ({ car, markers, padding, ...props }: CityMapProps): ReactNode => {
  const t = useT()
  const { MapView } = useAdapters()
  const scheme = useScheme()
  const { data: zones } = useZones()
  const { height } = useSafeAreaFrame()
  const pins = car ? [carMarker(t, car, !props.still)] : markers
  const fitted = padding && { ...padding, bottom: Math.min(padding.bottom, height - padding.top - LEAST_WINDOW) }
  return MapView && <MapView scheme={scheme} zones={props.still ? undefined : zones} markers={pins} padding={fitted} {...props} />
}

export default CityMap
