import { Agent } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { sendRaw, toWire } from '../../support/rawClient'
import { until } from '../../support/until'

const RETRY_MS = 150
const STRANDED_MS = 120_000

/** Refusals that say "try again", and the want of any answer. */
const PASSING = ['unreachable', 'server_error', 'car_busy', 'photos_unavailable', 'store_down']

// Everyone wakes at the same instant. Unbounded, a slow machine would spend the run on time-outs alone.
const agent = new Agent({ keepAlive: true, maxSockets: 10 })

/** Rejects if `attempt` never gives anything: whoever was trying is stranded. */
export const keepTrying = (attempt) => until(async () => await attempt() || sleep(RETRY_MS), STRANDED_MS)

/** Each request goes to either backend, and is sent again until it gets a final answer: a reply, or a refusal with its `code`. */
export const createClient = (backends, session) => async (endpoint, input = {}, expectedRefusals = []) => {
  const answer = await keepTrying(async () => {
    const { body } = await sendRaw(backends.pickUrl(), session, { ...toWire(endpoint, input), agent })
      .catch(() => ({ body: { code: 'unreachable' } }))
    return !PASSING.includes(body.code) && body
  })
  if (answer.code && !expectedRefusals.includes(answer.code)) {
    throw new Error(`${endpoint.method} ${endpoint.path} was refused: ${JSON.stringify(answer)}`)
  }
  return answer
}
