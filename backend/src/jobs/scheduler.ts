import type { Context } from '../services/context'
import { withFacts } from '../utils/logger'
import type { Job } from './job'

interface Scheduler {
  /** Runs every job once more, in order, without waiting for its turn. */
  runAll: () => Promise<void>
  stop: () => Promise<unknown>
}

export const startScheduler = (ctx: Context, jobs: Job[]): Scheduler => {
  const runners = jobs.map(({ name, everyMs, run }) => {
    const log = withFacts(ctx.log, { job: name })
    let running: Promise<unknown> | null = null
    const start = (): Promise<unknown> => running ??= run({ ...ctx, log })
      .catch((error: unknown) => log.error('A job failed', { error }))
      .finally(() => (running = null))
    return { start, finished: () => running, timer: setInterval(start, everyMs) }
  })

  return {
    runAll: async () => {
      for (const { start, finished } of runners) {
        await finished()
        await start()
      }
    },
    stop: () => {
      runners.forEach(({ timer }) => clearInterval(timer))
      return Promise.all(runners.map(({ finished }) => finished()))
    },
  }
}
