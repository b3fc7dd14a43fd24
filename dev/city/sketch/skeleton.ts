import type { Random } from '../../random'
import { type Block, type Corner, cutBlock, type RoadClass, type Street, streetOf } from './blocks'
import { closed, dot, pairsOf, polar, type Vec } from './plane'

/** Every ring has a corner at each of these steps of bearing, and the avenues cross it at corners. */
const STEP_DEGREES = 5
const STEPS = 360 / STEP_DEGREES

/** Kilometres from the centre at every 30° from north. The last ring is where the drawing ends. */
const RINGS: { class: RoadClass | null, km: number[] }[] = [
  { class: 'secondary', km: [1.9, 2.0, 2.1, 1.9, 1.7, 1.6, 1.7, 1.9, 2.1, 2.0, 1.9, 1.9] },
  { class: 'primary', km: [3.6, 3.5, 3.7, 4.2, 4.7, 4.4, 3.9, 4.0, 4.3, 4.2, 4.3, 3.9] },
  { class: 'trunk', km: [7.3, 7.9, 8.0, 7.8, 8.6, 8.4, 7.6, 7.9, 9.3, 9.8, 9.6, 8.6] },
  { class: null, km: [12, 14, 15, 13, 15, 13, 12, 13, 15, 14, 16, 13] },
]

/** The bearings of the radial avenues. Those that are primary go on into the country. */
const AVENUES: [bearing: number, RoadClass][] = [
  [20, 'primary'], [55, 'primary'], [90, 'secondary'], [120, 'primary'], [160, 'secondary'], [190, 'primary'],
  [235, 'primary'], [275, 'primary'], [305, 'primary'], [345, 'secondary'],
]

/** The main avenue runs right through the centre, between these bearings. */
const THROUGH_AVENUE = [55, 235] as const

/** Other avenues go on inwards, turned to a course of their own, until they meet a street. */
const INWARD_AVENUES: [bearing: number, course: number, RoadClass][] = [
  [305, 133, 'primary'], [120, 288, 'primary'], [20, 212, 'primary'], [190, 335, 'secondary'], [275, 62, 'secondary'],
]

export interface Skeleton {
  streets: Street[]
  /** The blocks between the rings and avenues, from the centre's band (0) out to the country's. */
  bands: Block[][]
  ringRoad: Vec[]
  /** The line of each avenue, from the first ring outwards, by its bearing. */
  avenues: Map<number, Vec[]>
}

const cyclic = <Item>(items: Item[], index: number): Item => items.at(index % items.length) as Item

const ringOf = ({ class: roadClass, km }: typeof RINGS[number]): Street[] => {
  const corners = Array.from({ length: STEPS }, (_, step) => {
    const sector = step * km.length / STEPS
    const [near, far] = [cyclic(km, Math.floor(sector)), cyclic(km, Math.floor(sector) + 1)]
    return polar(step * STEP_DEGREES, 1000 * (near + (far - near) * (sector % 1)))
  })
  return pairsOf(closed(corners)).map(([from, to]) => streetOf(roadClass, from, to))
}

/** The ring's stretches from one step clockwise to another. */
const arcOf = (ring: Street[], from: number, to: number): Street[] =>
  Array.from({ length: (to - from + STEPS) % STEPS }, (_, step) => cyclic(ring, from + step))

const forwards = (street: Street): Corner => ({ at: street.from, street })
const backwards = (street: Street): Corner => ({ at: street.to, street })

const centreOf = (ring: Street[]): { streets: Street[], blocks: Block[] } => {
  const [east, west] = [THROUGH_AVENUE[0] / STEP_DEGREES, THROUGH_AVENUE[1] / STEP_DEGREES]
  const main = streetOf('primary', cyclic(ring, west).from, cyclic(ring, east).from)
  const streets = [main]
  let blocks = [[...arcOf(ring, east, west).map(forwards), forwards(main)], [...arcOf(ring, west, east).map(forwards), backwards(main)]]

  for (const [bearing, course, roadClass] of INWARD_AVENUES) {
    const [gate, axis] = [cyclic(ring, bearing / STEP_DEGREES).from, polar(course + 90, 1)]
    blocks = blocks.flatMap((block) => {
      // A metre beside the corner, since a cut through it would belong to two sides.
      const cut = block.some(({ at }) => at === gate) ? cutBlock(block, { axis, offset: dot(gate, axis) + 1, class: roadClass }) : null
      streets.push(...(cut ? [cut.street] : []))
      return cut?.halves ?? [block]
    })
  }
  return { streets, blocks }
}

/** The three ring roads and the avenues that cross them. */
export const drawSkeleton = (random: Random): Skeleton => {
  const rings = RINGS.map(ringOf)
  const avenues = AVENUES.map(([bearing, roadClass]) => {
    const crossings = rings.map((ring, index) => ({ ring, step: bearing / STEP_DEGREES + (index === 0 ? 0 : random.whole(-1, 1)) }))
    const stretches = pairsOf(crossings).map(([inner, outer]) =>
      ({ inner, outer, street: streetOf(roadClass, cyclic(inner.ring, inner.step).from, cyclic(outer.ring, outer.step).from) }))
    return { bearing, stretches, line: crossings.map(({ ring, step }) => cyclic(ring, step).from) }
  })
  const bands = rings.slice(1).map((_, band) => pairsOf(closed(avenues.map(({ stretches }) => cyclic(stretches, band))))
    .map(([left, right]) => [
      ...arcOf(left.inner.ring, left.inner.step, right.inner.step).map(forwards),
      forwards(right.street),
      ...arcOf(left.outer.ring, left.outer.step, right.outer.step).map(backwards).reverse(),
      backwards(left.street),
    ]))
  const centre = centreOf(cyclic(rings, 0))

  return {
    streets: [...rings.flat(), ...centre.streets, ...avenues.flatMap(({ stretches }) => stretches.map(({ street }) => street))],
    bands: [centre.blocks, ...bands],
    ringRoad: cyclic(rings, -2).map(({ from }) => from),
    avenues: new Map(avenues.map(({ bearing, line }) => [bearing, line])),
  }
}
