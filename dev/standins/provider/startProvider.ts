import type { Config } from '@hvilina/backend/config/config'
import { type FormRequest, providerApi } from '@hvilina/backend/ports/paymentProvider'
import type { Logger } from '@hvilina/backend/utils/logger'
import newId from '@hvilina/backend/utils/newId'
import { createBridge, type RunningBridge } from '../bridge'
import { type Book, openBook } from './book'
import formRoutes from './form/formRoutes'

export interface LocalProvider extends RunningBridge {
  book: Book
}

type Place = Pick<Config, 'databaseUrl' | 'host' | 'publicUrl'>

/** A payment provider that moves no money. Its card form is reached under the same host name as the backend. */
export const startProvider = async ({ databaseUrl, host, publicUrl }: Place, log: Logger): Promise<LocalProvider> => {
  const book = await openBook(databaseUrl, log)
  const forms = new Map<string, FormRequest>()
  const { app, serve, start } = createBridge()

  serve(providerApi.openForm, async ({ body }, req) => {
    const id = newId()
    forms.set(id, body)
    return { url: `http://${new URL(publicUrl).hostname}:${req.socket.localPort}/forms/${id}` }
  })
  serve(providerApi.findCard, async ({ body }) => ({ card: (await book.findCard(body.token))?.card ?? null }))
  serve(providerApi.forgetCard, ({ body }) => book.forgetCard(body.token))
  serve(providerApi.charge, async ({ body }, req) => {
    const { status, losesReply } = await book.charge(body)
    if (losesReply) {
      req.socket.resetAndDestroy()
    }
    return { status }
  })
  serve(providerApi.refund, ({ body }) => book.refund(body))
  serve(providerApi.book, ({ query }) => book.readPage(query.cursor))
  app.use(formRoutes(forms, book))

  const server = await start(host)
  return { ...server, book, close: () => server.close().then(book.close) }
}
