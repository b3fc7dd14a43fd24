import type { Random } from '../../random'
import { areaOf, type Block, type Cut, cutBlock, outlineOf, type RoadClass, type Street, streetOf } from './blocks'
import { isInLake } from './nature'
import { across, closed, dot, gap, heading, middleOf, minus, mix, pairsOf, plus, times, type Vec } from './plane'

/** How a neighbourhood is laid out. */
interface Pattern {
  /** The size of its blocks along and across its main street, in metres. */
  block: [number, number]
  /** The share of blocks that are left green. */
  greenShare: number
  /** Whether driveways lead into the blocks. */
  yards: boolean
}

const OLD_TOWN: Pattern = { block: [290, 200], greenShare: 0.06, yards: true }
const ESTATE: Pattern = { block: [420, 330], greenShare: 0.08, yards: true }
const COTTAGES: Pattern = { block: [340, 105], greenShare: 0.01, yards: false }
const WORKS: Pattern = { block: [700, 520], greenShare: 0.12, yards: true }
const WOODS: Pattern = { block: [1100, 900], greenShare: 0.85, yards: false }
const FIELDS: Pattern = { block: [2000, 2000], greenShare: 0, yards: false }

/** The patterns to choose from in each band, from the centre out. */
const PATTERNS = [
  [OLD_TOWN],
  [OLD_TOWN, OLD_TOWN, OLD_TOWN, ESTATE, ESTATE, ESTATE, COTTAGES, WORKS],
  [ESTATE, ESTATE, ESTATE, ESTATE, OLD_TOWN, COTTAGES, COTTAGES, WORKS, WOODS],
  [FIELDS, FIELDS, FIELDS, FIELDS, FIELDS, FIELDS, FIELDS, FIELDS, FIELDS, WOODS, WOODS, WOODS, WORKS, COTTAGES],
]

const COUNTRY_BAND = PATTERNS.length - 1
const NEIGHBOURHOOD_M2 = 1_100_000
const BOROUGH_M2 = 4_000_000
const RIVER_PARK_M2 = 170_000

interface Districts {
  streets: Street[]
  parks: Vec[][]
}

interface Site extends Districts {
  random: Random
  river: Vec[]
}

/** The direction of a block's longest side. */
const grainOf = (block: Block): Vec =>
  heading(...pairsOf(closed(outlineOf(block))).reduce((longest, side) => (gap(...side) > gap(...longest) ? side : longest)))

interface Extent {
  axis: Vec
  from: number
  span: number
  /** The span over the size that is wanted. */
  factor: number
}

/** The direction in which a block most exceeds a size. */
const excessOf = (block: Block, grain: Vec, [length, width]: Pattern['block']): Extent => {
  const measure = (axis: Vec, size: number): Extent => {
    const offsets = block.map(({ at }) => dot(at, axis))
    const [from, to] = [Math.min(...offsets), Math.max(...offsets)]
    return { axis, from, span: to - from, factor: (to - from) / size }
  }
  const [lengthwise, crosswise] = [measure(grain, length), measure(across(grain), width)]
  return lengthwise.factor > crosswise.factor ? lengthwise : crosswise
}

const split = (site: Site, block: Block, cut: Cut): Block[] => {
  const result = cutBlock(block, cut)
  site.streets.push(...(result ? [result.street] : []))
  return result?.halves ?? []
}

/** Dead ends from the longer sides into a block, some with a turn at the end. */
const layDriveways = ({ streets, random }: Site, block: Block): void => {
  const middle = middleOf(outlineOf(block))
  for (const [from, to] of pairsOf(closed(outlineOf(block))).filter((side) => gap(...side) > 150 && random.chance(0.4))) {
    const [gate, along] = [mix(from, to, random.between(0.3, 0.7)), heading(from, to)]
    const end = plus(gate, times(across(along), dot(minus(middle, gate), across(along)) * random.between(0.5, 0.9)))
    const turn = plus(end, times(along, gap(from, to) * random.pick([-0.2, 0.2])))
    streets.push(streetOf('service', gate, end), ...(random.chance(0.6) ? [streetOf('service', end, turn)] : []))
  }
}

const isRiverside = ({ river }: Site, block: Block): boolean => {
  const [middle, area] = [middleOf(outlineOf(block)), areaOf(block)]
  return area < RIVER_PARK_M2 && (isInLake(middle) || river.some((point) => gap(point, middle) < Math.sqrt(area) / 2))
}

const layLanes = (site: Site, block: Block, grain: Vec, pattern: Pattern): void => {
  const { axis, from, span, factor } = excessOf(block, grain, pattern.block)
  const rows = Math.round(factor)
  if (isRiverside(site, block) || (rows < 2 && site.random.chance(pattern.greenShare))) {
    site.parks.push(outlineOf(block))
  } else if (rows >= 2) {
    // Cutting at whole rows makes the lanes of neighbouring blocks meet in crossroads. One in four is set off.
    const row = Math.floor(rows / 2) + (site.random.chance(0.25) ? site.random.between(-0.35, 0.35) : 0)
    split(site, block, { axis, offset: from + span * row / rows, class: 'residential' })
      .forEach((half) => layLanes(site, half, grain, pattern))
  } else if (pattern.yards) {
    layDriveways(site, block)
  }
}

const mainClassOf = (area: number, band: number): RoadClass => {
  if (band === COUNTRY_BAND) {
    return area > BOROUGH_M2 ? 'tertiary' : 'residential'
  }
  return area > BOROUGH_M2 / (band === 0 ? 2 : 1) ? 'secondary' : 'tertiary'
}

const layMainStreets = (site: Site, block: Block, band: number): void => {
  const [grain, area] = [grainOf(block), areaOf(block)]
  if (area < NEIGHBOURHOOD_M2) {
    layLanes(site, block, grain, site.random.pick(PATTERNS[band] ?? [FIELDS]))
    return
  }
  const skewed = heading([0, 0], [grain[0] + site.random.between(-0.16, 0.16), grain[1] + site.random.between(-0.16, 0.16)])
  const { axis, from, span } = excessOf(block, skewed, [1, 1])
  split(site, block, { axis, offset: from + span * site.random.between(0.38, 0.62), class: mainClassOf(area, band) })
    .forEach((half) => layMainStreets(site, half, band))
}

/** Fills the blocks between the rings and avenues by cutting each in two, again and again, with ever smaller streets. */
export const drawDistricts = (bands: Block[][], river: Vec[], random: Random): Districts => {
  const site: Site = { streets: [], parks: [], random, river }
  bands.forEach((blocks, band) => blocks.forEach((block) => layMainStreets(site, block, band)))
  return site
}
