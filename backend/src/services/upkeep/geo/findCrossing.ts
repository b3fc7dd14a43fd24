import type { Position } from '@hvilina/types'
import Flatbush from 'flatbush'
import { orient2d } from 'robust-predicates'

interface Edge {
  from: Position
  to: Position
  ring: Position[]
  place: number
}

const edgesOf = (ring: Position[]): Edge[] => ring.slice(1).map((to, place) => ({ from: ring[place] as Position, to, ring, place }))

const boxOf = ({ from, to }: Edge): [number, number, number, number] =>
  [Math.min(from[0], to[0]), Math.min(from[1], to[1]), Math.max(from[0], to[0]), Math.max(from[1], to[1])]

const sideOf = ({ from, to }: Edge, point: Position): number => orient2d(from[0], from[1], to[0], to[1], point[0], point[1])

/** Below zero if the ends of `other` lie on both sides of the line through `edge`, and zero if one lies on it. */
const straddle = (edge: Edge, other: Edge): number => Math.sign(sideOf(edge, other.from)) * Math.sign(sideOf(edge, other.to))

const areNeighbours = (a: Edge, b: Edge): boolean => b.place - a.place === 1 || b.place - a.place === a.ring.length - 2

/** For edges whose boxes meet. A ring may not even touch itself; two rings may touch, as a hole does its shell, but not cross. */
const clash = (earlier: Edge, later: Edge): boolean => {
  const apart = Math.max(straddle(earlier, later), straddle(later, earlier))
  return earlier.ring === later.ring ? apart <= 0 && !areNeighbours(earlier, later) : apart < 0
}

const meetingPoint = (edge: Edge, { from, to }: Edge): Position => {
  const share = sideOf(edge, from) / (sideOf(edge, from) - sideOf(edge, to)) || 0
  return [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])]
}

/**
 * A point where the closed rings of one polygon cross, or null. Each edge is compared only with those whose boxes meet its own,
 * so a real outline takes about n log n steps.
 */
export const findCrossing = (rings: Position[][]): Position | null => {
  const edges = rings.flatMap(edgesOf)
  const boxes = new Flatbush(edges.length)
  edges.forEach((edge) => boxes.add(...boxOf(edge)))
  boxes.finish()

  for (const [index, edge] of edges.entries()) {
    const [clashing] = boxes.search(...boxOf(edge), (other) => other > index && clash(edge, edges[other] as Edge))
    if (clashing !== undefined) {
      return meetingPoint(edge, edges[clashing] as Edge)
    }
  }
  return null
}
