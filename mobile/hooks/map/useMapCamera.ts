import { isWithin } from '@hvilina/rules'
import type { Car, Point } from '@hvilina/types/driver'
import { useEffect, useEffectEvent, useMemo } from 'react'
import useSettings from '@/hooks/useSettings'
import type { MapCamera } from '@/ports'
import { aimAt, useMapStore, ZOOM } from '@/stores/mapStore'
import { useOrder, useShownDestination } from '@/stores/orderStore'
import { usePosition } from '@/stores/positionStore'
import { LONGEST_WALK_M } from '@/utils/nearby'

/** Someone farther from the capital than this is shown its cars, and not their own empty surroundings. */
const CAPITAL_REACH_M = 50_000

/** The home map starts on the capital, moves to the user once, and frames a chosen car with the way to it or from it. */
const useMapCamera = (car: Car | undefined): MapCamera => {
  const { centre } = useSettings().country
  const { camera, covered } = useMapStore()
  const position = usePosition()
  const destination = useShownDestination()
  const picking = useOrder((order) => order.picking)
  const located = position !== null
  const userNear = (point: Point, metres: number): Point[] => (position && isWithin(metres, position, point) ? [position] : [])

  const showUser = useEffectEvent(() => {
    const points = userNear(centre, CAPITAL_REACH_M)
    if (points.length > 0 && !car) {
      aimAt(points, ZOOM.district)
    }
  })
  useEffect(() => showUser(), [located])

  const showCar = useEffectEvent(() => {
    if (car) {
      aimAt([car, ...(destination ? [destination] : userNear(car, LONGEST_WALK_M))], picking ? ZOOM.city : ZOOM.street)
    }
  })
  useEffect(() => showCar(), [car?.id, destination, picking, covered])

  return useMemo(() => camera ?? { points: [centre], zoom: ZOOM.district }, [camera, centre])
}

export default useMapCamera
