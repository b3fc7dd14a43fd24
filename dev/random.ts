import seedrandom from 'seedrandom'

export interface Random {
  between: (min: number, max: number) => number
  /** Both ends included. */
  whole: (min: number, max: number) => number
  chance: (probability: number) => boolean
  pick: <Item>(items: readonly Item[]) => Item
  shuffled: <Item>(items: readonly Item[]) => Item[]
}

/** The same seed gives the same city, fleet and history on every machine. */
export const createRandom = (seed: string): Random => {
  const next = seedrandom.alea(seed)
  const between = (min: number, max: number): number => min + next() * (max - min)
  const whole = (min: number, max: number): number => Math.floor(between(min, max + 1))
  return {
    between,
    whole,
    chance: (probability) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[whole(0, items.length - 1)] as Item,
    shuffled: (items) => items.map((item) => ({ item, rank: next() })).sort((a, b) => a.rank - b.rank).map(({ item }) => item),
  }
}
