import { metresBetween } from '@hvilina/rules'
import type { Point, Position } from '@hvilina/types'
import AppError from '../../../utils/AppError'

/** A shape counts as swapped when it is further than this from the capital, and swapping back would more than halve the way. */
const NEAR_M = 300_000

/** Refuses positions that are not longitude and latitude in degrees, in that order. */
export const checkPlace = (positions: Position[], capital: Point): void => {
  const stray = positions.find(([lng, lat]) => Math.abs(lng) > 180 || Math.abs(lat) > 90)
  if (stray) {
    throw new AppError('not_degrees', { position: stray.join(', ') })
  }
  const [first] = positions
  if (first) {
    const [lng, lat] = first
    const metres = metresBetween(capital, { lat, lng })
    if (metres > NEAR_M && metresBetween(capital, { lat: lng, lng: lat }) < metres / 2) {
      throw new AppError('axes_swapped', { position: `${lng}, ${lat}`, mended: `${lat}, ${lng}`, km: Math.round(metres / 1000) })
    }
  }
}
