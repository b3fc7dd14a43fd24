import type { Request, Response } from 'express'
import type { Context } from '../services/context'
import { withFacts } from '../utils/logger'
import newId from '../utils/newId'

/** Gives a request an id, which goes out as `X-Request-Id`, and a context that puts the id on each line that it logs. */
const requestScope = (ctx: Context, req: Request, res: Response): Context => {
  const requestId = res.getHeader('X-Request-Id') ?? newId()
  if (!res.headersSent) {
    res.setHeader('X-Request-Id', requestId)
  }
  return { ...ctx, log: withFacts(ctx.log, { requestId, method: req.method, route: req.route?.path }) }
}

export default requestScope
