import { HOUR_MS, metresBetween } from '@hvilina/rules'
import type { Point } from '@hvilina/types'
import type { Waypoint } from '../city/router'

export interface Milestone extends Point {
  /** When the car is here. */
  at: number
  /** From the start. */
  km: number
}

/** A route with its timetable. */
export interface Journey {
  arrival: Milestone
  milestoneAt: (time: number) => Milestone
}

export const planJourney = ({ lat, lng }: Point, route: Waypoint[], startsAt: number): Journey => {
  let arrival: Milestone = { lat, lng, at: startsAt, km: 0 }
  const legs = route.map(({ kmh, ...point }) => {
    const from = arrival
    const km = metresBetween(from, point) / 1000
    arrival = { ...point, at: from.at + Math.ceil(km / kmh * HOUR_MS), km: from.km + km }
    return { from, to: arrival }
  })

  const milestoneAt = (time: number): Milestone => {
    const leg = legs.find(({ to }) => to.at > time)
    if (!leg) {
      return arrival
    }
    const { from, to } = leg
    const between = (field: keyof Milestone): number => from[field] + (to[field] - from[field]) * (time - from.at) / (to.at - from.at)
    return { lat: between('lat'), lng: between('lng'), km: between('km'), at: time }
  }

  return { arrival, milestoneAt }
}
