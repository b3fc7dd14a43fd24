import type { Area } from '@hvilina/types'
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from 'geojson'
import { createRandom, type Random } from '../../random'
import type { City } from '../city'
import { LANDMARKS } from '../landmarks'
import { type RoadClass, stopsOf, type Street, streetOf } from './blocks'
import readBorder from './border'
import { drawDistricts } from './districts'
import { drawNature, isInLake } from './nature'
import { closed, gap, mix, pairsOf, plus, rounded, stepped, times, toPosition, toVec, type Vec } from './plane'
import { drawSkeleton, type Skeleton } from './skeleton'

/** Short enough for the bends of the plane to show as curves. */
const STEP_M = 150
const CAR_PARKS = 1400
const AIRPORT = toVec(LANDMARKS.airport)

const featureOf = <Shape extends Geometry>(geometry: Shape, properties: GeoJsonProperties = {}): Feature<Shape> =>
  ({ type: 'Feature', properties, geometry })

const collectionOf = <Shape extends Geometry>(...features: Feature<Shape>[]): FeatureCollection<Shape> =>
  ({ type: 'FeatureCollection', features })

const areaOf = (...outlines: Vec[][]): Area =>
  ({ type: 'MultiPolygon', coordinates: outlines.map((outline) => [stepped(closed(outline), STEP_M).map(toPosition)]) })

const streetsAlong = (roadClass: RoadClass, line: Vec[]): Street[] => pairsOf(line).map(([from, to]) => streetOf(roadClass, from, to))

const nearAirport = (offsets: Vec[]): Vec[] => offsets.map((offset) => plus(AIRPORT, offset))

/** The road to the airport with its forecourt, and the other highways as far as the forests reach. */
const highwaysOf = ({ avenues }: Skeleton): Street[] => {
  const endOf = (bearing: number): Vec => avenues.get(bearing)?.at(-1) ?? [0, 0]
  const airportRoad = rounded(rounded([endOf(55), [18_000, 10_500], [24_500, 7000], [27_500, 1500], AIRPORT]))
  return [
    ...streetsAlong('trunk', [endOf(55), ...airportRoad, AIRPORT]),
    ...streetsAlong('secondary', nearAirport([[0, 0], [130, 170], [420, -50], [290, -220], [0, 0]])),
    ...streetsAlong('tertiary', nearAirport([[420, -50], [700, 320], [-500, 1230], [-320, 1470], [2300, -520], [2120, -760], [700, 320]])),
    ...[20, 120, 190, 235, 275].flatMap((bearing) => streetsAlong('trunk', [endOf(bearing), times(endOf(bearing), 3)])),
  ]
}

interface Stretch {
  class: RoadClass
  line: Vec[]
}

/** The streets from junction to junction. Only main roads bridge a lake. */
const stretchesOf = (streets: Street[]): Stretch[] => streets
  .flatMap(({ class: roadClass, ...street }) =>
    (roadClass ? pairsOf(stopsOf({ ...street, class: roadClass })).map((ends) => ({ class: roadClass, line: stepped(ends, STEP_M) })) : []))
  .filter((stretch) => ['trunk', 'primary'].includes(stretch.class) || !stretch.line.some(isInLake))

const roadsOf = (stretches: Stretch[]): City['roads'] => {
  const linesOf = (roadClass: RoadClass): Position[][] =>
    stretches.filter((stretch) => stretch.class === roadClass).map(({ line }) => line.map(toPosition))
  const classes = [...new Set(stretches.map((stretch) => stretch.class))]
  return collectionOf(...classes.map((name) => featureOf({ type: 'MultiLineString', coordinates: linesOf(name) }, { class: name })))
}

/** Kerbside places on quiet streets, thinning out from the centre. */
const carParksOf = (stretches: Stretch[], random: Random): Vec[] => random
  .shuffled(stretches.filter((stretch) => ['residential', 'tertiary'].includes(stretch.class)))
  .flatMap(({ line }) => pairsOf(line).slice(0, 1).map(([from, to]) => mix(from, to, 0.5)))
  .filter((spot) => random.chance(1.15 - gap(spot, [0, 0]) / 9000))
  .slice(0, CAR_PARKS)

/** A made-up city with the plan of Minsk: three rings, radial avenues, the river with its lakes, and the airport. */
const sketchMinsk = (): City => {
  const random = createRandom('minsk')
  const skeleton = drawSkeleton(random)
  const { river, shores, forests } = drawNature(random)
  const { streets, parks } = drawDistricts(skeleton.bands, river, random)
  const stretches = stretchesOf([...skeleton.streets, ...streets, ...highwaysOf(skeleton)])

  return {
    boundary: collectionOf(
      featureOf(areaOf(skeleton.ringRoad.map((corner) => times(corner, 1.015))), { name: 'Minsk' }),
      featureOf(areaOf(nearAirport([[-1400, 600], [-400, 1900], [2800, -550], [1800, -1850]])), { name: 'Minsk', part: 'airport' }),
    ),
    border: collectionOf(featureOf(readBorder(), { name: 'Belarus' })),
    roads: roadsOf(stretches),
    parking: collectionOf(featureOf({ type: 'MultiPoint', coordinates: carParksOf(stretches, random).map(toPosition) })),
    water: collectionOf(featureOf(areaOf(...shores))),
    green: collectionOf(featureOf(areaOf(...parks, ...forests))),
    metro: collectionOf(),
  }
}

export default sketchMinsk
