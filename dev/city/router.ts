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
const CROSS_COUNTRY_KMH = 90
/** A straight stretch longer than this is a country road that the data lacks; a shorter one is a car park. */
const CROSS_COUNTRY_M = 1000

/** Good enough to compare distances within a city, and far quicker than the great circle. */
const roughDistance = (a: Point, b: Point): number => Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos(a.lat * Math.PI / 180))

const isThroughRoad = ({ properties }: Feature): boolean => properties?.class !== 'service'

const graphOf = ({ features }: City['roads']): Roads => {
  const graph: Roads = createGraph()
  for (const { geometry, properties } of features.filter(isThroughRoad)) {
    const kmh = ROAD_KMH[properties?.class] ?? LANE_KMH
    for (const line of geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates) {
      line.map((position) => graph.addNode(String(position), toPoint(position))).reduce((from, to) => {
        const link = { kmh, cost: roughDistance(from.data, to.data) / kmh }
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
  const nearest = (point: Point): Node<Point> =>
    junctions.reduce((best, node) => (roughDistance(point, node.data) < roughDistance(point, best.data) ? node : best))
  const finder = aStar(graph, {
    oriented: true,
    distance: (_from, _to, link) => link.data.cost,
    heuristic: (from, to) => roughDistance(from.data, to.data) / CROSS_COUNTRY_KMH,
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
