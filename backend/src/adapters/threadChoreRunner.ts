import { Piscina } from 'piscina'
import type { ChoreRunner } from '../ports'

const IDLE_MS = 60_000

/** One thread, so chores take one core at most. It starts with the first of them, and gives its memory back when it has been idle. */
const threadChoreRunner = (filename: string): ChoreRunner => {
  const pool = new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS })
  return (order) => pool.run(order)
}

export default threadChoreRunner
