import { sql } from 'kysely'
import type { DevBackend } from './startBackend'

// How far the clock was wound is kept beside the data that it stamped, in a schema that the backend knows nothing of.

export const restoreClock = async ({ ctx, clock }: DevBackend): Promise<void> => {
  await sql`CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.clock AS SELECT 0::bigint AS ahead_ms`.execute(ctx.db)
  const { rows } = await sql<{ aheadMs: number }>`SELECT ahead_ms FROM dev.clock`.execute(ctx.db)
  clock.advance(rows[0]?.aheadMs ?? 0)
}

export const storeClock = ({ ctx, clock }: DevBackend): Promise<unknown> =>
  sql`UPDATE dev.clock SET ahead_ms = ${Math.max(0, clock.now().getTime() - Date.now())}`.execute(ctx.db)
