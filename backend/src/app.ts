import compression from 'compression'
import cors from 'cors'
import express, { type Express } from 'express'
import helmet from 'helmet'
import nocache from 'nocache'
import errorHandler from './middlewares/errorHandler'
import officePages from './middlewares/officePages'
import requestScope from './middlewares/requestScope'
import routes from './routes'
import type { Context } from './services/context'
import AppError from './utils/AppError'

const createApp = (ctx: Context): Express => {
  const app = express()
  app.set('trust proxy', ctx.config.trustedProxies)
  // The lists that phones poll carry ETags of their own, and nothing else may be cached.
  app.disable('etag')

  app.use(helmet(), nocache())
  if (ctx.config.corsOrigins.length > 0) {
    app.use(cors({ origin: ctx.config.corsOrigins, exposedHeaders: ['ETag'], maxAge: 3600 }))
  }

  for (const { endpoint, serve } of routes) {
    app[endpoint.method](endpoint.path, (req, res) => serve(requestScope(ctx, req, res), req, res))
  }
  if (ctx.config.officeFolder) {
    app.use(compression(), officePages(ctx.config.officeFolder))
  }
  app.use(() => {
    throw new AppError('not_found')
  })
  app.use(errorHandler(ctx))
  return app
}

export default createApp
