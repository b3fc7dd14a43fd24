import type { Logger } from './logger'

/** Work that no request waits for. A job must pick up whatever such work leaves undone. */
export interface Background {
  run: (name: string, work: () => Promise<unknown>, log?: Logger) => void
  /** Resolves once nothing is running. */
  idle: () => Promise<void>
}

export const createBackground = (serverLog: Logger): Background => {
  const running = new Set<Promise<unknown>>()
  return {
    run: (name, work, log = serverLog) => {
      const task = work().catch((error: unknown) => log.error(`${name} failed`, { error })).finally(() => running.delete(task))
      running.add(task)
    },
    idle: async () => {
      while (running.size > 0) {
        await Promise.all(running)
      }
    },
  }
}
