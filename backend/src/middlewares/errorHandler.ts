import { type ApiError, ERROR_STATUS } from '@hvilina/types'
import type { ErrorRequestHandler } from 'express'
import type { Context } from '../services/context'
import AppError from '../utils/AppError'
import requestScope from './requestScope'
import voiceOf from './voiceOf'

const toRefusal = (error: unknown): AppError => {
  if (error instanceof AppError) {
    return error
  }
  // The router throws a URIError for a path with a broken percent sign.
  return new AppError((error as Error).name === 'URIError' ? 'unreadable_request' : 'server_error')
}

/** The one place where a failure becomes an answer. The cause of an unexpected one goes to the log, never to the caller. */
const errorHandler = (ctx: Context): ErrorRequestHandler => (error: unknown, req, res, _next) => {
  const { code, details } = toRefusal(error)
  if (code === 'server_error') {
    requestScope(ctx, req, res).log.error('A request failed', { error })
  }
  if (res.headersSent) {
    res.destroy()
    return
  }
  const body: ApiError = { code, message: voiceOf(ctx, req).say(`error.${code}`, details), details }
  res.status(ERROR_STATUS[code]).type('json').json(body)
}

export default errorHandler
