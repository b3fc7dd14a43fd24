import { SECOND_MS } from '@hvilina/rules'
import { claimUnanswered, type RequestRow, type RequestTable } from '../../models/billing/providerRequestModel'
import AppError from '../../utils/AppError'
import type { Context } from '../context'

/** Longer than a call may take, so that a request is rarely asked twice at once. */
const ASK_AGAIN_MS = 15 * SECOND_MS

/** How many calls a sweep has in flight. */
export const SWEEP_SIZE = 20

/** For a call that someone is waiting on: its failure becomes a refusal that says to try later. */
export const orUnavailable = <Answer>(ctx: Context, code: 'payments_down' | 'store_down', call: Promise<Answer>): Promise<Answer> =>
  call.catch((error: unknown) => {
    ctx.log.warn('An outside service did not answer', { code, error })
    throw new AppError(code)
  })

/** For a call that moves money: its failure means that the outcome is unknown. */
export const orUnknown = <Answer>(ctx: Context, key: string, call: Promise<Answer>): Promise<Answer | 'unknown'> =>
  call.catch((error: unknown) => {
    ctx.log.warn('The payment provider left a request unanswered', { key, error })
    return 'unknown'
  })

/** Works through batches until none is left, or until the provider has answered nothing in one. */
export const sweep = async <Row>(nextBatch: () => Promise<Row[]>, ask: (row: Row) => Promise<boolean>): Promise<void> => {
  let answered: boolean[]
  do {
    answered = await Promise.all((await nextBatch()).map(ask))
  } while (answered.includes(true))
}

/** Asks again, under the same keys, about the requests whose outcome is unknown. */
export const askAgain = <Table extends RequestTable>(
  ctx: Context,
  table: Table,
  ask: (request: RequestRow<Table>) => Promise<boolean>,
): Promise<void> => {
  const askedBefore = new Date(ctx.clock.now().getTime() - ASK_AGAIN_MS)
  return sweep(() => claimUnanswered(ctx.db, table, { askedBefore, now: ctx.clock.now(), limit: SWEEP_SIZE }), ask)
}
