import type pg from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import AppError from '../utils/AppError'

export interface RateLimit {
  name: string
  count: number
  perSeconds: number
  /** It counts per address or over everyone, and so grows with `sharedLimitScale`. */
  shared?: boolean
}

export interface Limiter {
  /** Counts one use by `key`, and refuses with `too_many_requests` past the limit. Call it outside a transaction. */
  spend: (limit: RateLimit, key: string) => Promise<void>
  reset: (limit: RateLimit, key: string) => Promise<unknown>
}

/** Counters live in PostgreSQL, so a limit holds across instances. `disguise` keeps phone numbers and addresses out of them. */
export const createLimiter = (pool: pg.Pool, sharedScale: number, disguise: (key: string) => string): Limiter => {
  const counters = new Map<string, RateLimiterPostgres>()
  const counterOf = ({ name, count, perSeconds, shared }: RateLimit): RateLimiterPostgres => {
    const counter = counters.get(name) ?? new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: shared ? count * sharedScale : count,
      duration: perSeconds,
    })
    counters.set(name, counter)
    return counter
  }

  return {
    spend: async (limit, key) => {
      await counterOf(limit).consume(disguise(key)).catch((refusal: unknown) => {
        throw refusal instanceof RateLimiterRes
          ? new AppError('too_many_requests', { minutes: Math.max(1, Math.ceil(refusal.msBeforeNext / 60_000)) })
          : refusal
      })
    },
    reset: (limit, key) => counterOf(limit).delete(disguise(key)),
  }
}
