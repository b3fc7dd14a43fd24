import type { Endpoint } from '@hvilina/types'
import type { Request, Response } from 'express'
import type { Call, Controller } from '../controllers/controller'
import type { Guard } from '../middlewares/guards'
import inputReader from '../middlewares/readInput'
import voiceOf from '../middlewares/voiceOf'
import type { Context } from '../services/context'

export interface Route {
  endpoint: Endpoint
  guard: Guard<unknown>
  serve: (ctx: Context, req: Request, res: Response) => Promise<unknown>
}

/** Ties an endpoint of the contract to its guard and its controller. A body is read only after the guard has let the caller in. */
export const route = <E extends Endpoint, Caller>(endpoint: E, guard: Guard<Caller>, controller: NoInfer<Controller<E, Caller>>): Route => {
  const readInput = inputReader(endpoint)
  return {
    endpoint,
    guard,
    serve: async (ctx, req, res) => {
      const caller = await guard.identify(ctx, req)
      const voice = voiceOf(ctx, req)
      const input = await readInput(req, res, voice.language)
      const answer = await controller(ctx, { caller, voice, req, res, ...input } as Call<E, Caller>)
      if (typeof answer === 'function') {
        return answer(res)
      }
      return endpoint.reply ? res.json(answer) : res.status(204).end()
    },
  }
}
