import { metresBetween } from '@hvilina/rules'
import type { Point } from '@hvilina/types'
import type { Feature } from 'geojson'
import createGraph, { type Graph, type Node } from 'ngraph.graph'
import { aStar } from 'ngraph.path'
import { type City, toPoint } from './city'

export interface Waypoint extends Point {
  /** The speed on the way to it. */
  kmh: number
}

/** The way along the streets, and straight on past the last of them. It ends at `to` and leaves `from` out. */
export type Router = (from: Point, to: Point) => Waypoint[]

type Roads = Graph<Point, { kmh: number, cost: number }>

const LANE_KMH = 20
const ROAD_KMH: Partial<Record<string, number>> = { trunk: 70, primary: 42, secondary: 34, tertiary: 28 }
/** What the search expects of the rest of the way. Below the ring road's speed, it finds a good route quickly rather than the best. */
const USUAL_KMH = 40
const CROSS_COUNTRY_KMH = 90
/** A straight stretch longer than this is a country road that the data lacks; a shorter one is a car park. */
const CROSS_COUNTRY_M = 1000

/** Good enough to compare distances within a city, and far quicker than the great circle. */
const roughDistanceFrom = (from: Point): (to: Point) => number => {
  const narrowing = Math.cos(from.lat * Math.PI / 180)
  return (to) => Math.sqrt((to.lat - from.lat) ** 2 + ((to.lng - from.lng) * narrowing) ** 2)
}

const isThroughRoad = ({ properties }: Feature): boolean => properties?.class !== 'service'

const graphOf = ({ features }: City['roads']): Roads => {
  const graph: Roads = createGraph()
  for (const { geometry, properties } of features.filter(isThroughRoad)) {
    const kmh = ROAD_KMH[properties?.class] ?? LANE_KMH
    for (const line of geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates) {
      line.map((position) => graph.addNode(String(position), toPoint(position))).reduce((from, to) => {
        const link = { kmh, cost: roughDistanceFrom(from.data)(to.data) / kmh }
        graph.addLink(from.id, to.id, link)
        if (!properties?.oneway) {
          graph.addLink(to.id, from.id, link)
        }
        return to
      })
    }
  }
  return graph
}

export const createRouter = (roads: City['roads']): Router => {
  const graph = graphOf(roads)
  const junctions: Node<Point>[] = []
  graph.forEachNode((node) => {
    junctions.push(node)
  })
  const nearest = (point: Point): Node<Point> => {
    const distanceTo = roughDistanceFrom(point)
    return junctions.reduce((best, node) => (distanceTo(node.data) < distanceTo(best.data) ? node : best))
  }
  const finder = aStar(graph, {
    oriented: true,
    distance: (_from, _to, link) => link.data.cost,
    heuristic: (from, to) => roughDistanceFrom(from.data)(to.data) / USUAL_KMH,
  })

  return (from, to) => {
    const stops = [...finder.find(nearest(from).id, nearest(to).id).reverse(), { id: 'end', data: to }]
    return stops.map(({ id, data: { lat, lng } }, index) => {
      const previous = stops[index - 1] ?? { id: 'start', data: from }
      const offRoadKmh = metresBetween(previous.data, { lat, lng }) > CROSS_COUNTRY_M ? CROSS_COUNTRY_KMH : LANE_KMH
      return { lat, lng, kmh: graph.getLink(previous.id, id)?.data.kmh ?? offRoadKmh }
    })
  }
}
