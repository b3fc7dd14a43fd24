import { promisify } from 'node:util'
import type { Endpoint } from '@hvilina/types'
import compression from 'compression'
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

const COMPRESS_FROM_CHARS = 4096

// Setting compression up costs a small answer a tenth of its time, so it is done only for an answer that may gain.
const compress = promisify(compression())

const send = async ({ reply, download }: Endpoint, res: Response, answer: unknown): Promise<unknown> => {
  const json = reply && typeof answer !== 'function' ? JSON.stringify(answer) : ''
  if (download || json.length >= COMPRESS_FROM_CHARS) {
    await compress(res.req, res)
  }
  if (typeof answer === 'function') {
    return answer(res)
  }
  return json ? res.setHeader('Content-Type', 'application/json; charset=utf-8').end(json) : res.status(204).end()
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
      return send(endpoint, res, await controller(ctx, { caller, voice, req, res, ...input } as Call<E, Caller>))
    },
  }
}
