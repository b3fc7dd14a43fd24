import AppError from '../../utils/AppError'
import type { Context } from '../context'
import type { Chores } from './doChore'

type Result<Name extends keyof Chores> = Awaited<ReturnType<Chores[Name]>>

/** Calls a chore as if it ran here. */
const handOff = async <Name extends keyof Chores>(ctx: Context, name: Name, ...args: Parameters<Chores[Name]>): Promise<Result<Name>> => {
  const outcome = await ctx.runChore({ name, args })
  if ('refusal' in outcome) {
    throw new AppError(outcome.refusal, outcome.details)
  }
  return outcome.result as Result<Name>
}

export default handOff
