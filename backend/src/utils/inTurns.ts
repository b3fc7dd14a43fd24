import { setImmediate as letOthersRun } from 'node:timers/promises'

/** A car command needs about a dozen turns of the event loop, and waits this long before each. */
const TURN_MS = 1

/** For a long loop of pure computing: it lets other requests, such as car commands, run between its items. */
const inTurns = async function* <Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let turnBegan = performance.now()
  for (const item of items) {
    if (performance.now() - turnBegan > TURN_MS) {
      await letOthersRun()
      turnBegan = performance.now()
    }
    yield item
  }
}

export default inTurns
