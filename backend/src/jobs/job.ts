import type { Context } from '../services/context'

/** A sweep that every instance runs. It claims its rows, so instances never do one thing twice. */
export interface Job {
  name: string
  everyMs: number
  run: (ctx: Context) => Promise<unknown>
}
