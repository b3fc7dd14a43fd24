import { crc32 } from 'node:zlib'

/** Gathers items and hands them on in batches. The items of one key are handled in order, and never in two batches at once. */
export interface Batcher<Item> {
  add: (item: Item) => void
  size: () => number
  /** Resolves once every item added so far, or every one of the key, has been handled. */
  flush: (key?: string) => Promise<unknown>
}

interface LaneOptions<Item> {
  /** How long the first item waits for company. */
  lingerMs: number
  maxBatch: number
  keyOf: (item: Item) => string
  /** Must not reject. */
  handle: (batch: Item[]) => Promise<void>
}

/** One batch at a time. */
const createLane = <Item>({ lingerMs, maxBatch, keyOf, handle }: LaneOptions<Item>): Batcher<Item> => {
  const queue: Item[] = []
  let handled = 0
  let running: Promise<void> | null = null
  let timer: NodeJS.Timeout | null = null

  const handleNext = async (): Promise<void> => {
    const batch = queue.slice(0, maxBatch)
    await handle(batch)
    queue.splice(0, batch.length)
    handled += batch.length
    running = null
  }

  const flush = async (key?: string): Promise<void> => {
    const target = handled + queue.findLastIndex((item) => key === undefined || keyOf(item) === key) + 1
    while (handled < target) {
      await (running ??= handleNext())
    }
  }

  return {
    add: (item) => {
      queue.push(item)
      timer ??= setTimeout(() => {
        timer = null
        void flush()
      }, lingerMs)
    },
    size: () => queue.length,
    flush,
  }
}

/** The keys are shared out among lanes, whose batches run side by side. */
export const createBatcher = <Item>({ laneCount, ...options }: LaneOptions<Item> & { laneCount: number }): Batcher<Item> => {
  const lanes = Array.from({ length: laneCount }, () => createLane(options))
  const laneOf = (key: string): Batcher<Item> => lanes[crc32(key) % laneCount] as Batcher<Item>
  return {
    add: (item) => laneOf(options.keyOf(item)).add(item),
    size: () => lanes.reduce((sum, lane) => sum + lane.size(), 0),
    flush: (key) => (key === undefined ? Promise.all(lanes.map((lane) => lane.flush())) : laneOf(key).flush(key)),
  }
}
