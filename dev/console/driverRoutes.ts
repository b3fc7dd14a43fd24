import { orNotFound } from '@hvilina/backend/utils/AppError'
import { accountApi } from '@hvilina/types'
import { createApiClient } from '../apiClient'
import type { DevBackend } from '../stack/startBackend'
import { createTestDriver, givePass, linkTestCard } from '../stack/testDrivers'
import { consoleApi } from './consoleApi'
import { route } from './route'

/** Also waits for what the work sets off, as a new card does the payment of a debt. */
const work = async <Result>(backend: DevBackend, id: string, action: () => Promise<Result>): Promise<Result> => {
  orNotFound(await backend.ctx.db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst())
  return action().finally(backend.settle)
}

export default [
  route(consoleApi.addDriver, async ({ backend }, { body }) => {
    const { token } = await createTestDriver(backend, body)
    return { token, user: await createApiClient(backend.url, token)(accountApi.me) }
  }),
  route(consoleApi.addCard, ({ backend }, { params: { id }, body }) => work(backend, id, () => linkTestCard(backend, id, body.outcome))),
  route(consoleApi.addPass, ({ backend }, { params: { id }, body }) => work(backend, id, () => givePass(backend, id, body))),
  // The book outlives a deleted account.
  route(consoleApi.charges, ({ backend }, { params }) => backend.settle().then(() => backend.provider.book.entriesOf(params.id))),
]
