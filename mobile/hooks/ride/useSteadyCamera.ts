import { isWithin } from '@hvilina/rules'
import type { Point } from '@hvilina/types/driver'
import { useState } from 'react'
import type { MapCamera } from '@/ports'

const SLACK_M = 60

/** Keeps moving points in view. It aims anew only once one has gone some way, so that the map can be dragged in between. */
const useSteadyCamera = (wanted: (Point | null | undefined)[], zoom: number): MapCamera => {
  const points = wanted.flatMap((point) => point ?? [])
  const [camera, setCamera] = useState({ points, zoom })
  if (!points.every((point) => camera.points.some((aimedAt) => isWithin(SLACK_M, aimedAt, point)))) {
    setCamera({ points, zoom })
  }
  return camera
}

export default useSteadyCamera
