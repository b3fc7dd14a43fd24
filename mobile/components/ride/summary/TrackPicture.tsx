import type { Rental } from '@hvilina/types/driver'
import { type ReactNode, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import CityMap from '@/components/map/CityMap'
import { RADIUS } from '@/config/theme'
import useTrack from '@/hooks/ride/useTrack'
import useAdapters from '@/hooks/useAdapters'
import useColours from '@/hooks/useColours'

const CLOSEST_ZOOM = 15

/** The way that a trip took. Its place is held while the track loads, so that the bill does not jump. */
const TrackPicture = ({ rental }: { rental: Rental }): ReactNode => {
  const { line } = useColours()
  const { MapView } = useAdapters()
  const { data: track, isPending } = useTrack(rental)
  const camera = useMemo(() => ({ points: track ?? [], zoom: CLOSEST_ZOOM }), [track])
  const end = track?.at(-1)
  return MapView && (end || isPending) && (
    <View style={[styles.picture, { backgroundColor: line }]}>
      {end && <CityMap still camera={camera} track={track} car={{ ...rental.car, ...end }} />}
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { height: 152, borderRadius: RADIUS.control, overflow: 'hidden' },
})

export default TrackPicture
