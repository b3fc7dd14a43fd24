/** Gathers items and hands them on in batches, one batch at a time and in order. */
export interface Batcher<Item> {
  add: (item: Item) => void
  size: () => number
  /** Resolves once every item added so far that `matters` has been handled. */
  flush: (matters?: (item: Item) => boolean) => Promise<void>
}

interface BatcherOptions<Item> {
  /** How long the first item waits for company. */
  lingerMs: number
  maxBatch: number
  /** Must not reject. */
  handle: (batch: Item[]) => Promise<void>
}

export const createBatcher = <Item>({ lingerMs, maxBatch, handle }: BatcherOptions<Item>): Batcher<Item> => {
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

  const flush: Batcher<Item>['flush'] = async (matters = () => true) => {
    const target = handled + queue.findLastIndex(matters) + 1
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
