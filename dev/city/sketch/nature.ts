import type { Random } from '../../random'
import { across, dot, gap, heading, minus, pairsOf, plus, polar, rounded, stepped, times, type Vec } from './plane'

/** An oval, which is drawn with a ragged edge. Lengths are half-axes in metres. */
interface Patch {
  at: Vec
  length: number
  width: number
  bearing: number
}

/** The river runs from the north-west through the centre to the south-east. */
const RIVER_COURSE: Vec[] = [
  [-11500, 9500], [-7600, 6600], [-4900, 5000], [-3500, 4000], [-2050, 2350], [-900, 1350], [-250, 600], [450, 480],
  [850, -150], [700, -1200], [1150, -2500], [1500, -4300], [2900, -5000], [4500, -5700], [6900, -7000], [11000, -11000],
]

const LAKES: Patch[] = [
  { at: [-11500, 9500], length: 2300, width: 1300, bearing: 150 },
  { at: [-6100, 5750], length: 1400, width: 380, bearing: 120 },
  { at: [-2050, 2350], length: 620, width: 190, bearing: 138 },
  { at: [-560, 960], length: 330, width: 110, bearing: 140 },
  { at: [4300, -5600], length: 1050, width: 400, bearing: 112 },
  { at: [900, 6200], length: 620, width: 380, bearing: 70 },
]

const outlineOfPatch = ({ at, length, width, bearing }: Patch, random: Random): Vec[] => {
  const ripples = [2, 3, 4, 6, 9].map((frequency) => ({ frequency, phase: random.between(0, 360) }))
  const along = polar(bearing, 1)
  return Array.from({ length: 90 }, (_, step) => {
    const angle = step * 4
    const reach = ripples.reduce((sum, { frequency, phase }) => sum + polar(angle * frequency + phase, 0.3 / frequency)[0], 0.92)
    const [x, y] = polar(angle, reach)
    return plus(at, plus(times(along, x * length), times(across(along), y * width)))
  })
}

/** With a margin for the ragged shore. */
export const isInLake = (point: Vec): boolean => LAKES.some(({ at, length, width, bearing }) => {
  const [offset, along] = [minus(point, at), polar(bearing, 1)]
  return gap(point, at) < 2 * length && Math.hypot(dot(offset, along) / length, dot(offset, across(along)) / width) < 1.15
})

interface Nature {
  river: Vec[]
  /** The banks of the river and of the lakes. */
  shores: Vec[][]
  /** The woods beyond the suburbs. */
  forests: Vec[][]
}

const banksOf = (river: Vec[]): Vec[] => {
  const bank = (side: number): Vec[] => pairsOf(river).map(([from, to], index) =>
    plus(from, times(across(heading(from, to)), side * (34 + 12 * Math.sin(index / 5 + side) + 8 * Math.sin(index / 13)))))
  return [...bank(1), ...bank(-1).reverse()]
}

export const drawNature = (random: Random): Nature => {
  const meanders = pairsOf(stepped(RIVER_COURSE, 520))
    .map(([from, to], index) => plus(from, times(across(heading(from, to)), (-1) ** index * random.between(0, 260))))
  const river = rounded(rounded(meanders))
  const forests = Array.from({ length: 70 }, (): Patch => ({
    at: polar(random.between(0, 360), random.between(16_000, 42_000)),
    length: random.between(1200, 3600),
    width: random.between(800, 1800),
    bearing: random.between(0, 180),
  }))
  return {
    river,
    shores: [banksOf(rounded(rounded(river))), ...LAKES.map((lake) => outlineOfPatch(lake, random))],
    forests: forests.map((forest) => outlineOfPatch(forest, random)),
  }
}
