import { setImmediate as nextTurn } from 'node:timers/promises'
import fc from 'fast-check'
import { createBatcher } from '../src/utils/batcher'

test('lanes handle each item once, those of one key in order, and a flush waits for all of its key', () => fc.assert(
  fc.asyncProperty(fc.array(fc.record({ key: fc.constantFrom(...'abcdefg'), turns: fc.nat(3), flush: fc.boolean() }), { size: 'medium' }), async (items) => {
    const handled = []
    const handle = async (batch) => {
      for (let turn = 0; turn < batch[0].turns; turn += 1) {
        await nextTurn()
      }
      handled.push(...batch)
    }
    const batcher = createBatcher({ laneCount: 3, lingerMs: 0, maxBatch: 2, keyOf: ({ key }) => key, handle })
    const added = []
    const expectHandled = (key) => expect(handled.filter((item) => item.key === key)).toEqual(added.filter((item) => item.key === key))

    for (const [place, item] of items.entries()) {
      added.push({ ...item, place })
      batcher.add(added.at(-1))
      if (item.flush) {
        await batcher.flush(item.key)
        expectHandled(item.key)
      }
    }
    await batcher.flush()
    items.forEach(({ key }) => expectHandled(key))
    expect(batcher.size()).toBe(0)
  }),
  { seed: 1, numRuns: 50 },
))
