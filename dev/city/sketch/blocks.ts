import { across, closed, dot, gap, mix, pairsOf, type Vec } from './plane'

export type RoadClass = 'trunk' | 'primary' | 'secondary' | 'tertiary' | 'residential' | 'service'

/** A straight stretch. With no class it only bounds a block, as the edge of a field does. */
export interface Street {
  class: RoadClass | null
  from: Vec
  to: Vec
  /** Where other streets end on it. */
  junctions: Vec[]
}

/** The street leads from this corner to the block's next one. */
export interface Corner {
  at: Vec
  street: Street
}

export type Block = Corner[]

export const streetOf = (roadClass: RoadClass | null, from: Vec, to: Vec): Street => ({ class: roadClass, from, to, junctions: [] })

export const outlineOf = (block: Block): Vec[] => block.map(({ at }) => at)

/** In square metres. */
export const areaOf = (block: Block): number =>
  Math.abs(pairsOf(closed(outlineOf(block))).reduce((sum, [a, b]) => sum + dot(across(a), b), 0)) / 2

/** A street's ends and its junctions between them, in order. */
export const stopsOf = ({ from, to, junctions }: Street): Vec[] => [from, ...junctions.toSorted((a, b) => gap(from, a) - gap(from, b)), to]

export interface Cut {
  /** The new street runs across this direction, at this distance along it. */
  axis: Vec
  offset: number
  class: RoadClass | null
}

/** Lays a street through a block, and returns it with the two blocks that it leaves. Null if the cut misses. */
export const cutBlock = (block: Block, { axis, offset, class: roadClass }: Cut): { street: Street, halves: Block[] } | null => {
  const [entry, exit] = pairsOf(closed(block))
    .flatMap(([from, to], side) => {
      const [before, after] = [dot(from.at, axis) - offset, dot(to.at, axis) - offset]
      return before * after >= 0 ? [] : [{ side, street: from.street, at: mix(from.at, to.at, before / (before - after)) }]
    })
    // A line may cross a concave block more than twice, and lies inside it between the first two crossings.
    .sort((a, b) => dot(a.at, across(axis)) - dot(b.at, across(axis)))
    .slice(0, 2)
    .sort((a, b) => a.side - b.side)
  if (!entry || !exit) {
    return null
  }

  entry.street.junctions.push(entry.at)
  exit.street.junctions.push(exit.at)
  const street = streetOf(roadClass, entry.at, exit.at)
  const halves = [
    [entry, ...block.slice(entry.side + 1, exit.side + 1), { at: exit.at, street }],
    [exit, ...block.slice(exit.side + 1), ...block.slice(0, entry.side + 1), { at: entry.at, street }],
  ]
  return { street, halves }
}
