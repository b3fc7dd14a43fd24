import { toZoneMap, type ZoneMap } from '@hvilina/rules'
import type { Language } from '@hvilina/types'
import type { Config } from '../config/config'
import type { Voice } from '../lang/i18n'
import type { Db } from '../models/database'
import * as catalogueModel from '../models/fleet/catalogueModel'
import type { CarRow } from '../models/fleet/tables'
import type { Limiter } from '../models/rateLimits'
import type { AddressedCommand } from '../models/rentals/commandModel'
import type { CommandRow, OwnedRentalRow } from '../models/rentals/tables'
import type { Adapters } from '../ports'
import type { Background } from '../utils/background'
import type { Batcher } from '../utils/batcher'
import type { Logger } from '../utils/logger'
import type { Memo } from '../utils/memo'
import type { Signals } from '../utils/signals'
import type { Vault } from '../utils/vault'
import type { HeardReport } from './cars/report'

/** A command's outcome and, where that was reached on this server, how it left the rental and the car. */
export interface Landing {
  command: CommandRow
  left?: { rental: OwnedRentalRow, car: CarRow }
}

/** What every service is handed: the outside world, and the state of this one server. */
export interface Context extends Adapters {
  config: Config
  db: Db
  log: Logger
  vault: Vault
  voices: Record<Language, Voice>
  limiter: Limiter
  memo: Memo
  background: Background
  /** Reports that are heard and not yet stored. */
  telemetry: Batcher<HeardReport>
  /** Wakes the requests that wait for a command, by its request id. */
  verdicts: Signals<AddressedCommand, Landing>
}

/** A context inside a transaction. */
export interface Tx extends Context {
  zones: ZoneMap
  /** Starts background work once the transaction has committed. */
  afterCommit: (name: string, work: (ctx: Context) => Promise<unknown>) => void
}

/** Zones, tariffs and places that were edited through another instance show here after at most this long. */
export const CATALOGUE_AGE_MS = 5000

export const zonesOf = (ctx: Context): Promise<ZoneMap> =>
  ctx.memo.get('zone map', CATALOGUE_AGE_MS, async () => toZoneMap(await catalogueModel.listZones(ctx.db)))

export const inTransaction = async <Result>(ctx: Context, work: (tx: Tx) => Promise<Result>): Promise<Result> => {
  // Read first: transactions that each waited for a second connection could use up the pool.
  const zones = await zonesOf(ctx)
  const followUps: Parameters<Tx['afterCommit']>[] = []
  const afterCommit: Tx['afterCommit'] = (...followUp) => followUps.push(followUp)
  const result = await ctx.db.transaction().execute((db) => work({ zones, afterCommit, ...ctx, db }))
  followUps.forEach(([name, followUp]) => ctx.background.run(name, () => followUp(ctx), ctx.log))
  return result
}
